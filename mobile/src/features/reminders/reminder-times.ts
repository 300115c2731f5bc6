import type { ReminderInterval } from '@well/domain/reminders';
import { addMonths } from 'date-fns/addMonths';
import { set } from 'date-fns/set';

const MONTH_COUNTS: Record<ReminderInterval, number> = { monthly: 1, quarterly: 3 };
const LOCAL_TIME_OF_DAY = { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 };

/** Returns the first timeCount times after currentTime that are whole intervals after startedAt. */
export function listReminderTimes(
  { startedAt, interval }: { startedAt: string; interval: ReminderInterval },
  currentTime: Date,
  timeCount: number,
): Date[] {
  const startTime = set(new Date(startedAt), LOCAL_TIME_OF_DAY);
  // Each time is computed from startTime, so 31 January is followed by 28 February and 31 March.
  const addIntervals = (count: number) => addMonths(startTime, count * MONTH_COUNTS[interval]);

  let intervalCount = 1;
  while (addIntervals(intervalCount) <= currentTime) intervalCount += 1;
  return Array.from({ length: timeCount }, (_, index) => addIntervals(intervalCount + index));
}
