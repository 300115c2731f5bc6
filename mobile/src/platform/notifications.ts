import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createTaskQueue } from '../database/task-queue.ts';
import { logError } from './log-error.ts';
import { createPermission } from './permission.ts';
import type { LocalNotification, NotificationService } from './services.ts';

const CHANNEL_ID = 'reminders';

const permission = createPermission(getPermissionsAsync, () =>
  requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
);

function scheduleNotification({ title, body, deliveryTime, wellId }: LocalNotification) {
  return scheduleNotificationAsync({
    content: { title, body, sound: true, data: wellId === undefined ? {} : { wellId } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: deliveryTime, channelId: CHANNEL_ID },
  });
}

async function replaceSchedule(notifications: LocalNotification[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  // A delivered notification names a well, so it must not outlast a sign-out or an erasure.
  if (notifications.length === 0) return dismissAllNotificationsAsync();
  if ((await permission.getState()) !== 'granted') return;

  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders to measure',
      importance: AndroidImportance.DEFAULT,
    });
  }
  for (const notification of notifications) {
    // iOS rejects a deliveryTime that has just passed, which must not drop the later ones.
    await scheduleNotification(notification).catch(logError);
  }
}

function addPressListener(onPress: (wellId: string | undefined) => void): () => void {
  function handleResponse({ notification }: NotificationResponse): void {
    // Otherwise the next listener, which a sign-in adds, receives this response again.
    clearLastNotificationResponse();
    const wellId = notification.request.content.data?.wellId;
    onPress(typeof wellId === 'string' ? wellId : undefined);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that is due while the app is open is discarded.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // The microphone may be recording an echo.
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  const { runTask } = createTaskQueue();
  return {
    permission,
    replaceSchedule: (notifications) => runTask(() => replaceSchedule(notifications)),
    addPressListener,
  };
}
