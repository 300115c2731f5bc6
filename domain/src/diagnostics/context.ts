import { bisector, groups } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import { median } from 'simple-statistics';
import {
  createTimelines,
  getLocalDate,
  sortByTime,
  type Reading,
  type ServiceEventKind,
  type TimedValue,
  type Timelines,
} from '../records/index.ts';
import type { DiagnosedWell, DiagnosticInput } from './types.ts';

export const BASELINE_COUNT = 3;

/** The median static level of one local date. dayIndex counts days since 1970. */
export type DailyLevel = { takenAt: string; dayIndex: number; levelM: number };

export const dayBisector = bisector((level: DailyLevel) => level.dayIndex);

/** The inputs that the rules share, limited to the time since the last reset. */
export type RuleContext = {
  well: DiagnosedWell;
  evaluatedAt: string;
  nowMs: number;
  timelines: Timelines;
  dailyLevels: DailyLevel[];
  /** Returns the time of the latest event of the given kinds, or -Infinity. */
  getLastEventMs: (...kinds: ServiceEventKind[]) => number;
  /** Returns matching readings, qualifying or not, oldest first. */
  findReadings: (isMatch: (reading: Reading) => boolean) => (Reading & { timeMs: number })[];
};

function listDailyLevels(staticLevels: TimedValue[]): DailyLevel[] {
  return groups(staticLevels, ({ takenAt }) => getLocalDate(takenAt))
    .map(([date, levels]) => ({
      takenAt: levels.at(-1)?.takenAt ?? date,
      dayIndex: Date.parse(date) / millisecondsInDay,
      levelM: median(levels.map(({ value }) => value)),
    }))
    .sort((first, second) => first.dayIndex - second.dayIndex);
}

export function createRuleContext({
  well,
  measurements,
  serviceEvents = [],
  evaluatedAt,
}: DiagnosticInput): RuleContext {
  const nowMs = Date.parse(evaluatedAt);

  function getLastEventMs(...kinds: ServiceEventKind[]): number {
    const timesMs = serviceEvents
      .filter(({ kind, deleted }) => !deleted && kinds.includes(kind))
      .map(({ occurredAt }) => Date.parse(occurredAt));
    return Math.max(...timesMs.filter((timeMs) => timeMs <= nowMs));
  }

  const resetMs = getLastEventMs('deepening', 'baseline_reset');

  function findReadings(isMatch: (reading: Reading) => boolean) {
    const readings = measurements
      .filter((reading) => !reading.deleted && isMatch(reading))
      .map((reading) => ({ ...reading, timeMs: Date.parse(reading.takenAt) }));
    return sortByTime(readings.filter(({ timeMs }) => timeMs >= resetMs && timeMs <= nowMs));
  }

  const timelines = createTimelines(measurements, { startMs: resetMs, endMs: nowMs });
  const { totalDepthM, pumpIntakeM, pumpRatedFlowM3h } = well;
  return {
    // A reset also ends the use of the passport's levels and flow.
    well: resetMs === -Infinity ? well : { totalDepthM, pumpIntakeM, pumpRatedFlowM3h },
    evaluatedAt,
    nowMs,
    timelines,
    dailyLevels: listDailyLevels(timelines.static_level),
    getLastEventMs,
    findReadings,
  };
}

/** Requires at least one daily level. */
export function getBaselineLevelM({ well, dailyLevels }: RuleContext): number {
  return (
    well.passportStaticLevelM ??
    median(dailyLevels.slice(0, BASELINE_COUNT).map(({ levelM }) => levelM))
  );
}
