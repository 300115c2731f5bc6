import { daysInYear, millisecondsInDay } from 'date-fns/constants';
import { median } from 'simple-statistics';
import { createRuleContext } from '../diagnostics/context.ts';
import { evaluateRules, hasOldInputs, type DiagnosticInput } from '../diagnostics/index.ts';
import { computeTrendMPerYear } from './trend.ts';

const LEVEL_PERIOD_DAYS = daysInYear;
const TREND_PERIOD_DAYS = 5 * daysInYear;

/** The unrounded values that one well contributes to its cell. They are never published. */
export type WellValues = {
  depthM: number;
  /** Absent, like the trend, without a qualifying static level in the last year. */
  staticM?: number;
  trendMPerYear?: number;
  hasWarning: boolean;
};

export function computeWellValues(input: DiagnosticInput): WellValues {
  const depthM = input.well.totalDepthM;
  const context = createRuleContext(input);
  const hasWarning = evaluateRules(context).some(
    (diagnosis) => diagnosis.state === 'warning' && !hasOldInputs(diagnosis),
  );

  const { dailyLevels, nowMs } = context;
  const listLevels = (periodDays: number) =>
    dailyLevels.filter(({ dayIndex }) => nowMs / millisecondsInDay - dayIndex <= periodDays);
  const recentLevels = listLevels(LEVEL_PERIOD_DAYS);
  if (recentLevels.length === 0) return { depthM, hasWarning };
  return {
    depthM,
    hasWarning,
    staticM: median(recentLevels.map(({ levelM }) => levelM)),
    trendMPerYear: computeTrendMPerYear(listLevels(TREND_PERIOD_DAYS)),
  };
}
