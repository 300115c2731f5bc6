import type { ServiceEventKind, TimedValue, TimeRange } from '../records/index.ts';

export type ChartKind = 'levels' | 'specificYield' | 'totalDepth';
export type SeriesKind = 'static_level' | 'dynamic_level' | 'specific_yield' | 'depth';

export type ChartPoint = TimedValue & {
  /** A dry or flowing reading lies between this point and the previous one: no line joins them. */
  isAfterGap: boolean;
};

export type ChartSeries = {
  kind: SeriesKind;
  /** Within the range, downsampled and oldest first. */
  points: ChartPoint[];
  /** Before downsampling. */
  countInRange: number;
  totalCount: number;
};

export type ChartThreshold = {
  severity: 'watch' | 'warning';
  value: number;
  /** Present when the rule defines the threshold as a share of a baseline. */
  baselineRatio?: number;
  /** Present when the threshold holds only for the time of year of this timestamp. */
  seasonAt?: string;
};

/** A level reading without a value. */
export type StatusMark = { status: 'dry' | 'flowing'; takenAt: string; timeMs: number };

export type ChartEvent = { kind: ServiceEventKind; occurredAt: string; timeMs: number };

/** Values are in storage units. */
export type Chart = {
  kind: ChartKind;
  /** Finite, and the same for all charts of a well. */
  range: TimeRange;
  series: ChartSeries[];
  thresholds: ChartThreshold[];
  statusMarks: StatusMark[];
  events: ChartEvent[];
  /** Readings within the range that the series omit, as the diagnoses do. */
  omittedCounts: { lowConfidence: number; recovering: number };
};

export type ChartData = Record<ChartKind, Chart>;
