import {
  sortByTime,
  type MeasurementKind,
  type Reading,
  type TimeRange,
} from '../records/index.ts';
import { filterByRange } from './chart-series.ts';
import type { Chart, StatusMark } from './types.ts';

/** Accounts for the readings of the given kinds within the range that createTimelines omits. */
export function summarizeOmittedReadings(
  readings: readonly Reading[],
  kinds: MeasurementKind[],
  range: TimeRange,
): Pick<Chart, 'statusMarks' | 'omittedCounts'> {
  const omittedReadings = readings
    .filter(({ confidence, levelStatus }) => confidence === 'low' || levelStatus !== undefined)
    .filter(({ kind, deleted }) => !deleted && kinds.includes(kind))
    .map((reading) => ({ ...reading, timeMs: Date.parse(reading.takenAt) }));

  const statusMarks: StatusMark[] = [];
  const omittedCounts = { lowConfidence: 0, recovering: 0 };
  for (const { levelStatus, takenAt, timeMs } of filterByRange(omittedReadings, range)) {
    if (levelStatus === undefined) omittedCounts.lowConfidence++;
    else if (levelStatus === 'recovering') omittedCounts.recovering++;
    else statusMarks.push({ status: levelStatus, takenAt, timeMs });
  }
  return { statusMarks: sortByTime(statusMarks), omittedCounts };
}
