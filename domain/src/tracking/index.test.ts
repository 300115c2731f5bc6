import { expect, it } from 'vitest';
import { appendTrackedLevel, computeLevelRateMPerMin } from './index.ts';

function buildSeries(levelsM, intervalMs = 6000) {
  return levelsM.map((levelM, index) => ({ timeMs: index * intervalMs, levelM }));
}

const TWO_HOURS_OF_READINGS = buildSeries(Array(1201).fill(20));

it('holds 240 points after two hours of readings', () => {
  expect(TWO_HOURS_OF_READINGS.reduce(appendTrackedLevel, [])).toHaveLength(240);
});

it('keeps a point in every minute of two hours of readings', () => {
  const points = TWO_HOURS_OF_READINGS.reduce(appendTrackedLevel, []);

  expect(new Set(points.map(({ timeMs }) => Math.floor(timeMs / 60_000))).size).toBe(121);
});

it('gives no rate for two readings', () => {
  expect(computeLevelRateMPerMin(buildSeries([20, 20.1]))).toBeUndefined();
});

it('gives a positive rate for a deepening level', () => {
  expect(computeLevelRateMPerMin(buildSeries([20, 20.1, 20.2]))).toBeCloseTo(1);
});

it('ignores one wrong echo in the rate', () => {
  expect(computeLevelRateMPerMin(buildSeries([20, 20.1, 20.2, 20.3, 20.4, 2]))).toBeCloseTo(1);
});

it('gives no rate from readings before a long gap', () => {
  const points = [...buildSeries([20, 20.1, 20.2]), { timeMs: 600_000, levelM: 21 }];

  expect(computeLevelRateMPerMin(points)).toBeUndefined();
});
