import { hasOldInputs } from '@well/domain/diagnostics';
import { expect, it } from 'vitest';
import { buildEvent, buildLevel, evaluateRule } from '../support/diagnostic-inputs.ts';

function buildDepth(day, valueM, overrides = {}) {
  return buildLevel(day, valueM, { kind: 'depth', ...overrides });
}

it.each([
  [30, 29.4, 'ok'],
  [30, 29.39, 'watch'],
  [30, 29, 'watch'],
  [30, 28.99, 'warning'],
  [10, 9.5, 'watch'],
  [10, 9.49, 'warning'],
  [120, 119, 'ok'],
  [120, 118.99, 'warning'],
  [30, 31, 'ok'],
])('rates a %d m well that measures %d m as %s', (totalDepthM, depthM, expected) => {
  expect(evaluateRule('siltation', [buildDepth(0, depthM)], { well: { totalDepthM } }).state).toBe(
    expected,
  );
});

it.each([
  ['deleted', buildDepth(1, 30, { deleted: true })],
  ['of low confidence', buildDepth(1, 30, { confidence: 'low' })],
  ['in the future', buildDepth(3, 30)],
])('ignores a later depth that is %s', (_description, depth) => {
  expect(evaluateRule('siltation', [depth, buildDepth(0, 40)], { day: 2 }).state).toBe('ok');
});

it.each([
  [buildEvent(1, 'cleaning'), 'insufficient_data'],
  [buildEvent(1, 'deepening'), 'insufficient_data'],
  [buildEvent(1, 'cleaning', { deleted: true }), 'warning'],
  [buildEvent(1, 'pump_replacement'), 'warning'],
])('rates a silted well after %j as %s', (event, expected) => {
  expect(evaluateRule('siltation', [buildDepth(0, 30)], { serviceEvents: [event] }).state).toBe(
    expected,
  );
});

it.each([
  [365, false],
  [366, true],
])('after %d days, marks the inputs as old: %s', (day, expected) => {
  expect(hasOldInputs(evaluateRule('siltation', [buildDepth(0, 40)], { day }))).toBe(expected);
});
