import { describeDiagnosis } from '@well/domain/diagnostics';
import { createFormatter } from '@well/domain/units';
import { describe, expect, it } from 'vitest';
import { buildLevel, buildYield, evaluateRule } from '../support/diagnostic-inputs.ts';

const formatter = createFormatter(
  { unitSystem: 'us', flowUnit: 'gpm' },
  { regionCode: 'US', decimalSeparator: '.' },
);

it('states thresholds in the user’s units', () => {
  const diagnosis = evaluateRule('siltation', [buildLevel(0, 37.5, { kind: 'depth' })]);

  expect(describeDiagnosis(diagnosis, formatter).thresholdText).toBe(
    'Lost depth: watch over 2.62\u00A0ft, warning over 3.28\u00A0ft',
  );
});

it('says that the decline of a short history may be seasonal', () => {
  const diagnosis = evaluateRule(
    'depletion',
    [10, 11, 13].map((levelM, day) => buildLevel(day, levelM)),
  );

  expect(describeDiagnosis(diagnosis, formatter).explanation).toContain('may be seasonal');
});

it('does not round a ratio up to the threshold that it missed', () => {
  const well = { pumpIntakeM: 30, pumpRatedFlowM3h: 10 };
  const diagnosis = evaluateRule('pump_fault', [buildYield(0, 6.97, 20)], { well });

  expect(describeDiagnosis(diagnosis, formatter).gauge.valueText).toBe('69\u00A0%');
});

it('does not say that a well deeper than its passport has kept its depth', () => {
  const diagnosis = evaluateRule('siltation', [buildLevel(0, 43.048, { kind: 'depth' })]);

  expect(describeDiagnosis(diagnosis, formatter).explanation).toContain('10\u00A0ft deeper');
});

describe('a latest level from a season without references', () => {
  const januaryLevels = [0, 10, 20, 365, 375, 385].map((day) => buildLevel(day, 10));
  const diagnosis = evaluateRule('depletion', [...januaryLevels, buildLevel(550, 16)]);

  it('is shown as the latest reading', () => {
    expect(describeDiagnosis(diagnosis, formatter).values).toContainEqual({
      label: 'Latest reading',
      value: 16,
      quantity: 'length',
    });
  });

  it('is described as not rated', () => {
    expect(describeDiagnosis(diagnosis, formatter).explanation).toContain('is not rated');
  });
});
