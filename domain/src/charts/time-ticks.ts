import { differenceInDays, eachDayOfInterval, eachMonthOfInterval, format } from 'date-fns';

/** A shorter axis may contain fewer than two month starts. */
const MIN_MONTH_AXIS_DAYS = 62;
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240];
const MAX_MONTH_STEP = 600;

/** Returns at most maxCount labelled calendar boundaries. January shows its year. */
export function listTimeTicks(start: Date, end: Date, maxCount: number) {
  if (differenceInDays(end, start) < MIN_MONTH_AXIS_DAYS) {
    const days = eachDayOfInterval({ start, end }).filter((date) => date >= start);
    return days
      .filter((_, index) => index % Math.ceil(days.length / (maxCount - 1)) === 0)
      .map((date) => ({ date, label: format(date, 'MMM d') }));
  }
  const months = eachMonthOfInterval({ start, end }).filter((date) => date >= start);
  const step = MONTH_STEPS.find((count) => months.length / count <= maxCount) ?? MAX_MONTH_STEP;
  return months
    .filter((date) => (date.getFullYear() * 12 + date.getMonth()) % step === 0)
    .map((date) => ({ date, label: format(date, date.getMonth() === 0 ? 'yyyy' : 'MMM') }));
}
