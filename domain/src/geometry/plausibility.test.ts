import { expect, it } from 'vitest';
import { findPlausibilityWarning } from './plausibility.ts';

const WELL = { totalDepthM: 40 };

function buildReading(valueM, overrides = {}) {
  return { kind: 'static_level', takenAt: '2026-06-01T10:00:00Z', valueM, ...overrides };
}

it.each([
  [13.1, undefined],
  [13.11, 'far_from_previous'],
  [0, 'far_from_previous'],
  [40.01, 'below_bottom'],
])('after a level of 10.1 m, a level of %d m gives the warning %s', (valueM, expected) => {
  const history = [buildReading(10.1, { takenAt: '2026-05-01T10:00:00Z' })];

  expect(findPlausibilityWarning(buildReading(valueM), WELL, history)?.reason).toBe(expected);
});

it.each([
  ['another kind', { kind: 'dynamic_level' }],
  ['a later date', { takenAt: '2026-07-01T10:00:00Z' }],
])('does not compare with a reading of %s', (_description, overrides) => {
  const history = [buildReading(30, overrides)];

  expect(findPlausibilityWarning(buildReading(10), WELL, history)).toBeUndefined();
});
