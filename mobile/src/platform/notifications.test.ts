import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createNotificationService } from './notifications.ts';

const expoNotifications = vi.hoisted(() => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: vi.fn(),
  cancelAllScheduledNotificationsAsync: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  dismissAllNotificationsAsync: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn<(request: { content: { title: string } }) => Promise<void>>(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));
vi.mock('expo-notifications', () => expoNotifications);
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const pendingTitles = new Set<string>();
const buildNotification = (title: string) => ({ title, body: '', deliveryTime: new Date(0) });

beforeEach(() => {
  vi.resetAllMocks();
  pendingTitles.clear();
  expoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  expoNotifications.cancelAllScheduledNotificationsAsync.mockImplementation(() =>
    pendingTitles.clear(),
  );
  expoNotifications.scheduleNotificationAsync.mockImplementation(({ content }) => {
    pendingTitles.add(content.title);
    return Promise.resolve();
  });
});

describe('replaceSchedule', () => {
  it('keeps only the later of two concurrent schedules', async () => {
    const { replaceSchedule } = createNotificationService();

    await Promise.all([
      replaceSchedule(['First', 'Second'].map(buildNotification)),
      replaceSchedule([buildNotification('Third')]),
    ]);

    expect([...pendingTitles]).toEqual(['Third']);
  });

  it('continues after a rejected notification', async () => {
    vi.spyOn(console, 'error').mockReturnValue();
    expoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Invalid trigger'));

    await createNotificationService().replaceSchedule(['First', 'Second'].map(buildNotification));

    expect([...pendingTitles]).toEqual(['Second']);
  });

  it('schedules nothing without the permission', async () => {
    expoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

    await createNotificationService().replaceSchedule([buildNotification('First')]);

    expect([...pendingTitles]).toEqual([]);
  });

  it('dismisses the delivered notifications for an empty schedule', async () => {
    await createNotificationService().replaceSchedule([]);

    expect(expoNotifications.dismissAllNotificationsAsync).toHaveBeenCalledOnce();
  });
});

it('reports the press that launched the app to the first listener only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = expoNotifications;
  const content = { data: { wellId: 'well-1' } };
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content } } });
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
  const { addPressListener } = createNotificationService();
  const onPress = vi.fn();

  addPressListener(onPress);
  addPressListener(onPress);

  expect(onPress).toHaveBeenCalledExactlyOnceWith('well-1');
});
