import { computeCasingAreaM2 } from '../pumping-test/index.ts';
import {
  listPumpingReadings,
  listRecoveryReadings,
  type TestProgress,
  type TimedLevel,
} from './test-progress.ts';

/** Covers the scatter of the readings and small changes of the flow. */
const TOLERANCE_M = 0.15;
/** A level by sound can differ by this share from a static level by tape. */
const STATIC_LEVEL_TOLERANCE_RATIO = 0.02;
/** flowM3h may still be an estimate. */
const FLOW_SAFETY_FACTOR = 2;

type Phase = {
  startS: number;
  startLevelM: number;
  /** The time of the observation from which startLevelM is derived. */
  observedS: number;
  /** 1 while the level falls, and -1 while it rises. */
  direction: 1 | -1;
  readings: TimedLevel[];
};

/** Returns undefined for a recovery whose initial level is unknown. */
function getCurrentPhase(test: TestProgress): Phase | undefined {
  const { staticLevelM, pumpingDurationS } = test;
  const readings = listPumpingReadings(test);
  if (pumpingDurationS === undefined) {
    return { startS: 0, startLevelM: staticLevelM, observedS: 0, direction: 1, readings };
  }
  const finalReading = readings.at(-1);
  if (!finalReading) return undefined;
  // The level may have kept falling between the final reading and the stop.
  const meanFallMPerS = (finalReading.levelM - staticLevelM) / finalReading.elapsedS;
  return {
    startS: pumpingDurationS,
    startLevelM: staticLevelM + meanFallMPerS * pumpingDurationS,
    observedS: finalReading.elapsedS,
    direction: -1,
    readings: listRecoveryReadings(test),
  };
}

/** The level cannot move faster than the pump empties the casing. */
function canFollowStart(test: TestProgress, phase: Phase, level: TimedLevel): boolean {
  const casingAreaM2 = computeCasingAreaM2(test.casingDiameterMm);
  const maxRateMPerS = (FLOW_SAFETY_FACTOR * test.flowM3h) / 3600 / casingAreaM2;
  const maxChangeM = maxRateMPerS * (level.elapsedS - phase.observedS) + TOLERANCE_M;
  const changeM = phase.direction * (level.levelM - phase.startLevelM);
  return changeM >= -TOLERANCE_M && changeM <= maxChangeM;
}

/** Within a phase, the level moves in one direction at a decreasing rate. */
function canFollowReading(phase: Phase, reference: TimedLevel, level: TimedLevel): boolean {
  const referenceChangeM = phase.direction * (reference.levelM - phase.startLevelM);
  const timeRatio = (level.elapsedS - phase.startS) / (reference.elapsedS - phase.startS);
  const maxChangeM = (Math.max(0, referenceChangeM) + TOLERANCE_M) * timeRatio;
  const changeM = phase.direction * (level.levelM - phase.startLevelM);
  return changeM >= referenceChangeM - TOLERANCE_M && changeM <= maxChangeM;
}

/** Either of the last two levels may support level, so one outlier cannot reject all later readings. */
export function isPlausibleLevel(
  test: TestProgress,
  level: TimedLevel,
  totalDepthM: number,
): boolean {
  const minLevelM = test.staticLevelM * (1 - STATIC_LEVEL_TOLERANCE_RATIO) - TOLERANCE_M;
  if (level.levelM < minLevelM || level.levelM > totalDepthM) return false;
  const phase = getCurrentPhase(test);
  if (!phase) return true;
  if (phase.readings.length < 2 && canFollowStart(test, phase, level)) return true;
  return phase.readings.slice(-2).some((reference) => canFollowReading(phase, reference, level));
}
