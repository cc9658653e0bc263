import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";
import { FrostedPanel } from "./FrostedPanel.js";
import { Overlay } from "./Overlay.js";

/** The controls that float over the top of a full-screen picture. */
export function StageHeader({ title, subtitle, onBack, action, rightInset = 0, children, ...props }) {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay className="absolute left-0 top-0 gap-2 px-3" style={{ paddingTop: top + 8, right: rightInset }} {...props}>
      <Overlay className="flex-row items-center gap-2">
        <IconButton label="Back" icon="chevron-back" tone="surface" onPress={onBack} />
        <Overlay className="flex-1 flex-row">
          <FrostedPanel style={{ flexShrink: 1 }} className="min-h-11 justify-center px-4">
            <AppText role="heading" variant="label" className="font-extrabold text-ink" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="caption" className="text-ink-soft" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </FrostedPanel>
        </Overlay>
        {action}
      </Overlay>
      {children}
    </Overlay>
  );
}

/** The frosted panel at the bottom of a full-screen picture. `accessory` floats above it. */
export function StageFooter({ accessory, children, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      className="absolute bottom-0 w-full max-w-[520px] gap-2 self-center px-2"
      style={{ paddingBottom: bottom + 8 }}
      {...props}
    >
      {accessory}
      <FrostedPanel className="gap-2 p-3">{children}</FrostedPanel>
    </Overlay>
  );
}
