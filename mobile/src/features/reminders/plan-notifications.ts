import type { Reminder } from '@well/domain/reminders';
import type { Well } from '@well/domain/records';
import type { WellListItem } from '../../database/types.ts';
import type { LocalNotification } from '../../platform/services.ts';
import { listReminderTimes } from './reminder-times.ts';

/** iOS discards the pending notifications of an app beyond this count. */
const MAX_PENDING_COUNT = 64;
/** More wells share one notification, so MAX_PENDING_COUNT always covers at least 32 days. */
const MAX_NOTIFICATIONS_PER_DAY = 2;
/** The number of times that a reminder is delivered while the app is never opened. */
const REPETITION_COUNT = 24;
const NAMED_WELL_COUNT = 2;

function createDayNotifications(deliveryTime: Date, wells: Well[]): LocalNotification[] {
  if (wells.length <= MAX_NOTIFICATIONS_PER_DAY) {
    return wells.map(({ id, name }) => ({
      title: `Time to measure ${name}`,
      body: 'Regular readings show a problem early.',
      deliveryTime,
      wellId: id,
    }));
  }
  const names = wells.slice(0, NAMED_WELL_COUNT).map(({ name }) => name);
  const body = `${names.join(', ')} and ${wells.length - names.length} more`;
  return [{ title: `Time to measure ${wells.length} wells`, body, deliveryTime }];
}

/** Returns the earliest notifications first. A reminder whose well is not in wellList is ignored. */
export function planNotifications(
  reminders: Reminder[],
  wellList: WellListItem[],
  currentTime: Date,
): LocalNotification[] {
  const itemsByWellId = new Map(wellList.map((item) => [item.well.id, item]));
  const wellsByTimeMs = new Map<number, Well[]>();
  for (const { wellId, interval } of reminders) {
    const item = itemsByWellId.get(wellId);
    if (item === undefined) continue;
    const startedAt = item.summary.lastMeasuredAt ?? item.well.createdAt;
    for (const time of listReminderTimes({ startedAt, interval }, currentTime, REPETITION_COUNT)) {
      const wells = wellsByTimeMs.get(time.getTime()) ?? [];
      wells.push(item.well);
      wellsByTimeMs.set(time.getTime(), wells);
    }
  }
  return [...wellsByTimeMs]
    .sort(([firstTimeMs], [secondTimeMs]) => firstTimeMs - secondTimeMs)
    .flatMap(([timeMs, wells]) => createDayNotifications(new Date(timeMs), wells))
    .slice(0, MAX_PENDING_COUNT);
}
