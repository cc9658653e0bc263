import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";
import { FormScrollView } from "./FormScrollView.js";
import { FrostedPanel } from "./FrostedPanel.js";
import { useLayout } from "./LayoutProvider.js";
import { Overlay, passThroughStyle } from "./Overlay.js";

const MARGIN = 8;
const TABLET_WIDTH = 390;
const PHONE_HEIGHT_FRACTION = 0.62;

/** Returns the margins of the screen that an open Sheet covers. */
export function useSheetInsets() {
  const { isTablet, height } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return isTablet
    ? { right: TABLET_WIDTH + MARGIN, bottom }
    : { right: 0, bottom: height * PHONE_HEIGHT_FRACTION + MARGIN + bottom };
}

/** A card over the lower part of a phone screen, or beside the content on a tablet. What is behind it stays usable. */
export function Sheet({ title, subtitle, onClose, headerAction, footer, isScrollable = true, children }) {
  const { isTablet, height } = useLayout();
  const insets = useSafeAreaInsets();
  const size = isTablet
    ? { width: TABLET_WIDTH, flex: 1, alignSelf: "flex-end" }
    : { height: height * PHONE_HEIGHT_FRACTION, flexShrink: 1 };
  return (
    <Overlay style={[StyleSheet.absoluteFill, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[passThroughStyle, { flex: 1, justifyContent: "flex-end", paddingTop: insets.top }]}
      >
        <FrostedPanel isDense role="region" aria-label={title} style={{ margin: MARGIN, ...size }}>
          <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
            <View className="flex-1">
              <AppText role="heading" variant="heading" numberOfLines={1}>
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="caption" numberOfLines={1}>
                  {subtitle}
                </AppText>
              )}
            </View>
            {headerAction}
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {isScrollable ? <FormScrollView className="grow gap-3 px-4 pb-4">{children}</FormScrollView> : children}
          {footer && <View className="gap-2 border-t border-line p-3">{footer}</View>}
        </FrostedPanel>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
