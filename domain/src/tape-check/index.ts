import { isInRange, LIMITS } from '../records/index.ts';
import { removeFloatError } from '../units/index.ts';

/** The height of the phone and the reading of a tape explain this much; sound speed need not. */
const AGREEMENT_TOLERANCE_M = 0.05;

type TapeCheckInput = {
  acousticLevelM: number;
  tapeLevelM: number;
  /** The factor that acousticLevelM already includes. */
  soundSpeedFactor?: number;
};

/** differenceM is positive when the tape reads deeper. */
export type TapeCheck = { differenceM: number } & (
  { outcome: 'agrees' | 'wrong_echo' } | { outcome: 'correctable'; soundSpeedFactor: number }
);

export function evaluateTapeCheck({
  acousticLevelM,
  tapeLevelM,
  soundSpeedFactor = 1,
}: TapeCheckInput): TapeCheck {
  const differenceM = removeFloatError(tapeLevelM - acousticLevelM);
  if (Math.abs(differenceM) <= AGREEMENT_TOLERANCE_M) return { outcome: 'agrees', differenceM };

  // The limits of ±5 % correspond to an air temperature that is wrong by about 28 °C.
  const newFactor = removeFloatError((soundSpeedFactor * tapeLevelM) / acousticLevelM);
  return isInRange(newFactor, LIMITS.soundSpeedFactor)
    ? { outcome: 'correctable', differenceM, soundSpeedFactor: newFactor }
    : { outcome: 'wrong_echo', differenceM };
}
