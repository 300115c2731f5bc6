import { min } from 'd3-array';
import { evaluateDiagnostics, type DiagnosticInput } from '../diagnostics/index.ts';
import {
  createTimelines,
  listDynamicLevels,
  sortByTime,
  type LevelKind,
  type TimedValue,
  type TimeRange,
} from '../records/index.ts';
import { listSpecificYields } from '../yield/index.ts';
import { createSeries, filterByRange } from './chart-series.ts';
import { summarizeOmittedReadings } from './omitted-readings.ts';
import { getThresholds } from './thresholds.ts';
import type { ChartData, ChartEvent } from './types.ts';

function listEvents({ serviceEvents = [] }: DiagnosticInput): ChartEvent[] {
  return sortByTime(
    serviceEvents
      .filter(({ deleted }) => !deleted)
      .map(({ kind, occurredAt }) => ({ kind, occurredAt, timeMs: Date.parse(occurredAt) })),
  );
}

function resolveRange({ measurements, evaluatedAt }: DiagnosticInput, range: TimeRange): TimeRange {
  const endMs = Math.min(range.endMs, Date.parse(evaluatedAt));
  if (range.startMs > -Infinity) return { startMs: range.startMs, endMs };
  const firstMs = min(measurements, ({ deleted, takenAt }) =>
    deleted ? undefined : Date.parse(takenAt),
  );
  return { startMs: Math.min(firstMs ?? endMs, endMs), endMs };
}

/**
 * A requestedRange.startMs of -Infinity starts at the first reading, and endMs is limited to
 * input.evaluatedAt. The thresholds are those at input.evaluatedAt, whatever the range.
 */
export function createChartData(input: DiagnosticInput, requestedRange: TimeRange): ChartData {
  const { measurements, evaluatedAt } = input;
  const range = resolveRange(input, requestedRange);
  // A yield test within the range may need a static level from before it.
  const timelines = createTimelines(measurements, {
    startMs: -Infinity,
    endMs: Date.parse(evaluatedAt),
  });
  const thresholds = getThresholds(evaluateDiagnostics(input));
  const events = filterByRange(listEvents(input), range);

  function createLevelSeries(kind: LevelKind, levels: TimedValue[]) {
    const { statusMarks } = summarizeOmittedReadings(measurements, [kind], range);
    return createSeries(kind, levels, range, statusMarks);
  }

  return {
    levels: {
      kind: 'levels',
      range,
      events,
      series: [
        createLevelSeries('static_level', timelines.static_level),
        createLevelSeries('dynamic_level', listDynamicLevels(timelines)),
      ],
      thresholds: thresholds.levels,
      ...summarizeOmittedReadings(measurements, ['static_level', 'dynamic_level'], range),
    },
    specificYield: {
      kind: 'specificYield',
      range,
      events,
      series: [createSeries('specific_yield', listSpecificYields(timelines), range)],
      thresholds: thresholds.specificYield,
      ...summarizeOmittedReadings(measurements, ['yield'], range),
    },
    totalDepth: {
      kind: 'totalDepth',
      range,
      events,
      series: [createSeries('depth', timelines.depth, range)],
      thresholds: thresholds.totalDepth,
      ...summarizeOmittedReadings(measurements, ['depth'], range),
    },
  };
}
