import { roundForComparison } from '../units/index.ts';
import type { DrawdownReading, PumpingTestAnalysis } from './types.ts';

export const COMPLETE_RECOVERY_RATIO = 0.9;
/** A reading before this share of the pumping time does not give the drawdown at the stop. */
const MIN_FINAL_READING_TIME_RATIO = 0.7;
/** Two readings whose times since the stop differ by a greater factor enclose a gap. */
const MAX_INTERPOLATION_TIME_RATIO = 2;

type Recovery = Pick<
  PumpingTestAnalysis,
  'recoveryTimeS' | 'isRecoveryTimeUpperBound' | 'recoveredRatio'
>;

const UNKNOWN_RECOVERY: Recovery = {
  recoveryTimeS: null,
  isRecoveryTimeUpperBound: false,
  recoveredRatio: null,
};

/** finalReading is the last pumping reading, or null when it has no measurable drawdown. */
export function analyzeRecovery(
  finalReading: DrawdownReading | null,
  recoveryReadings: readonly DrawdownReading[],
  pumpingDurationS: number,
): Recovery {
  const [firstReading] = recoveryReadings;
  const lastReading = recoveryReadings.at(-1);
  if (!finalReading || !firstReading || !lastReading) return UNKNOWN_RECOVERY;
  if (finalReading.elapsedS < MIN_FINAL_READING_TIME_RATIO * pumpingDurationS)
    return UNKNOWN_RECOVERY;

  // The level may have kept falling between finalReading and the stop.
  const drawdownM = Math.max(finalReading.drawdownM, firstReading.drawdownM);
  const recoveredRatio = 1 - lastReading.drawdownM / drawdownM;
  const targetM = (1 - COMPLETE_RECOVERY_RATIO) * drawdownM;
  // The last crossing of targetM counts, so that one outlier does not end the recovery.
  const before = recoveryReadings
    .filter((reading) => roundForComparison(reading.drawdownM - targetM) > 0)
    .at(-1) ?? { elapsedS: pumpingDurationS, drawdownM };
  const after = recoveryReadings.find(({ elapsedS }) => elapsedS > before.elapsedS);
  if (!after) return { ...UNKNOWN_RECOVERY, recoveredRatio };

  const beforeS = before.elapsedS - pumpingDurationS;
  const afterS = after.elapsedS - pumpingDurationS;
  if (afterS > MAX_INTERPOLATION_TIME_RATIO * beforeS) {
    return { recoveryTimeS: afterS, isRecoveryTimeUpperBound: true, recoveredRatio };
  }
  const fraction = (before.drawdownM - targetM) / (before.drawdownM - after.drawdownM);
  const recoveryTimeS = beforeS + fraction * (afterS - beforeS);
  return { recoveryTimeS, isRecoveryTimeUpperBound: false, recoveredRatio };
}
