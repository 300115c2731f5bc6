import { getNextReadingS } from '@well/domain/pumping-schedule';
import type { PumpingTest } from '@well/domain/records';
import type { ReadingProblem } from './acoustic-reading.ts';

/** No event reports the end of a call, so the microphone is polled. */
const MICROPHONE_POLL_INTERVAL_S = 30;
const MAX_INTERVAL_NEAR_INTAKE_S = 120;

export type ReadingFailure = { problem: ReadingProblem; elapsedS: number };

/** Returns the scheduled time, or an earlier one after a microphone failure or near the intake. */
export function getDueS(
  test: PumpingTest,
  failure: ReadingFailure | undefined,
  hasIntakeWarning: boolean,
): number {
  const timesS = [getNextReadingS(test, failure?.elapsedS)];
  if (failure?.problem === 'interrupted' || failure?.problem === 'error') {
    timesS.push(failure.elapsedS + MICROPHONE_POLL_INTERVAL_S);
  }
  if (hasIntakeWarning) {
    const lastAttemptS = failure?.elapsedS ?? test.readings.at(-1)?.elapsedS ?? 0;
    timesS.push(lastAttemptS + MAX_INTERVAL_NEAR_INTAKE_S);
  }
  return Math.min(...timesS);
}
