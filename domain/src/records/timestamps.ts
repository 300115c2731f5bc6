import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?(Z|[+-](0\d|1[0-5]):[0-5]\d)$/;

/** Returns true for an existing calendar date in the form YYYY-MM-DD. */
export function isIsoDate(text: string): boolean {
  const match = DATE_PATTERN.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

/** Returns true for an ISO 8601 date and time with seconds and a UTC offset. */
export function isIsoTimestamp(text: string): boolean {
  return isIsoDate(getLocalDate(text)) && TIME_PATTERN.test(text.slice(10));
}

/** Formats an instant with the device's UTC offset, such as 2027-01-08T08:15:00+02:00. */
export function formatLocalTimestamp(instant: Date): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** Returns the calendar date, as YYYY-MM-DD, in the timestamp's own UTC offset. */
export function getLocalDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns the calendar date, as YYYY-MM-DD, in the device's time zone. */
export function formatLocalDate(date: Date): string {
  return getLocalDate(formatLocalTimestamp(date));
}

/**
 * Returns a Date whose device-local fields equal the timestamp's own wall-clock fields. It is for
 * display and date pickers only: it is a different instant when the two UTC offsets differ.
 */
export function parseWallClockTime(timestamp: string): Date {
  return parseISO(timestamp.slice(0, 19));
}

/** Returns a copy of items in ascending order of instant. Mixed offsets do not sort as text. */
export function sortByTimestamp<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, timeMs: Date.parse(getTimestamp(item)) }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ item }) => item);
}

/**
 * Returns the timestamp with new wall-clock fields. A timestamp from another time zone keeps its
 * offset; one from the device's zone gets the offset of the new date, which may differ in summer.
 */
export function replaceWallClockTime(timestamp: string, wallClockTime: Date): string {
  const localTimestamp = formatLocalTimestamp(wallClockTime);
  const isInDeviceZone = Math.abs(+parseWallClockTime(timestamp) - Date.parse(timestamp)) < 1000;
  if (isInDeviceZone) return localTimestamp;
  return localTimestamp.slice(0, 19) + (timestamp.endsWith('Z') ? 'Z' : timestamp.slice(-6));
}
