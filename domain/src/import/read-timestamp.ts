import { formatISO, parseISO } from 'date-fns';
import { getCell } from './cells.ts';
import { parseDate, splitDateCell } from './date-cell.ts';
import { RowError } from './row-error.ts';
import { parseTime, parseUtcOffset } from './time-cell.ts';
import type { ImportOptions } from './types.ts';

/** Returns the row's ISO 8601 timestamp. A date without a time is the start of that day. */
export function readTimestamp(row: readonly string[], options: ImportOptions, now: Date): string {
  const { mapping } = options;
  const dateCell = getCell(row, mapping.dateColumnIndex);
  if (dateCell === '') throw new RowError('missing_date');
  const dateParts = splitDateCell(dateCell);
  const date = parseDate(dateParts.dateText, options.dateOrder, now.getFullYear());
  if (date === undefined) throw new RowError('invalid_date', dateCell);

  const clockText = getCell(row, mapping.timeColumnIndex) || dateParts.timeText || '00:00';
  const timeText = `${clockText} ${getCell(row, mapping.dayPeriodColumnIndex)}`.trim();
  const timeParts = parseTime(timeText);
  if (timeParts === undefined) throw new RowError('invalid_time', timeText);

  const timeZoneText = timeParts.timeZoneText || getCell(row, mapping.timeZoneColumnIndex);
  const utcOffset = timeZoneText ? parseUtcOffset(timeZoneText) : options.utcOffset;
  if (timeZoneText && !utcOffset) throw new RowError('unknown_time_zone', timeZoneText);

  const wallClockTime = `${date}T${timeParts.time}`;
  const timestamp = utcOffset ? wallClockTime + utcOffset : formatISO(parseISO(wallClockTime));
  if (Date.parse(timestamp) > now.getTime()) throw new RowError('future_date', dateCell);
  return timestamp;
}
