import { sortByTimestamp, type Measurement } from '../records/index.ts';

/** What a well card shows. It is derived from the well's records and cached on the device. */
export type WellSummary = {
  lastMeasuredAt?: string;
  lastStaticLevel?: Pick<Measurement, 'takenAt' | 'valueM' | 'levelStatus' | 'confidence'>;
};

export function computeWellSummary(measurements: readonly Measurement[]): WellSummary {
  const newestFirst = sortByTimestamp(measurements, ({ takenAt }) => takenAt).reverse();
  const level = newestFirst.find(({ kind }) => kind === 'static_level');
  return {
    lastMeasuredAt: newestFirst[0]?.takenAt,
    lastStaticLevel: level && {
      takenAt: level.takenAt,
      valueM: level.valueM,
      levelStatus: level.levelStatus,
      confidence: level.confidence,
    },
  };
}
