import { expect, it } from 'vitest';
import { parseExifTimestamp } from './photo.ts';

it('keeps the wall-clock time of an EXIF date', () => {
  expect(parseExifTimestamp('2026:05:17 14:03:09')).toMatch(/^2026-05-17T14:03:09[+-]\d\d:\d\d$/);
});

it.each([undefined, 20260517, '', '0000:00:00 00:00:00', '2026:02:30 10:00:00'])(
  'returns undefined for the EXIF date %j',
  (value) => {
    expect(parseExifTimestamp(value)).toBeUndefined();
  },
);
