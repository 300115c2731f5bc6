import { findRecoveryTimeS } from './recovery.ts';
import type { DrawdownReading } from './types.ts';

/** The rate of fall is averaged from this share of the pumping time to its end. */
const LATE_PERIOD_START_RATIO = 0.75;
/** With a greater share from the casing, a 5 % error in the flow is over 20 % of the inflow. */
const MAX_CASING_SHARE = 0.8;
/** The inflow is still near its final rate during this first part of the recovery. */
const EARLY_RECOVERY_RATIO = 0.1;

type InflowInput = {
  flowM3h: number;
  casingAreaM2: number;
  pumpingReadings: readonly DrawdownReading[];
  recoveryReadings: readonly DrawdownReading[];
  /** The drawdown when the pump stopped, if it is large enough to measure. */
  stop: DrawdownReading | null;
};

/** Returns the flow minus what the falling level supplied or, if that is most, the refill rate. */
export function computeInflowM3h({
  flowM3h,
  casingAreaM2,
  pumpingReadings,
  recoveryReadings,
  stop,
}: InflowInput): number | null {
  const end = pumpingReadings.at(-1);
  if (!end) return null;
  const earlyReadings = pumpingReadings.filter(
    ({ elapsedS }) => elapsedS <= LATE_PERIOD_START_RATIO * end.elapsedS,
  );
  const start = earlyReadings.at(-1) ?? { elapsedS: 0, drawdownM: 0 };
  const fallMPerS = Math.max(0, end.drawdownM - start.drawdownM) / (end.elapsedS - start.elapsedS);
  const casingFlowM3h = casingAreaM2 * fallMPerS * 3600;
  if (casingFlowM3h <= MAX_CASING_SHARE * flowM3h) return flowM3h - casingFlowM3h;

  if (!stop) return null;
  const refillTimeS = findRecoveryTimeS(stop, recoveryReadings, EARLY_RECOVERY_RATIO);
  const refillVolumeM3 = casingAreaM2 * EARLY_RECOVERY_RATIO * stop.drawdownM;
  return refillTimeS === null ? null : (refillVolumeM3 / refillTimeS) * 3600;
}
