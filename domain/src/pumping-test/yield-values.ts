import { round } from 'es-toolkit';
import type { Confidence, Measurement, PumpingTest } from '../records/index.ts';
import { MIN_PUMPING_DURATION_S } from './inflow.ts';
import { analyzeStoredTest, listPhaseReadings } from './stored-test.ts';

type YieldValues = Pick<Measurement, 'flowM3h' | 'valueM' | 'pumpRunMin' | 'confidence'>;

/** The diagnoses ignore low confidence, so an aborted test cannot become their baseline. */
function getYieldConfidence(test: PumpingTest): Confidence {
  const { finalReading, hasFlowMismatch } = analyzeStoredTest(test);
  if (hasFlowMismatch || (finalReading?.elapsedS ?? 0) < MIN_PUMPING_DURATION_S) return 'low';
  return test.isFlowEstimated ? 'medium' : 'high';
}

/** Returns the values of the yield measurement that test adds to the log. */
export function computeYieldValues(test: PumpingTest): YieldValues {
  const finalReading = listPhaseReadings(test)
    .filter(({ phase, isExcluded }) => phase === 'pumping' && !isExcluded)
    .at(-1);
  // The run time belongs to the dynamic level, which a gap can separate from the stop.
  const runTimeS = finalReading?.elapsedS ?? test.pumpingDurationS ?? 0;
  return {
    flowM3h: test.flowM3h,
    valueM: finalReading?.levelM,
    pumpRunMin: round(runTimeS / 60, 1),
    confidence: getYieldConfidence(test),
  };
}
