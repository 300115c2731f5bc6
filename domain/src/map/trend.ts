import { daysInYear } from 'date-fns/constants';
import { median } from 'simple-statistics';
import { dayBisector, type DailyLevel } from '../diagnostics/context.ts';

/** Within this offset, a sinusoidal season changes the level by at most 18 % of its range. */
const MAX_ANNIVERSARY_OFFSET_DAYS = 21;
const MIN_PAIR_COUNT = 3;

/**
 * Returns the median slope between levels that are whole years apart, positive when deepening.
 * A line through part of a year would report the season as a trend. levels must be oldest first.
 */
export function computeTrendMPerYear(levels: DailyLevel[]): number | undefined {
  const minDayIndex = (levels[0]?.dayIndex ?? 0) - MAX_ANNIVERSARY_OFFSET_DAYS;
  const slopes: number[] = [];
  for (const { dayIndex, levelM } of levels) {
    for (
      let anniversary = dayIndex - daysInYear;
      anniversary >= minDayIndex;
      anniversary -= daysInYear
    ) {
      const earlier = levels[dayBisector.center(levels, anniversary)];
      if (earlier && Math.abs(earlier.dayIndex - anniversary) <= MAX_ANNIVERSARY_OFFSET_DAYS) {
        slopes.push(((levelM - earlier.levelM) / (dayIndex - earlier.dayIndex)) * daysInYear);
      }
    }
  }
  return slopes.length >= MIN_PAIR_COUNT ? median(slopes) : undefined;
}
