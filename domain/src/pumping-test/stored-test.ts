import type { PumpingTest, TestReading } from '../records/index.ts';
import { analyzePumpingTest } from './analyze-pumping-test.ts';
import type { PumpingTestAnalysis } from './types.ts';

export const TEST_PHASES = ['pumping', 'recovery'] as const;
export type TestPhase = (typeof TEST_PHASES)[number];

/** phaseElapsedS counts from the start of the pump or, during recovery, from its stop. */
export type PhaseReading = TestReading & {
  phase: TestPhase;
  phaseElapsedS: number;
  drawdownM: number;
};

/** Includes the excluded readings. */
export function listPhaseReadings(test: PumpingTest): PhaseReading[] {
  const { staticLevelM, pumpingDurationS = Infinity } = test;
  return test.readings.map((reading) => {
    const isRecovery = reading.elapsedS > pumpingDurationS;
    return {
      ...reading,
      phase: isRecovery ? 'recovery' : 'pumping',
      phaseElapsedS: isRecovery ? reading.elapsedS - pumpingDurationS : reading.elapsedS,
      drawdownM: reading.levelM - staticLevelM,
    };
  });
}

/** Omits the excluded readings. While the pump runs, the analysis ends at the latest reading. */
export function analyzeStoredTest(test: PumpingTest): PumpingTestAnalysis {
  return analyzePumpingTest({
    flowM3h: test.flowM3h,
    casingDiameterMm: test.casingDiameterMm,
    pumpingDurationS: test.pumpingDurationS ?? test.readings.at(-1)?.elapsedS ?? 0,
    readings: listPhaseReadings(test).filter(({ isExcluded }) => !isExcluded),
  });
}
