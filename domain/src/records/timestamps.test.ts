import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { isIsoTimestamp, replaceWallClockTime, sortByTimestamp } from './timestamps.ts';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

it.each([
  ['2026-06-01T10:00:00+02:00', true],
  ['2026-06-01T10:00:00.123Z', true],
  ['2026-06-01T10:00:00', false],
  ['2026-02-30T10:00:00Z', false],
  ['2026-06-01T24:00:00Z', false],
])('isIsoTimestamp(%s) is %s', (text, expected) => {
  expect(isIsoTimestamp(text)).toBe(expected);
});

it('sorts timestamps with different offsets by instant', () => {
  const earlier = '2026-06-01T10:00:00+09:00';
  const later = '2026-06-01T08:00:00+02:00';

  expect(sortByTimestamp([later, earlier], String)).toEqual([earlier, later]);
});

it.each([
  ['2026-01-15T10:00:00+01:00', '2026-07-01T09:30:00+02:00'],
  ['2026-01-15T10:00:00-08:00', '2026-07-01T09:30:00-08:00'],
])('moves %s to a summer morning as %s', (timestamp, expected) => {
  expect(replaceWallClockTime(timestamp, new Date(2026, 6, 1, 9, 30))).toBe(expected);
});
