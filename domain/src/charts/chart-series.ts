import { findIndexAtOrBefore, type TimedValue, type TimeRange } from '../records/index.ts';
import { downsampleSeries } from '../series/index.ts';
import type { ChartSeries, SeriesKind, StatusMark } from './types.ts';

/** About one point per dp of a phone's plot width. */
const MAX_POINT_COUNT = 240;

export function filterByRange<Item extends { timeMs: number }>(
  items: Item[],
  { startMs, endMs }: TimeRange,
): Item[] {
  return items.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}

/** values and statusMarks must be ordered oldest first. */
export function createSeries(
  kind: SeriesKind,
  values: TimedValue[],
  range: TimeRange,
  statusMarks: StatusMark[] = [],
): ChartSeries {
  const valuesInRange = filterByRange(values, range);
  const samples = downsampleSeries(valuesInRange, MAX_POINT_COUNT);
  const points = samples.map(({ takenAt, timeMs, value }, index) => {
    const previousMs = samples[index - 1]?.timeMs ?? timeMs;
    const isAfterGap =
      findIndexAtOrBefore(statusMarks, timeMs) > findIndexAtOrBefore(statusMarks, previousMs);
    return { takenAt, timeMs, value, isAfterGap };
  });
  return { kind, points, countInRange: valuesInRange.length, totalCount: values.length };
}
