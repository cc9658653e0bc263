import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

export function FadeIn({ offsetY = 16, style, children }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 160 })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
