import { computeElapsedS, isPlausibleLevel } from '@well/domain/pumping-schedule';
import {
  isInRange,
  LIMITS,
  type PumpingTest,
  type TestReading,
  type Well,
} from '@well/domain/records';
import { round } from 'es-toolkit';
import { catchError, first, last, map, of, repeat, takeWhile, type Observable } from 'rxjs';
import type { Services } from '../../platform/services.ts';
import type { MeterProblem } from '../level-meter/failure-text.ts';
import { observeLevelRecordings, type RecorderEvent } from '../level-meter/level-recorder.ts';
import { DEFAULT_AIR_TEMP_C } from '../level-meter/meter-form.ts';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;

export type ReadingProblem = MeterProblem | 'implausible';

/** An implausible level has both fields: its reading is stored as excluded, for the user to judge. */
export type AcousticResult = { reading?: TestReading; problem?: ReadingProblem };

function evaluateAttempt(event: RecorderEvent, test: PumpingTest, well: Well): AcousticResult {
  if (event.type !== 'complete') return { problem: 'interrupted' };
  const { estimate, midpointTime } = event.recording;
  if (estimate.status === 'failed') return { problem: estimate.reason };
  if (estimate.confidence === 'low') return { problem: 'low_confidence' };
  if (!isInRange(estimate.levelM, LIMITS.levelM)) return { problem: 'no_water_echo' };

  const level = {
    elapsedS: round(computeElapsedS(test, midpointTime), 1),
    levelM: round(estimate.levelM, 3),
  };
  const isExcluded = !isPlausibleLevel(test, level, well.totalDepthM);
  return {
    reading: { ...level, method: 'acoustic', isExcluded },
    problem: isExcluded ? 'implausible' : undefined,
  };
}

/** Emits the first result without a problem or, after MAX_ATTEMPT_COUNT attempts, the last result. */
export function observeAcousticResult(
  services: Services,
  test: PumpingTest,
  well: Well,
): Observable<AcousticResult> {
  const acoustics = {
    airTempC: test.airTempC ?? DEFAULT_AIR_TEMP_C,
    casingDiameterMm: test.casingDiameterMm,
    totalDepthM: well.totalDepthM,
    soundSpeedFactor: well.soundSpeedFactor,
  };
  return observeLevelRecordings(services, acoustics).pipe(
    first(({ type }) => type !== 'progress'),
    map((event) => evaluateAttempt(event, test, well)),
    catchError((error: unknown) => {
      services.logError(error);
      return of<AcousticResult>({ problem: 'error' });
    }),
    repeat({ count: MAX_ATTEMPT_COUNT, delay: RETRY_DELAY_MS }),
    takeWhile(({ problem }) => problem !== undefined, true),
    last(),
  );
}
