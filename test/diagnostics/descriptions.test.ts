import { describeDiagnosis } from '@well/domain/diagnostics';
import { createFormatter } from '@well/domain/units';
import { expect, it } from 'vitest';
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
