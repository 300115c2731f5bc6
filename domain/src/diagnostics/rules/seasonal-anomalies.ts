import { range } from 'd3-array';
import { daysInYear } from 'date-fns/constants';
import { median } from 'simple-statistics';
import { dayBisector, type DailyLevel, type RuleContext } from '../context.ts';

/** Later years are no reference, or a slow decline would become the new normal. */
const REFERENCE_PERIOD_DAYS = 3 * daysInYear;
const SEASON_HALF_WIDTH_DAYS = 45;
const MIN_LOG_DURATION_DAYS = 320;
const RECENT_PERIOD_DAYS = 365;
const EXTENDED_PERIOD_DAYS = 730;
const MIN_ANOMALY_COUNT = 3;
const MIN_DATE_COUNT = 6;

/** anomalyM is positive when the level is deeper than its reference. */
export type Anomaly = DailyLevel & { anomalyM: number; referenceLevelM: number };

/** Returns the median of the early levels near each earlier anniversary of the level. */
function findReferenceLevelM(level: DailyLevel, earlyLevels: DailyLevel[]): number | undefined {
  const ageDays = level.dayIndex - (earlyLevels[0]?.dayIndex ?? level.dayIndex);
  const references = range(1, ageDays / daysInYear + 1).flatMap((yearCount) => {
    const anniversaryIndex = level.dayIndex - Math.round(yearCount * daysInYear);
    return earlyLevels.slice(
      dayBisector.left(earlyLevels, anniversaryIndex - SEASON_HALF_WIDTH_DAYS),
      dayBisector.right(earlyLevels, anniversaryIndex + SEASON_HALF_WIDTH_DAYS),
    );
  });
  return references.length > 0 ? median(references.map(({ levelM }) => levelM)) : undefined;
}

/** Returns the anomalies that decide the decline, oldest first, or none for a short history. */
export function listRecentAnomalies({ well, dailyLevels }: RuleContext): Anomaly[] {
  const firstDayIndex = dailyLevels[0]?.dayIndex ?? 0;
  const lastDayIndex = dailyLevels.at(-1)?.dayIndex ?? 0;
  if (dailyLevels.length < MIN_DATE_COUNT || lastDayIndex - firstDayIndex < MIN_LOG_DURATION_DAYS) {
    return [];
  }

  const earlyLevels = dailyLevels.filter(
    ({ dayIndex }) => dayIndex - firstDayIndex <= REFERENCE_PERIOD_DAYS,
  );
  const anomalies = dailyLevels
    .filter(({ dayIndex }) => lastDayIndex - dayIndex <= EXTENDED_PERIOD_DAYS)
    .flatMap((level) => {
      const referenceLevelM = well.passportStaticLevelM ?? findReferenceLevelM(level, earlyLevels);
      if (referenceLevelM === undefined) return [];
      return { ...level, referenceLevelM, anomalyM: level.levelM - referenceLevelM };
    });
  if (anomalies.length < MIN_ANOMALY_COUNT) return [];

  const recentCount = anomalies.filter(
    ({ dayIndex }) => lastDayIndex - dayIndex <= RECENT_PERIOD_DAYS,
  ).length;
  return anomalies.slice(-Math.max(recentCount, MIN_ANOMALY_COUNT));
}
