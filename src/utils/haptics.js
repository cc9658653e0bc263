import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

export const playTapHaptic = () => void impactAsync(ImpactFeedbackStyle.Light);
export const playSuccessHaptic = () => void notificationAsync(NotificationFeedbackType.Success);
export const playWarningHaptic = () => void notificationAsync(NotificationFeedbackType.Warning);
