import { expect, it } from 'vitest';
import { buildEvent, buildLevel, buildYield, evaluateRule } from '../support/diagnostic-inputs.ts';

const well = { pumpIntakeM: 30, pumpRatedFlowM3h: 10 };

it.each([
  [7, 20, 'ok'],
  [6.99, 28, 'warning'],
  [6.99, 28.01, 'watch'],
  [10, 28.99, 'ok'],
  [10, 29, 'watch'],
  [10, 31, 'watch'],
])('rates a flow of %d m³/h at a level of %d m as %s', (flowM3h, levelM, expected) => {
  expect(evaluateRule('pump_fault', [buildYield(0, flowM3h, levelM)], { well }).state).toBe(
    expected,
  );
});

it('reports a risk of dry running from a later dynamic level', () => {
  const measurements = [buildYield(0, 10, 20), buildLevel(9, 29.5, { kind: 'dynamic_level' })];

  expect(evaluateRule('pump_fault', measurements, { well }).reason).toBe('dry_running_risk');
});

it('ignores the readings of a replaced pump', () => {
  const serviceEvents = [buildEvent(1, 'pump_replacement')];

  expect(
    evaluateRule('pump_fault', [buildYield(0, 1, 20)], { well, serviceEvents }).missingInputs,
  ).toEqual(['yield']);
});

it('names every missing input', () => {
  expect(evaluateRule('pump_fault', [buildYield(0, 10)]).missingInputs).toEqual([
    'pumpRatedFlowM3h',
    'pumpIntakeM',
    'dynamic_level',
  ]);
});

it('reports a risk of dry running from the rated yield, despite a later higher level', () => {
  const measurements = [buildYield(0, 10, 30.5), buildLevel(9, 20, { kind: 'dynamic_level' })];

  expect(evaluateRule('pump_fault', measurements, { well }).reason).toBe('dry_running_risk');
});
