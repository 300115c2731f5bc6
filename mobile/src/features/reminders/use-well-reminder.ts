import type { ReminderInterval } from '@well/domain/reminders';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { usePermission } from '../common/use-permission.ts';
import { useDeviceSettings } from '../preferences/use-device-settings.ts';
import type { WellLog } from '../wells/well-loader.tsx';
import { listReminderTimes } from './reminder-times.ts';

export type WellReminder = ReturnType<typeof useWellReminder>;

/** interval and nextTime are undefined while the reminder is off. */
export function useWellReminder({ well, measurements }: WellLog) {
  const { notifications, getCurrentTime } = useServices();
  const { deviceSettings } = useDatabase();
  const permission = usePermission(notifications.permission);
  const query = useDeviceSettings();

  // The choice is stored after a denial too, and takes effect once notifications are allowed.
  const saveAction = useAsyncAction(async (newInterval: ReminderInterval | undefined) => {
    if (newInterval) await permission.requestAccess();
    await deviceSettings.setReminder(well.id, newInterval);
  });

  const reminders = query.status === 'ready' ? query.data.reminders : undefined;
  const interval = reminders?.find(({ wellId }) => wellId === well.id)?.interval;
  const startedAt = measurements.at(-1)?.takenAt ?? well.createdAt;
  const lacksPermission = permission.isDenied || permission.state === 'undetermined';
  return {
    isLoading: query.status === 'loading',
    interval,
    nextTime: interval && listReminderTimes({ startedAt, interval }, getCurrentTime(), 1)[0],
    needsPermission: interval !== undefined && lacksPermission,
    isPermissionBlocked: permission.state === 'blocked',
    saveAction,
  };
}
