import { expect, it } from 'vitest';
import { buildEvent, buildLevel, buildYield, evaluateRule } from '../support/diagnostic-inputs.ts';

/** The drawdown is 1 m, so the specific yield equals flowM3h. */
function buildYieldTest(day, flowM3h, { staticLevelM = 10, pumpRunMin = 30 } = {}) {
  return [
    buildLevel(day, staticLevelM),
    buildYield(day, flowM3h, staticLevelM + 1, { pumpRunMin }),
  ];
}

const BASELINE_TESTS = [
  ...buildYieldTest(0, 9),
  ...buildYieldTest(30, 4),
  ...buildYieldTest(60, 5),
];
const PASSPORT = { passportStaticLevelM: 10, passportDynamicLevelM: 12, passportFlowM3h: 10 };

it.each([
  [4, {}, 'ok'],
  [3.99, {}, 'warning'],
  [3, { staticLevelM: 10.5 }, 'warning'],
  [3, { staticLevelM: 9.49 }, 'watch'],
  [3, { pumpRunMin: 60 }, 'warning'],
  [3, { pumpRunMin: 61 }, 'watch'],
])(
  'against a baseline of 5, rates a specific yield of %d with %j as %s',
  (flowM3h, conditions, expected) => {
    const measurements = [...BASELINE_TESTS, ...buildYieldTest(90, flowM3h, conditions)];

    expect(evaluateRule('clogging', measurements).state).toBe(expected);
  },
);

it('needs three tests without passport values', () => {
  expect(evaluateRule('clogging', BASELINE_TESTS.slice(0, 4)).reason).toBe('no_baseline');
});

it('compares the first test with the passport', () => {
  expect(evaluateRule('clogging', buildYieldTest(0, 3), { well: PASSPORT }).inputs.ratio).toBe(0.6);
});

it('stops using the passport after a baseline reset', () => {
  const options = { well: PASSPORT, serviceEvents: [buildEvent(0, 'baseline_reset')] };

  expect(evaluateRule('clogging', buildYieldTest(1, 3), options).reason).toBe('no_baseline');
});

it('needs a new test after a cleaning', () => {
  const diagnosis = evaluateRule('clogging', BASELINE_TESTS, {
    serviceEvents: [buildEvent(70, 'cleaning')],
  });

  expect(diagnosis.reason).toBe('no_test_since_cleaning');
});

it('keeps the baseline after a cleaning', () => {
  const measurements = [...BASELINE_TESTS, ...buildYieldTest(90, 3)];

  const diagnosis = evaluateRule('clogging', measurements, {
    serviceEvents: [buildEvent(70, 'cleaning')],
  });

  expect(diagnosis.inputs.baselineSpecificYield).toBe(5);
});

it('asks for a static level when the latest yield lacks one', () => {
  const measurements = [buildLevel(0, 10), buildYield(8, 5, 12)];

  expect(evaluateRule('clogging', measurements).missingInputs).toEqual(['static_level', 'yield']);
});
