import { parseISO } from 'date-fns';
import { expect, it } from 'vitest';
import { listTimeTicks } from './time-ticks.ts';

it.each([
  ['2026-10-08', ['Nov', 'Dec', '2027']],
  ['2026-01-08', ['Apr', 'Jul', 'Oct', '2027']],
  ['2017-01-08', ['2018', '2020', '2022', '2024', '2026']],
  ['2027-01-01', ['Jan 1', 'Jan 3', 'Jan 5', 'Jan 7']],
])('labels the axis from %s to 2027-01-08 with %j', (start, expected) => {
  const ticks = listTimeTicks(parseISO(start), parseISO('2027-01-08'), 5);

  expect(ticks.map(({ label }) => label)).toEqual(expected);
});
