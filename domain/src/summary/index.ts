import { greatest } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import {
  evaluateDiagnostics,
  getMostSevereDiagnosis,
  type Diagnosis,
  type DiagnosticInput,
} from '../diagnostics/index.ts';
import { createTimelines, type Reading } from '../records/index.ts';
import { downsampleSeries } from '../series/index.ts';

export * from './well-order.ts';

const SPARKLINE_PERIOD_MS = 730 * millisecondsInDay;
const MAX_SPARKLINE_POINT_COUNT = 26;

/** What a well card shows. It is derived from the well's records and cached on the device. */
export type WellSummary = {
  lastMeasuredAt?: string;
  lastStaticLevel?: Pick<Reading, 'takenAt' | 'valueM' | 'levelStatus' | 'confidence'>;
  mostSevereDiagnosis: Pick<Diagnosis, 'rule' | 'state'>;
  /** The static levels of the two years up to the latest one. */
  sparkline: { timeMs: number; value: number }[];
};

/** Of two readings with the same time, the later one in the list wins. */
function findLatestReading(readings: readonly Reading[]): Reading | undefined {
  return greatest([...readings].reverse(), ({ takenAt }) => Date.parse(takenAt));
}

function createSparkline({ measurements, evaluatedAt }: DiagnosticInput): WellSummary['sparkline'] {
  const levels = createTimelines(measurements, {
    startMs: -Infinity,
    endMs: Date.parse(evaluatedAt),
  }).static_level;
  const startMs = (levels.at(-1)?.timeMs ?? 0) - SPARKLINE_PERIOD_MS;
  const recentLevels = levels.filter(({ timeMs }) => timeMs >= startMs);
  return downsampleSeries(recentLevels, MAX_SPARKLINE_POINT_COUNT).map(({ timeMs, value }) => ({
    timeMs,
    value,
  }));
}

export function computeWellSummary(input: DiagnosticInput): WellSummary {
  const level = findLatestReading(input.measurements.filter(({ kind }) => kind === 'static_level'));
  const { rule, state } = getMostSevereDiagnosis(evaluateDiagnostics(input));
  return {
    lastMeasuredAt: findLatestReading(input.measurements)?.takenAt,
    lastStaticLevel: level && {
      takenAt: level.takenAt,
      valueM: level.valueM,
      levelStatus: level.levelStatus,
      confidence: level.confidence,
    },
    mostSevereDiagnosis: { rule, state },
    sparkline: createSparkline(input),
  };
}
