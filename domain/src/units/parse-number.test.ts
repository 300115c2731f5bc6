import { describe, expect, it } from 'vitest';
import { parseNumber } from './parse-number.ts';

describe.each(['.', ','])('parseNumber with the locale separator "%s"', (localeSeparator) => {
  it.each([
    ['12.7', 12.7],
    ['12,7', 12.7],
    ['  12,75 ', 12.75],
    ['0', 0],
    ['0,125', 0.125],
    ['0.125', 0.125],
    [',5', 0.5],
    ['12.', 12],
    ['-3,5', -3.5],
    ['−3.5', -3.5],
    ['1 000', 1000],
    ['1\u202F000,5', 1000.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,000,000', 1_000_000],
    ['1234,567', 1234.567],
    ['١٢٫٥', 12.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseNumber(text, localeSeparator)).toBe(expected);
  });

  it.each(['', '-', '.', '12abc', '1e3', '0x10', '1.2.3', '12 7', '1,000,5', '6 5/8', 'Infinity'])(
    'rejects "%s"',
    (text) => {
      expect(parseNumber(text, localeSeparator)).toBeNaN();
    },
  );
});

it.each([
  ['1,000', '.', 1000],
  ['1,000', ',', 1],
  ['1.000', '.', 1],
  ['1.000', ',', 1000],
])('reads the ambiguous "%s" with the locale separator "%s" as %d', (text, separator, expected) => {
  expect(parseNumber(text, separator)).toBe(expected);
});
