import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import {
  findIndexAtOrBefore,
  type TimedValue,
  type TimedYield,
  type Timelines,
} from '../records/index.ts';
import { roundForComparison } from '../units/index.ts';

const MAX_STATIC_LEVEL_AGE_MS = 168 * millisecondsInHour;
const MAX_DYNAMIC_LEVEL_DISTANCE_MS = 30 * millisecondsInMinute;
/** A drawdown up to this size is within the error of two level readings. */
export const MIN_DRAWDOWN_M = 0.05;

/** value is in m³/h per metre of drawdown. */
export type SpecificYield = TimedValue & {
  staticLevelM: number;
  dynamicLevelM: number;
  pumpRunMin?: number;
};

export type MissingSpecificYield = {
  reason: 'no_dynamic_level' | 'no_static_level' | 'no_drawdown';
};

export function divideByDrawdown(flowM3h: number, drawdownM: number): number | undefined {
  return roundForComparison(drawdownM) > MIN_DRAWDOWN_M ? flowM3h / drawdownM : undefined;
}

/** Returns the yield's own dynamic level, or else the nearest one within 30 minutes. */
export function findDynamicLevelM(
  yieldTest: TimedYield,
  dynamicLevels: readonly TimedValue[],
): number | undefined {
  if (yieldTest.dynamicLevelM !== undefined) return yieldTest.dynamicLevelM;
  const index = findIndexAtOrBefore(dynamicLevels, yieldTest.timeMs);
  const [nearest] = dynamicLevels
    .slice(Math.max(0, index), index + 2)
    .map(({ timeMs, value }) => ({ value, distanceMs: Math.abs(timeMs - yieldTest.timeMs) }))
    .filter(({ distanceMs }) => distanceMs <= MAX_DYNAMIC_LEVEL_DISTANCE_MS)
    .sort((first, second) => first.distanceMs - second.distanceMs);
  return nearest?.value;
}

export function computeSpecificYield(
  yieldTest: TimedYield,
  timelines: Timelines,
): SpecificYield | MissingSpecificYield {
  const { takenAt, timeMs, pumpRunMin } = yieldTest;
  const staticLevel = timelines.static_level[findIndexAtOrBefore(timelines.static_level, timeMs)];
  if (!staticLevel || timeMs - staticLevel.timeMs > MAX_STATIC_LEVEL_AGE_MS) {
    return { reason: 'no_static_level' };
  }
  const dynamicLevelM = findDynamicLevelM(yieldTest, timelines.dynamic_level);
  if (dynamicLevelM === undefined) return { reason: 'no_dynamic_level' };
  const value = divideByDrawdown(yieldTest.value, dynamicLevelM - staticLevel.value);
  if (value === undefined) return { reason: 'no_drawdown' };
  return { takenAt, timeMs, value, staticLevelM: staticLevel.value, dynamicLevelM, pumpRunMin };
}

export function listSpecificYields(timelines: Timelines): SpecificYield[] {
  return timelines.yield
    .map((yieldTest) => computeSpecificYield(yieldTest, timelines))
    .filter((result) => 'value' in result);
}
