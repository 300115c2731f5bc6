import { bisector } from 'd3-array';
import type { Measurement, MeasurementKind } from './measurement.ts';

/** The fields of a measurement that calculations read. */
export type Reading = Pick<
  Measurement,
  | 'kind'
  | 'takenAt'
  | 'valueM'
  | 'levelStatus'
  | 'flowM3h'
  | 'pumpRunMin'
  | 'confidence'
  | 'turbid'
  | 'deleted'
>;

export type TimedValue = { takenAt: string; timeMs: number; value: number };

/** value is the flow in m³/h. */
export type TimedYield = TimedValue & { dynamicLevelM?: number; pumpRunMin?: number };

/** The qualifying values of each kind, oldest first. */
export type Timelines = Record<Exclude<MeasurementKind, 'yield'>, TimedValue[]> & {
  yield: TimedYield[];
};

export type TimeRange = { startMs: number; endMs: number };

export function sortByTime<Item extends { timeMs: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.timeMs - second.timeMs);
}

/** Omits readings that are deleted, of low confidence, with a levelStatus or outside the range. */
export function createTimelines(
  readings: readonly Reading[],
  { startMs, endMs }: TimeRange,
): Timelines {
  const timelines: Timelines = { static_level: [], dynamic_level: [], depth: [], yield: [] };
  for (const reading of readings) {
    const { kind, takenAt, valueM, flowM3h, pumpRunMin } = reading;
    if (reading.deleted || reading.confidence === 'low' || reading.levelStatus) continue;
    const timeMs = Date.parse(takenAt);
    const value = kind === 'yield' ? flowM3h : valueM;
    if (value === undefined || timeMs < startMs || timeMs > endMs) continue;
    if (kind === 'yield') {
      timelines.yield.push({ takenAt, timeMs, value, dynamicLevelM: valueM, pumpRunMin });
    } else timelines[kind].push({ takenAt, timeMs, value });
  }
  Object.values(timelines).forEach(sortByTime);
  return timelines;
}

/** Includes the dynamic levels that were entered as part of a yield test. */
export function listDynamicLevels(
  timelines: Pick<Timelines, 'dynamic_level' | 'yield'>,
): TimedValue[] {
  const testLevels = timelines.yield.flatMap(({ takenAt, timeMs, dynamicLevelM }) =>
    dynamicLevelM === undefined ? [] : [{ takenAt, timeMs, value: dynamicLevelM }],
  );
  return sortByTime([...timelines.dynamic_level, ...testLevels]);
}

const timeBisector = bisector((item: { timeMs: number }) => item.timeMs);

/** Returns the index of the last item at or before timeMs, or -1. */
export function findIndexAtOrBefore(items: readonly { timeMs: number }[], timeMs: number): number {
  return timeBisector.right(items, timeMs) - 1;
}
