import { greatest } from 'd3-array';
import { endOfDay } from 'date-fns';
import { evaluateDiagnostics } from '../diagnostics/index.ts';
import {
  formatLocalTimestamp,
  getLocalDate,
  parseWallClockTime,
  type Measurement,
  type Photo,
  type PumpingTest,
  type ServiceEvent,
  type Well,
} from '../records/index.ts';
import type { Formatter } from '../units/index.ts';
import { filterByPeriod, getTimestamp, type ReportPeriod } from './period.ts';
import type { Letterhead, ReportColors } from './types.ts';

/** Each list holds all undeleted records of the well, oldest first. */
export type ReportInput = {
  well: Well;
  measurements: readonly Measurement[];
  serviceEvents: readonly ServiceEvent[];
  pumpingTests: readonly PumpingTest[];
  photos: readonly Photo[];
  /** Keyed by photo id. */
  photoDataUris: ReadonlyMap<string, string>;
  period: ReportPeriod;
  /** With the device's UTC offset. */
  createdAt: string;
  letterhead: Letterhead;
  formatter: Formatter;
  colors: ReportColors;
};

export type ReportContext = ReturnType<typeof createReportContext>;

/** A record from a time zone further west can be later than the device's end of that date. */
function getEndTimestamp(endDate: string, recordTimestamps: string[]): string {
  const deviceEnd = formatLocalTimestamp(endOfDay(parseWallClockTime(endDate)));
  return greatest([deviceEnd, ...recordTimestamps], (text) => Date.parse(text)) ?? deviceEnd;
}

/** Limits the record lists to the period. history also holds the records before its start. */
export function createReportContext(input: ReportInput) {
  const { well, period, createdAt } = input;
  const { endDate } = period;
  const history = {
    measurements: filterByPeriod(input.measurements, { endDate }),
    serviceEvents: filterByPeriod(input.serviceEvents, { endDate }),
  };
  const isPastPeriod = endDate !== undefined && endDate < getLocalDate(createdAt);
  const evaluatedAt = isPastPeriod
    ? getEndTimestamp(
        endDate,
        [...history.measurements, ...history.serviceEvents].map(getTimestamp),
      )
    : createdAt;

  // A deepening overwrites totalDepthM, so every depth from before it would count as siltation.
  const isDeepenedLater = input.serviceEvents.some(
    (event) => event.kind === 'deepening' && !history.serviceEvents.includes(event),
  );
  const diagnoses = evaluateDiagnostics({
    well,
    evaluatedAt,
    serviceEvents: history.serviceEvents,
    measurements: history.measurements.filter(({ kind }) => !isDeepenedLater || kind !== 'depth'),
  });

  return {
    ...input,
    measurements: filterByPeriod(input.measurements, period),
    serviceEvents: filterByPeriod(input.serviceEvents, period),
    pumpingTests: filterByPeriod(input.pumpingTests, period),
    photos: filterByPeriod(input.photos, period),
    history,
    evaluatedAt,
    diagnoses,
    isPastPeriod,
    isDeepenedLater,
  };
}
