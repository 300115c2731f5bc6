import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildEvent,
  buildLevel,
  buildYield,
  evaluateRule,
  ONE_SECOND_IN_DAYS,
} from '../support/diagnostic-inputs.ts';

const TURBID = { turbid: true };
const TURBID_RISE = [buildLevel(0, 10), buildLevel(1, 9, TURBID)];

it.each([
  ['a rise of 0.5 m', buildLevel(1, 9.5, TURBID), 'ok'],
  ['a rise of 0.51 m', buildLevel(1, 9.49, TURBID), 'warning'],
  ['a rise with clear water', buildLevel(1, 8), 'ok'],
  ['a fall', buildLevel(1, 12, TURBID), 'ok'],
  ['a rise in 48 h', buildLevel(2, 8, TURBID), 'warning'],
  ['a rise in over 48 h', buildLevel(2 + ONE_SECOND_IN_DAYS, 8, TURBID), 'insufficient_data'],
])('rates %s', (_description, level, expected) => {
  expect(evaluateRule('casing_leak', [buildLevel(0, 10), level], { day: 5 }).state).toBe(expected);
});

it('accepts turbid water on a later yield', () => {
  const measurements = [buildLevel(0, 10), buildLevel(1, 9), buildYield(3, 2, undefined, TURBID)];

  expect(evaluateRule('casing_leak', measurements, { day: 5 }).state).toBe('warning');
});

it.each([
  [31, 'warning'],
  [31 + ONE_SECOND_IN_DAYS, 'watch'],
])('on day %d, rates a rise on day 1 as %s', (day, expected) => {
  expect(evaluateRule('casing_leak', TURBID_RISE, { day }).state).toBe(expected);
});

it.each(['casing_inspection', 'casing_repair'])('ignores a rise before a %s', (kind) => {
  expect(
    evaluateRule('casing_leak', TURBID_RISE, { serviceEvents: [buildEvent(2, kind)] }).reason,
  ).toBe('too_few_levels');
});

it('finds a leak exactly when a search of all pairs does', () => {
  const readingArbitrary = fc.record({
    day: fc.integer({ min: 0, max: 24 }).map((halfDays) => halfDays / 2),
    valueM: fc.constantFrom(10, 10.25, 10.5, 11),
    turbid: fc.constantFrom(true, false, false),
  });
  fc.assert(
    fc.property(fc.array(readingArbitrary), (readings) => {
      const hasLeak = readings.some((first) =>
        readings.some(
          (second) =>
            second.day > first.day &&
            second.day - first.day <= 2 &&
            first.valueM - second.valueM > 0.5 &&
            readings.some(({ day, turbid }) => turbid && day >= first.day && day <= second.day + 2),
        ),
      );
      const levels = readings.map(({ day, valueM, turbid }) => buildLevel(day, valueM, { turbid }));

      expect(evaluateRule('casing_leak', levels, { day: 15 }).state === 'warning').toBe(hasLeak);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
