import { pairs } from 'd3-array';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { findIndexAtOrBefore, type TimedValue } from '../../records/index.ts';
import { roundForComparison } from '../../units/index.ts';
import type { RuleContext } from '../context.ts';
import type { RuleResult } from '../types.ts';
import { createSlidingMaximum } from './sliding-maximum.ts';

export const MAX_NORMAL_RISE_M = 0.5;
const WINDOW_MS = 48 * millisecondsInHour;
const WARNING_DURATION_MS = 30 * millisecondsInDay;

type Instant = { timeMs: number };
type Rise = { before: TimedValue; after: TimedValue };

export type CasingLeakResult = RuleResult<
  'no_leak' | 'recent_leak' | 'uninspected_leak' | 'too_few_levels' | 'unchecked_turbidity',
  { rise?: { beforeM: number; afterM: number } }
>;

/** Returns the latest rise with turbid water between its start and 48 h after its end. */
function findLatestTurbidRise(levels: TimedValue[], turbidReadings: Instant[]): Rise | undefined {
  const findDeepestLevel = createSlidingMaximum(levels);
  let latestRise: Rise | undefined;
  for (const after of levels) {
    const turbid = turbidReadings[findIndexAtOrBefore(turbidReadings, after.timeMs + WINDOW_MS)];
    if (!turbid) continue;
    const before = findDeepestLevel({
      startMs: after.timeMs - WINDOW_MS,
      endMs: Math.min(turbid.timeMs, after.timeMs - 1),
    });
    if (before && roundForComparison(before.value - after.value) > MAX_NORMAL_RISE_M) {
      latestRise = { before, after };
    }
  }
  return latestRise;
}

/** Returns true if no pair of levels within 48 h could have shown a rise for some reading. */
function hasUncheckedTurbidity(levels: TimedValue[], turbidReadings: Instant[]): boolean {
  const coveredPeriods = pairs(levels)
    .filter(([first, second]) => second.timeMs - first.timeMs <= WINDOW_MS)
    .map(([first, second]) => ({ timeMs: first.timeMs, endMs: second.timeMs + WINDOW_MS }));
  return turbidReadings.some(({ timeMs }) => {
    const period = coveredPeriods[findIndexAtOrBefore(coveredPeriods, timeMs)];
    return !period || period.endMs < timeMs;
  });
}

export function evaluateCasingLeak({
  timelines,
  nowMs,
  getLastEventMs,
  findReadings,
}: RuleContext): CasingLeakResult {
  const startMs = getLastEventMs('casing_inspection', 'casing_repair');
  const levels = timelines.static_level.filter(({ timeMs }) => timeMs >= startMs);
  const latestLevel = levels.at(-1);
  if (!latestLevel || levels.length < 2) {
    return {
      state: 'insufficient_data',
      reason: 'too_few_levels',
      missingInputs: ['static_level'],
    };
  }

  const turbidReadings = findReadings(({ turbid }) => turbid).filter(
    ({ timeMs }) => timeMs >= startMs,
  );
  const rise = findLatestTurbidRise(levels, turbidReadings);
  if (rise) {
    const { before, after } = rise;
    const inputs = { takenAt: after.takenAt, rise: { beforeM: before.value, afterM: after.value } };
    return nowMs - after.timeMs <= WARNING_DURATION_MS
      ? { state: 'warning', reason: 'recent_leak', inputs }
      : { state: 'watch', reason: 'uninspected_leak', inputs };
  }

  const recentReadings = turbidReadings.filter(
    ({ timeMs }) => nowMs - timeMs <= WARNING_DURATION_MS,
  );
  return hasUncheckedTurbidity(levels, recentReadings)
    ? { state: 'insufficient_data', reason: 'unchecked_turbidity', missingInputs: ['static_level'] }
    : { state: 'ok', reason: 'no_leak', inputs: { takenAt: latestLevel.takenAt } };
}
