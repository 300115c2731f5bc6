import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseWallClockTime } from '../records/index.ts';
import { isUsRegion } from './units.ts';

const US_PATTERNS = { date: 'MMM d, yyyy', dayAndMonth: 'MMM d', time: 'h:mm a' };
const DEFAULT_PATTERNS = { date: 'd MMM yyyy', dayAndMonth: 'd MMM', time: 'HH:mm' };

/** Each function takes an ISO 8601 date or timestamp and shows its own wall-clock time. */
export function createDateFormatter(regionCode: string | null) {
  const patterns = isUsRegion(regionCode) ? US_PATTERNS : DEFAULT_PATTERNS;

  function formatDate(timestamp: string): string {
    return format(parseWallClockTime(timestamp), patterns.date);
  }

  function formatTime(timestamp: string): string {
    return format(parseWallClockTime(timestamp), patterns.time);
  }

  /** Returns "Today, 08:15", "Yesterday, 17:40", "4 Jan" or, in another year, "12 Dec 2026". */
  function formatRecentDate(timestamp: string, now: Date): string {
    const date = parseWallClockTime(timestamp);
    const ageDays = differenceInCalendarDays(now, date);
    if (ageDays === 0) return `Today, ${formatTime(timestamp)}`;
    if (ageDays === 1) return `Yesterday, ${formatTime(timestamp)}`;
    const isCurrentYear = date.getFullYear() === now.getFullYear();
    return format(date, isCurrentYear ? patterns.dayAndMonth : patterns.date);
  }

  return { formatDate, formatTime, formatRecentDate };
}
