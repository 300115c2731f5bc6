import { takeWhile } from 'es-toolkit';
import type { DrawdownReading, PumpingTestAnalysis } from './types.ts';

/** In a shorter test the pipes are still filling, and the flow has not settled. */
export const MIN_PUMPING_DURATION_S = 300;
/** The rate of fall is averaged from this share of the pumping time to its end. */
const LATE_PERIOD_START_RATIO = 0.75;
/** With a greater share from the casing, a 5 % error in the flow is over 20 % of the inflow. */
const MAX_CASING_SHARE = 0.8;
/** An average that starts before this share of the pumping time overstates the final fall. */
const MIN_PERIOD_START_RATIO = 0.4;
/** Bounds the error of such an average. */
const MAX_CASING_SHARE_AFTER_GAP = 0.1;
/** The inflow is near its final rate while this share of the drawdown remains. */
const MIN_REMAINING_DRAWDOWN_RATIO = 0.8;
/** A smaller rise is within the error of the readings. */
const MIN_RISE_M = 0.1;
/** The inflow is continuous at the stop, so a greater drop shows that flowM3h is too high. */
const MAX_INFLOW_TO_REFILL_RATIO = 2;

type InflowInput = {
  flowM3h: number;
  casingAreaM2: number;
  pumpingDurationS: number;
  /** Of both phases, in order of elapsedS. */
  readings: readonly DrawdownReading[];
};

/** Returns the flow minus what the falling level supplied, or null when that is too uncertain. */
function computeNetFlowM3h(
  end: DrawdownReading,
  { flowM3h, casingAreaM2, readings }: InflowInput,
): number | null {
  const start = readings
    .filter(({ elapsedS }) => elapsedS <= LATE_PERIOD_START_RATIO * end.elapsedS)
    .at(-1) ?? { elapsedS: 0, drawdownM: 0 };
  const fallMPerS = Math.max(0, end.drawdownM - start.drawdownM) / (end.elapsedS - start.elapsedS);
  const casingFlowM3h = casingAreaM2 * fallMPerS * 3600;
  const hasGap = start.elapsedS < MIN_PERIOD_START_RATIO * end.elapsedS;
  const maxCasingShare = hasGap ? MAX_CASING_SHARE_AFTER_GAP : MAX_CASING_SHARE;
  return casingFlowM3h <= maxCasingShare * flowM3h ? flowM3h - casingFlowM3h : null;
}

/** Returns the rate at which the casing fills after the stop, if two readings resolve it. */
function computeRefillRateM3h(
  finalReading: DrawdownReading,
  { casingAreaM2, pumpingDurationS, readings }: InflowInput,
): number | null {
  const earlyReadings = takeWhile(
    readings.filter(({ elapsedS }) => elapsedS >= pumpingDurationS),
    ({ drawdownM }) => drawdownM >= MIN_REMAINING_DRAWDOWN_RATIO * finalReading.drawdownM,
  );
  const [start] = earlyReadings;
  const end = earlyReadings.at(-1);
  if (!start || !end || start.elapsedS === end.elapsedS) return null;
  // After a gap before the stop, the rate would belong to a greater drawdown than finalReading's.
  if (MIN_REMAINING_DRAWDOWN_RATIO * start.drawdownM > finalReading.drawdownM) return null;
  const riseM = start.drawdownM - end.drawdownM;
  if (riseM < MIN_RISE_M) return null;
  return ((casingAreaM2 * riseM) / (end.elapsedS - start.elapsedS)) * 3600;
}

/** finalReading is the last pumping reading, or null when it has no measurable drawdown. */
export function analyzeInflow(
  finalReading: DrawdownReading | null,
  input: InflowInput,
): Pick<PumpingTestAnalysis, 'inflowM3h' | 'hasFlowMismatch'> {
  if (!finalReading || finalReading.elapsedS < MIN_PUMPING_DURATION_S) {
    return { inflowM3h: null, hasFlowMismatch: false };
  }
  const netFlowM3h = computeNetFlowM3h(finalReading, input);
  const refillRateM3h = computeRefillRateM3h(finalReading, input);
  if (netFlowM3h === null || refillRateM3h === null) {
    return { inflowM3h: netFlowM3h ?? refillRateM3h, hasFlowMismatch: false };
  }
  const hasFlowMismatch = netFlowM3h > MAX_INFLOW_TO_REFILL_RATIO * refillRateM3h;
  return { inflowM3h: hasFlowMismatch ? refillRateM3h : netFlowM3h, hasFlowMismatch };
}
