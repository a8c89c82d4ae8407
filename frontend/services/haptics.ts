import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const EFFECTS = {
  key: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  refusal: () => notificationAsync(NotificationFeedbackType.Error),
};

export function vibrate(effect: keyof typeof EFFECTS): void {
  // Not every device has a motor.
  EFFECTS[effect]().catch(() => undefined);
}
