import { isValid, lightFormat, parse } from 'date-fns';
import { isIsoDate } from '../records/index.ts';
import { parseUngroupedNumber } from '../units/index.ts';
import type { DateOrder } from './types.ts';

export const DATE_ORDERS: readonly DateOrder[] = ['dmy', 'mdy', 'ymd'];

const MIN_YEAR = 1900;
const SECONDS_PER_DAY = 86_400;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Five digits span 1927 to 2173, and exclude a bare year. */
const SERIAL_DATE = /^[1-9]\d{4}([.,]\d+)?$/;
const TIME_START = /[T\s]\d{1,2}:\d{2}/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** Any year serves to test whether a cell is a date. */
const DETECTION_YEAR = 2000;

/** The date-fns patterns of each layout, after its separators have become spaces. */
const LAYOUTS: { shape: RegExp; patterns: string | Partial<Record<DateOrder, string>> }[] = [
  { shape: /^\d{4} \d\d? \d\d?$/, patterns: 'yyyy M d' },
  { shape: /^(19|20)\d{6}$/, patterns: 'yyyyMMdd' },
  { shape: /^\d\d? \d\d? \d{4}$/, patterns: { dmy: 'd M yyyy', mdy: 'M d yyyy' } },
  { shape: /^\d\d \d\d \d\d$/, patterns: { dmy: 'd M yy', mdy: 'M d yy', ymd: 'yy M d' } },
  { shape: /^\d\d? \d\d? \d\d$/, patterns: { dmy: 'd M yy', mdy: 'M d yy' } },
  { shape: /^\d\d? [a-z]{3,} \d{4}$/i, patterns: 'd MMMM yyyy' },
  { shape: /^\d\d? [a-z]{3,} \d\d$/i, patterns: 'd MMMM yy' },
  { shape: /^[a-z]{3,} \d\d? \d{4}$/i, patterns: 'MMMM d yyyy' },
  { shape: /^\d{4} [a-z]{3,} \d\d?$/i, patterns: 'yyyy MMMM d' },
];

/** Returns the UTC fields as "YYYY-MM-DD HH:MM:SS". Rounding removes a serial's float error. */
export function formatUtcFields(timeMs: number): string {
  return new Date(Math.round(timeMs / 1000) * 1000).toISOString().slice(0, 19).replace('T', ' ');
}

export function formatSerialDate(serialText: string): string {
  return formatUtcFields(
    SERIAL_EPOCH_MS + parseUngroupedNumber(serialText) * SECONDS_PER_DAY * 1000,
  );
}

/** timeText includes the time zone, and is empty for a date-only cell. */
export function splitDateCell(cell: string): { dateText: string; timeText: string } {
  const text = SERIAL_DATE.test(cell) ? formatSerialDate(cell) : cell;
  const timeIndex = text.search(TIME_START);
  if (timeIndex < 0) return { dateText: text, timeText: '' };
  return { dateText: text.slice(0, timeIndex), timeText: text.slice(timeIndex + 1) };
}

/**
 * Returns YYYY-MM-DD, or undefined for an invalid date or one that needs an absent dateOrder.
 * A two-digit year is the latest such year up to currentYear.
 */
export function parseDate(
  dateText: string,
  dateOrder: DateOrder | undefined,
  currentYear: number,
): string | undefined {
  if (isIsoDate(dateText)) return Number(dateText.slice(0, 4)) < MIN_YEAR ? undefined : dateText;
  const text = dateText
    .replace(WEEKDAY_PREFIX, '')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();
  const patterns = LAYOUTS.find(({ shape }) => shape.test(text))?.patterns;
  const pattern = typeof patterns === 'object' ? dateOrder && patterns[dateOrder] : patterns;
  if (pattern === undefined) return undefined;
  // date-fns resolves "yy" to at most 49 years after the reference date.
  const date = parse(text, pattern, new Date(currentYear - 49, 0));
  return isValid(date) && date.getFullYear() >= MIN_YEAR
    ? lightFormat(date, 'yyyy-MM-dd')
    : undefined;
}

export function isDateCell(cell: string): boolean {
  const { dateText } = splitDateCell(cell);
  return DATE_ORDERS.some((order) => parseDate(dateText, order, DETECTION_YEAR) !== undefined);
}
