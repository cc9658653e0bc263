import { createContext, useContext, useMemo, useState } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { Button } from "./Button.js";
import { FadeIn } from "./FadeIn.js";
import { FrostedPanel } from "./FrostedPanel.js";
import { Message } from "./Message.js";

const DialogContext = createContext(null);

export const useDialog = () => useContext(DialogContext);

function Dialog({ request: { choices, content }, onChoose }) {
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={content.title}
      className="absolute inset-0 items-center justify-center bg-scrim px-6 py-12"
    >
      <FadeIn style={{ width: "100%", maxWidth: 360, flexShrink: 1 }}>
        <FrostedPanel isDense style={{ flexShrink: 1 }}>
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
            <Message className="mb-3" {...content} />
            {choices.map(({ value, ...buttonProps }) => (
              <Button key={buttonProps.label} onPress={() => onChoose(value)} {...buttonProps} />
            ))}
          </ScrollView>
        </FrostedPanel>
      </FadeIn>
    </View>
  );
}

/** Shows dialogs one at a time. They are ordinary views, because a native modal would appear above the app lock. */
export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const dialog = useMemo(() => {
    /** Resolves to the `value` of the chosen entry of `choices`. */
    const askChoice = ({ choices, ...content }) => {
      Keyboard.dismiss();
      return new Promise((resolve) => setRequests((pending) => [...pending, { choices, content, resolve }]));
    };
    const askConfirmation = ({
      confirmLabel,
      cancelLabel = "Cancel",
      tone = "warning",
      icon = "warning",
      ...content
    }) => {
      const confirmChoice = { label: confirmLabel, value: true, tone: tone === "danger" ? "danger" : "filled" };
      return askChoice({
        ...content,
        tone,
        icon,
        choices: [confirmChoice, { label: cancelLabel, value: false, tone: "plain" }],
      });
    };
    return { askChoice, askConfirmation };
  }, []);

  function handleChoice(value) {
    setRequests((pending) => pending.filter((request) => request !== requests[0]));
    requests[0].resolve(value);
  }

  return (
    <DialogContext value={dialog}>
      {children}
      {requests.length > 0 && <Dialog request={requests[0]} onChoose={handleChoice} />}
    </DialogContext>
  );
}
