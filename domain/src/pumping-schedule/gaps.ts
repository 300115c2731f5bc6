import { pairs } from 'd3-array';
import { getNextScheduledS } from './schedule.ts';
import type { TestProgress } from './test-progress.ts';

/** A reading with a longer delay counts as missed. */
const MAX_DELAY_S = 120;

export type Gap = { startS: number; endS: number };

function hasMissedReading(test: TestProgress, { startS, endS }: Gap): boolean {
  const dueS = getNextScheduledS(test, startS);
  return endS > Math.min(dueS + MAX_DELAY_S, getNextScheduledS(test, dueS));
}

/** Returns the latest interval without readings, up to elapsedS, in which one was missed. */
export function findLatestGap(test: TestProgress, elapsedS: number): Gap | undefined {
  const timesS = [0, ...test.readings.map((reading) => reading.elapsedS), elapsedS];
  return pairs(timesS, (startS, endS) => ({ startS, endS }))
    .filter((interval) => hasMissedReading(test, interval))
    .at(-1);
}
