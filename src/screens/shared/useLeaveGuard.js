import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useDialog } from "../../components/index.js";

export function useDiscardConfirmation() {
  const { askConfirmation } = useDialog();
  return () =>
    askConfirmation({
      tone: "danger",
      title: "Discard your changes?",
      message: "What you entered here isn't saved yet.",
      confirmLabel: "Discard changes",
      cancelLabel: "Keep editing",
    });
}

/**
 * While `isGuarded`, the screen closes only if `confirmLeave` resolves to true.
 * Returns a function that turns the guard off, to call before navigating after a save.
 */
export function useLeaveGuard(isGuarded, confirmLeave) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isReleasedRef = useRef(false);
  usePreventRemove(isGuarded, async ({ data }) => {
    if (await (isReleasedRef.current || (confirmLeave ?? confirmDiscard)())) navigation.dispatch(data.action);
  });
  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
