import { useState } from "react";
import { Pressable } from "react-native";
import { playTapHaptic } from "../utils/haptics.js";

const PRESSED_STYLE = { opacity: 0.8, transform: [{ scale: 0.98 }] };

export function Touchable({ onPress, style, ...props }) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      style={{ ...style, ...(isPressed && PRESSED_STYLE) }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      {...props}
    />
  );
}
