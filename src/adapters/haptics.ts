import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface Haptics {
  notifySuccess: () => void;
  notifyError: () => void;
  notifySelection: () => void;
}

/** A device without a vibration motor must not fail the action that the feedback accompanies. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const nativeHaptics: Haptics = {
  notifySuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  notifyError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
  notifySelection: () => ignoreFailure(selectionAsync()),
};
