import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { logError } from './log-error.ts';

const HAPTICS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(logError);
}
