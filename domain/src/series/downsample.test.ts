import { expect, it } from 'vitest';
import { downsampleSeries } from './index.ts';

function buildPoints(count: number) {
  return Array.from({ length: count }, (_, timeMs) => ({ timeMs, value: Math.sin(timeMs) }));
}

it.each([0, 1, 20])('keeps all of %i points when maxCount is 20', (count) => {
  expect(downsampleSeries(buildPoints(count), 20)).toEqual(buildPoints(count));
});

it.each([4, 21, 240])('returns at most %i points', (maxCount) => {
  expect(downsampleSeries(buildPoints(5000), maxCount).length).toBeLessThanOrEqual(maxCount);
});

it('keeps the first and the last point', () => {
  const samples = downsampleSeries(buildPoints(1000), 20);

  expect([samples[0]?.timeMs, samples.at(-1)?.timeMs]).toEqual([0, 999]);
});

it('keeps an adjacent maximum and minimum in time order', () => {
  const extremes = [
    { timeMs: 500, value: 9 },
    { timeMs: 501, value: -9 },
  ];
  const points = buildPoints(1000);
  points.splice(500, 2, ...extremes);

  expect(downsampleSeries(points, 20).filter(({ value }) => Math.abs(value) > 1)).toEqual(extremes);
});
