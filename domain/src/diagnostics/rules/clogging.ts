import { roundForComparison } from '../../units/index.ts';
import {
  computeSpecificYield,
  divideByDrawdown,
  listSpecificYields,
  type SpecificYield,
} from '../../yield/index.ts';
import { BASELINE_COUNT, getBaselineLevelM, type RuleContext } from '../context.ts';
import type { DiagnosedWell, RuleResult } from '../types.ts';

export const MIN_SPECIFIC_YIELD_RATIO = 0.8;
export const MAX_STATIC_LEVEL_SHIFT_M = 0.5;
/** Specific yield falls with pumping time in a healthy well, so unequal tests do not compare. */
const MAX_RUN_TIME_RATIO = 2;

type Finding = 'normal' | 'clogged' | 'static_level_moved' | 'run_times_differ';

/** Specific yields are in m³/h per m. */
export type CloggingResult = RuleResult<
  Finding | 'no_specific_yield' | 'no_baseline' | 'no_test_since_cleaning',
  {
    specificYield: number;
    baselineSpecificYield: number;
    warningSpecificYield: number;
    isPassportBaseline: boolean;
    ratio: number;
    staticLevelShiftM: number;
  }
>;

type Baseline = { value: number; pumpRunMin?: number };

const FINDING_STATES = {
  normal: 'ok',
  clogged: 'warning',
  static_level_moved: 'watch',
  run_times_differ: 'watch',
} as const;

function getPassportBaseline(well: DiagnosedWell): Baseline | undefined {
  const {
    passportFlowM3h: flowM3h,
    passportStaticLevelM: staticM,
    passportDynamicLevelM: dynamicM,
  } = well;
  if (flowM3h === undefined || staticM === undefined || dynamicM === undefined) return undefined;
  const value = divideByDrawdown(flowM3h, dynamicM - staticM);
  return value === undefined ? undefined : { value };
}

/** Returns the median of the first three tests. A test without flow cannot serve as a divisor. */
function getMeasuredBaseline(tests: SpecificYield[]): Baseline | undefined {
  const firstTests = tests.filter(({ value }) => value > 0).slice(0, BASELINE_COUNT);
  if (firstTests.length < BASELINE_COUNT) return undefined;
  return firstTests.sort((first, second) => first.value - second.value)[1];
}

function haveUnequalRunTimes(
  { pumpRunMin: first }: Baseline,
  { pumpRunMin: second }: Baseline,
): boolean {
  if (first === undefined || second === undefined) return false;
  return (
    roundForComparison(Math.max(first, second) - MAX_RUN_TIME_RATIO * Math.min(first, second)) > 0
  );
}

function classifyTest(test: SpecificYield, baseline: Baseline, staticLevelShiftM: number): Finding {
  if (roundForComparison(test.value / baseline.value) >= MIN_SPECIFIC_YIELD_RATIO) return 'normal';
  if (roundForComparison(staticLevelShiftM) > MAX_STATIC_LEVEL_SHIFT_M) return 'static_level_moved';
  return haveUnequalRunTimes(test, baseline) ? 'run_times_differ' : 'clogged';
}

function reportMissingTest(
  { timelines }: RuleContext,
  reason: CloggingResult['reason'],
): CloggingResult {
  const latestYield = timelines.yield.at(-1);
  const result = latestYield && computeSpecificYield(latestYield, timelines);
  const lacksStaticLevel = result && 'reason' in result && result.reason === 'no_static_level';
  return {
    state: 'insufficient_data',
    reason,
    missingInputs: lacksStaticLevel ? ['static_level', 'yield'] : ['yield'],
  };
}

export function evaluateClogging(context: RuleContext): CloggingResult {
  const tests = listSpecificYields(context.timelines);
  const test = tests.at(-1);
  if (!test) return reportMissingTest(context, 'no_specific_yield');
  const passportBaseline = getPassportBaseline(context.well);
  const baseline = passportBaseline ?? getMeasuredBaseline(tests);
  if (!baseline) return reportMissingTest(context, 'no_baseline');
  if (test.timeMs < context.getLastEventMs('cleaning')) {
    return reportMissingTest(context, 'no_test_since_cleaning');
  }

  const staticLevelShiftM = Math.abs(test.staticLevelM - getBaselineLevelM(context));
  const reason = classifyTest(test, baseline, staticLevelShiftM);
  return {
    state: FINDING_STATES[reason],
    reason,
    inputs: {
      takenAt: test.takenAt,
      specificYield: test.value,
      baselineSpecificYield: baseline.value,
      warningSpecificYield: MIN_SPECIFIC_YIELD_RATIO * baseline.value,
      isPassportBaseline: passportBaseline !== undefined,
      ratio: test.value / baseline.value,
      staticLevelShiftM,
    },
  };
}
