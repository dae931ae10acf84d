import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function tick(succeeded: boolean): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  // A phone without a vibrator has lost nothing.
  notificationAsync(succeeded ? Success : Failure).catch(() => undefined);
}
