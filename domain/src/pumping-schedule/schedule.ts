import { getRecoveryStatus } from './recovery-progress.ts';
import { getLatestLevel, type TestProgress } from './test-progress.ts';

/** From the start of a phase, about evenly spaced in log time. */
const SCHEDULE_S = [
  0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50, 60, 75, 90, 105, 120, 150, 180,
  210, 240,
].map((minutes) => minutes * 60);
const LATE_INTERVAL_S = 3600;
/** The time from the first reading of a complete recovery to the one that confirms it. */
const CONFIRMATION_DELAY_S = 60;

function getNextPhaseTimeS(afterS: number): number {
  const lateTimeS = (Math.floor(afterS / LATE_INTERVAL_S) + 1) * LATE_INTERVAL_S;
  return SCHEDULE_S.find((timeS) => timeS > afterS) ?? lateTimeS;
}

/** Returns the first scheduled time later than afterS. The schedule restarts when the pump stops. */
export function getNextScheduledS(test: TestProgress, afterS: number): number {
  // Whole seconds keep the sums exact, so the result always exceeds afterS.
  const stopS = Math.ceil(test.pumpingDurationS ?? Infinity);
  const plannedEndS = test.plannedDurationS > afterS ? test.plannedDurationS : Infinity;
  const pumpingTimeS = Math.min(getNextPhaseTimeS(afterS), plannedEndS);
  return pumpingTimeS <= stopS ? pumpingTimeS : stopS + getNextPhaseTimeS(afterS - stopS);
}

/** Returns when the next reading is due, which may be in the past. failedS is the time of a failed one. */
export function getNextReadingS(test: TestProgress, failedS = 0): number {
  const afterS = Math.max(test.readings.at(-1)?.elapsedS ?? 0, test.pumpingDurationS ?? 0, failedS);
  const scheduledS = getNextScheduledS(test, afterS);
  const confirmationS = getLatestLevel(test).elapsedS + CONFIRMATION_DELAY_S;
  const needsConfirmation = getRecoveryStatus(test) === 'unconfirmed' && confirmationS > afterS;
  return needsConfirmation ? Math.min(scheduledS, confirmationS) : scheduledS;
}
