import { getNextReadingS } from './schedule.ts';
import { getLatestLevel, type TestProgress } from './test-progress.ts';

/** With less water above its intake, a pump can draw air. */
const MIN_SUBMERGENCE_M = 1;
/** The time that the user needs to take a final reading and stop the pump. */
const REACTION_TIME_S = 300;
/** The rate of fall is averaged from this share of the elapsed time, which suppresses scatter. */
const RATE_PERIOD_START_RATIO = 0.8;

export type IntakeWarning =
  | { type: 'near' }
  /** The latest reading is near the intake, but is excluded. */
  | { type: 'unconfirmed' }
  /** arrivalS is the elapsed time at which the level reaches the intake at its current rate. */
  | { type: 'approaching'; arrivalS: number };

/** Warns as soon as waiting for the next reading could leave too little time to react. */
export function findIntakeWarning(test: TestProgress, intakeM: number): IntakeWarning | undefined {
  if (test.pumpingDurationS !== undefined) return undefined;
  const latest = getLatestLevel(test);
  const submergenceM = intakeM - latest.levelM;
  if (submergenceM <= MIN_SUBMERGENCE_M) return { type: 'near' };

  // A real sudden fall, as when a fracture is dewatered, is also excluded as implausible.
  const lastReading = test.readings.at(-1);
  if (lastReading?.method === 'acoustic' && intakeM - lastReading.levelM <= MIN_SUBMERGENCE_M) {
    return { type: 'unconfirmed' };
  }

  const earlier = getLatestLevel(test, RATE_PERIOD_START_RATIO * latest.elapsedS);
  if (latest.levelM <= earlier.levelM) return undefined;
  const fallMPerS = (latest.levelM - earlier.levelM) / (latest.elapsedS - earlier.elapsedS);
  // The initial rate decays quickly, so extrapolating it further would warn in most wells.
  const leadTimeS = Math.min(REACTION_TIME_S, 2 * latest.elapsedS);
  const forecastS = getNextReadingS(test) - latest.elapsedS + leadTimeS;
  if (submergenceM - fallMPerS * forecastS > MIN_SUBMERGENCE_M) return undefined;
  return { type: 'approaching', arrivalS: latest.elapsedS + submergenceM / fallMPerS };
}
