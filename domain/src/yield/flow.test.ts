import { expect, it } from 'vitest';
import { LIMITS } from '../records/index.ts';
import { computeFlowM3h } from './flow.ts';

it.each([
  [100, 60, 6],
  [10, 12.5, 2.88],
  [1, 3600, 0.001],
])('converts %d L in %d s to %d m³/h', (containerL, fillTimeS, expectedM3h) => {
  expect(computeFlowM3h(containerL, fillTimeS)).toBe(expectedM3h);
});

it('stays within the storable flow for the extreme valid inputs', () => {
  expect(computeFlowM3h(LIMITS.containerL.max, LIMITS.fillTimeS.min)).toBeLessThanOrEqual(
    LIMITS.flowM3h.max,
  );
});
