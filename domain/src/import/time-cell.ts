import { formatSerialDate } from './date-cell.ts';

/** Captures hours, minutes, seconds, the "a" or "p" of a 12-hour time, and the time zone. */
const CLOCK_TIME =
  /^(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\b\.?)?\s*([a-z+-].*)?$/i;
const COMPACT_TIME = /^(\d\d)(\d\d)$/;
/** Excludes two decimals, since "0.30" may be 00:30 as well as 07:12. */
const DAY_FRACTION = /^0([.,](\d|\d{3,}|75))?$/;
const NUMERIC_OFFSET = /^(?:UTC|GMT)?\s*([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;

const OFFSETS_BY_ABBREVIATION: Partial<Record<string, string>> = {
  Z: '+00:00',
  UTC: '+00:00',
  GMT: '+00:00',
  CET: '+01:00',
  CEST: '+02:00',
  EDT: '-04:00',
  EST: '-05:00',
  CDT: '-05:00',
  CST: '-06:00',
  MDT: '-06:00',
  MST: '-07:00',
  PDT: '-07:00',
  PST: '-08:00',
  AKDT: '-08:00',
  AKST: '-09:00',
  HST: '-10:00',
};

/** Returns the time as HH:MM:SS, and the text of its time zone. */
export function parseTime(text: string): { time: string; timeZoneText: string } | undefined {
  if (DAY_FRACTION.test(text)) return { time: formatSerialDate(text).slice(11), timeZoneText: '' };
  const match = CLOCK_TIME.exec(text.replace(COMPACT_TIME, '$1:$2'));
  if (match === null) return undefined;
  const [, hourText, minutes = '', seconds = '00', dayPeriod, timeZoneText = ''] = match;
  let hours = Number(hourText);
  if (hours > (dayPeriod ? 12 : 23)) return undefined;
  if (dayPeriod) hours = (hours % 12) + (dayPeriod.toLowerCase() === 'p' ? 12 : 0);
  return { time: `${String(hours).padStart(2, '0')}:${minutes}:${seconds}`, timeZoneText };
}

/** Turns "PDT", "-0700" and "GMT-7" into "-07:00". */
export function parseUtcOffset(timeZoneText: string): string | undefined {
  const text = timeZoneText.toUpperCase();
  const match = NUMERIC_OFFSET.exec(text);
  if (match === null) return OFFSETS_BY_ABBREVIATION[text];
  const [, sign = '', hours = '', minutes = '00'] = match;
  return `${sign}${hours.padStart(2, '0')}:${minutes}`;
}

/** Finds the offset in a header such as "Date Time, GMT-07:00". */
export function findHeaderUtcOffset(header: string): string | undefined {
  const words = header.replace(/\s*([+-])\s*/g, '$1').split(/[\s_,()[\]]+/);
  return words.map(parseUtcOffset).find((offset) => offset !== undefined);
}
