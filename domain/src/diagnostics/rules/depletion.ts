import { pairs } from 'd3-array';
import { median } from 'simple-statistics';
import { roundForComparison } from '../../units/index.ts';
import {
  BASELINE_COUNT,
  getBaselineLevelM,
  type DailyLevel,
  type RuleContext,
} from '../context.ts';
import { classifyExcess, compareBySeverity } from '../severity.ts';
import type { RuleResult, Severity } from '../types.ts';
import { listRecentAnomalies, type Anomaly } from './seasonal-anomalies.ts';

const WATCH_DECLINE_M = 0.5;
const WARNING_DECLINE_M = 1;
const THRESHOLDS = { watchDeclineM: WATCH_DECLINE_M, warningDeclineM: WARNING_DECLINE_M };

export type LevelDecline = typeof THRESHOLDS & {
  levelM: number;
  /** For the reference `season`, the usual level at the latest reading's time of year. */
  referenceLevelM: number;
  reference: 'passport' | 'first_readings' | 'season';
  /** For the reason `long_term`, a median of recent readings; otherwise of the latest one. */
  declineM: number;
  /** The latest level, if its season has no reference. levelM is then an earlier level. */
  unratedLevelM?: number;
};

export type DepletionResult = RuleResult<
  'short_term' | 'long_term' | 'sudden_drop' | 'unconfirmed' | 'dry' | 'too_few_dates',
  { decline?: LevelDecline }
>;

function classifyDecline(declineM: number): Severity {
  return classifyExcess(declineM, WATCH_DECLINE_M, WARNING_DECLINE_M);
}

function isDeepening(valuesM: number[]): boolean {
  return pairs(valuesM).every(([earlierM, laterM]) => roundForComparison(laterM - earlierM) > 0);
}

/** In a log that declines from its start, the median already contains part of the decline. */
function getShortTermBaselineM(context: RuleContext): number {
  const firstLevelsM = context.dailyLevels.slice(0, 4).map(({ levelM }) => levelM);
  const [firstM = 0, secondM = 0] = firstLevelsM;
  const isDecliningFromStart =
    firstLevelsM.length === 4 &&
    isDeepening(firstLevelsM) &&
    classifyDecline(secondM - firstM) === 'ok';
  const hasPassportLevel = context.well.passportStaticLevelM !== undefined;
  return isDecliningFromStart && !hasPassportLevel ? firstM : getBaselineLevelM(context);
}

function getLastThreeLevelsM({ dailyLevels }: RuleContext): number[] {
  return dailyLevels.slice(-3).map(({ levelM }) => levelM);
}

function evaluateShortHistory(
  context: RuleContext,
  { takenAt, levelM }: DailyLevel,
): DepletionResult {
  const referenceLevelM = getShortTermBaselineM(context);
  const reference = context.well.passportStaticLevelM === undefined ? 'first_readings' : 'passport';
  const declineM = levelM - referenceLevelM;
  const decline: LevelDecline = { ...THRESHOLDS, levelM, referenceLevelM, reference, declineM };
  const inputs = { takenAt, decline };

  const state = classifyDecline(declineM);
  const lastLevelsM = getLastThreeLevelsM(context);
  const isConfirmed =
    isDeepening(lastLevelsM) ||
    lastLevelsM.slice(-2).every((valueM) => classifyDecline(valueM - referenceLevelM) !== 'ok');
  if (state === 'ok' || isConfirmed) return { state, reason: 'short_term', inputs };
  return {
    state: 'insufficient_data',
    reason: 'unconfirmed',
    missingInputs: ['static_level'],
    inputs,
  };
}

/** Rates only the latest anomalies, so that the median cannot average a sudden drop away. */
function classifySuddenDrop(anomaliesM: number[], lastLevelsM: number[]): Severity {
  const [isPreviousLarge, isLatestLarge] = anomaliesM
    .slice(-2)
    .map((anomalyM) => classifyDecline(anomalyM) === 'warning');
  if (!isLatestLarge) return 'ok';
  if (isDeepening(lastLevelsM) && isDeepening(anomaliesM.slice(-3))) return 'warning';
  return isPreviousLarge ? 'watch' : 'ok';
}

function evaluateSeasonalHistory(
  context: RuleContext,
  { takenAt, levelM, anomalyM, referenceLevelM }: Anomaly,
  anomalies: Anomaly[],
): DepletionResult {
  const anomaliesM = anomalies.map((anomaly) => anomaly.anomalyM);
  const medianM = median(anomaliesM);
  const longTerm = {
    reason: 'long_term',
    state: classifyDecline(medianM),
    declineM: medianM,
  } as const;
  const dropState = classifySuddenDrop(anomaliesM, getLastThreeLevelsM(context));
  const suddenDrop = { reason: 'sudden_drop', state: dropState, declineM: anomalyM } as const;
  const { state, reason, declineM } =
    compareBySeverity(suddenDrop, longTerm) < 0 ? suddenDrop : longTerm;

  const reference = context.well.passportStaticLevelM === undefined ? 'season' : 'passport';
  const latestLevel = context.dailyLevels.at(-1);
  const unratedLevelM = latestLevel?.takenAt === takenAt ? undefined : latestLevel?.levelM;
  const decline: LevelDecline = {
    ...THRESHOLDS,
    levelM,
    referenceLevelM,
    reference,
    declineM,
    unratedLevelM,
  };
  return { state, reason, inputs: { takenAt, decline } };
}

export function evaluateDepletion(context: RuleContext): DepletionResult {
  const statusReading = context
    .findReadings(({ kind, levelStatus }) => kind === 'static_level' && levelStatus !== undefined)
    .at(-1);
  const lastLevelMs = context.timelines.static_level.at(-1)?.timeMs ?? -Infinity;
  if (statusReading?.levelStatus === 'dry' && statusReading.timeMs >= lastLevelMs) {
    return { state: 'warning', reason: 'dry', inputs: { takenAt: statusReading.takenAt } };
  }

  const latestLevel = context.dailyLevels.at(-1);
  if (!latestLevel || context.dailyLevels.length < BASELINE_COUNT) {
    return { state: 'insufficient_data', reason: 'too_few_dates', missingInputs: ['static_level'] };
  }
  const anomalies = listRecentAnomalies(context);
  const latestAnomaly = anomalies.at(-1);
  return latestAnomaly
    ? evaluateSeasonalHistory(context, latestAnomaly, anomalies)
    : evaluateShortHistory(context, latestLevel);
}
