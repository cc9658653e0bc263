import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";
import { FormScrollView } from "./FormScrollView.js";

export const COLUMN_CLASSES = "w-full max-w-[720px] self-center px-4";

/** A page with a header, fixed `banners`, scrolling content and a `footer` that stays above the keyboard. */
export function Screen({ title, subtitle, onBack, headerActions, banners, footer, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View className="flex-1 bg-canvas" style={{ paddingBottom: hasTabBar ? 0 : insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        <View className={`${COLUMN_CLASSES} gap-2 pb-2`}>
          {title && (
            <View className="min-h-[60px] flex-row items-center gap-3 pt-2">
              {onBack && <IconButton label="Back" icon="chevron-back" tone="surface" onPress={onBack} />}
              <View className="flex-1">
                <AppText role="heading" variant={onBack ? "heading" : "title"} numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle && (
                  <AppText variant="secondary" numberOfLines={1}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              {headerActions}
            </View>
          )}
          {banners}
        </View>
        {isScrollable ? (
          <FormScrollView className={`${COLUMN_CLASSES} grow gap-4 pb-6 pt-2`}>{children}</FormScrollView>
        ) : (
          children
        )}
        {footer && <View className={`${COLUMN_CLASSES} gap-2 py-3`}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
