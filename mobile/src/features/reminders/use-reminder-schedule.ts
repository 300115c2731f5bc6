import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';
import { useDatabase } from '../../database/database-context.ts';
import type { Database } from '../../database/types.ts';
import { useServices } from '../../platform/services-context.ts';
import type { LocalNotification } from '../../platform/services.ts';
import { addForegroundListener } from '../common/foreground-listener.ts';
import { planNotifications } from './plan-notifications.ts';

function observePlan(
  database: Database,
  getCurrentTime: () => Date,
): Observable<LocalNotification[]> {
  return database.deviceSettings.observe().pipe(
    switchMap(({ reminders = [] }) => {
      if (reminders.length === 0) return of([]);
      return database.observeWellList().pipe(
        map((wellList) => planNotifications(reminders, wellList, getCurrentTime())),
        // Inside switchMap, so that the write after a permission grant schedules an equal plan.
        distinctUntilChanged<LocalNotification[]>(isEqual),
      );
    }),
  );
}

/**
 * Keeps the pending notifications equal to the open database's plan. Unmounting cancels none,
 * because Android also unmounts a closed app. After a sign-out, the guest's plan replaces them.
 */
export function useReminderSchedule(): void {
  const { notifications, getCurrentTime, logError } = useServices();
  const database = useDatabase();

  useEffect(() => {
    const subscribeToPlan = () =>
      observePlan(database, getCurrentTime).subscribe({
        next: (plan) => void notifications.replaceSchedule(plan).catch(logError),
        error: logError,
      });

    let planSubscription = subscribeToPlan();
    // The date, the time zone and the permission can change while the app is inactive.
    const removeForegroundListener = addForegroundListener(() => {
      planSubscription.unsubscribe();
      planSubscription = subscribeToPlan();
    });
    return () => {
      removeForegroundListener();
      planSubscription.unsubscribe();
    };
  }, [database, notifications, getCurrentTime, logError]);
}
