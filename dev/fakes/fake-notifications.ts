import type { LocalNotification, NotificationService } from '../../mobile/src/platform/services.ts';
import type { DevControls } from './dev-controls.ts';
import { createFakePermission } from './fake-permission.ts';

type FakeNotifications = NotificationService & {
  getSchedule: () => LocalNotification[];
  pressNotification: (notification: Pick<LocalNotification, 'wellId'>) => void;
};

/** Stores the schedule and delivers nothing. */
export function createFakeNotifications(controls: DevControls): FakeNotifications {
  const pressListeners = new Set<(wellId: string | undefined) => void>();
  let schedule: LocalNotification[] = [];
  return {
    permission: createFakePermission(controls, 'notification'),
    replaceSchedule(notifications) {
      schedule = controls.getState().notificationPermission === 'granted' ? notifications : [];
      return Promise.resolve();
    },
    addPressListener(onPress) {
      pressListeners.add(onPress);
      return () => {
        pressListeners.delete(onPress);
      };
    },
    getSchedule: () => schedule,
    pressNotification: ({ wellId }) => pressListeners.forEach((onPress) => onPress(wellId)),
  };
}
