import type { Trace } from './alignment.ts';
import { computeNearEchoAmplitude, getNoiseThreshold } from './echo-detection.ts';
import { computeMaximum } from './envelope.ts';
import { MIN_LEVEL_M, MIN_VALID_CHIRP_COUNT } from './plan.ts';
import type { FailureReason } from './types.ts';

/** Sound that is this strong after the direct pulse comes from a reflector, not from side lobes. */
const MIN_NEAR_ECHO_AMPLITUDE = 0.03;
/** Noise less than 50 dB below the direct sound can hide the water of an ordinary well. */
const MAX_QUIET_NOISE_FLOOR = 0.003;
/** -54 dBFS is quiet speech on a phone. Below it the fault is the volume rather than the noise. */
const MIN_AUDIBLE_RMS = 0.002;

function hasDominantNearEcho(trace: Trace): boolean {
  const deeperAmplitude = computeMaximum(trace.full.subarray(MIN_LEVEL_M / trace.depthStepM + 1));
  const minAmplitude = Math.max(MIN_NEAR_ECHO_AMPLITUDE, getNoiseThreshold(trace), deeperAmplitude);
  return computeNearEchoAmplitude(trace) >= minAmplitude;
}

/** Explains why there is no level. stackedTrace is null when no chirp's direct sound was found. */
export function diagnoseFailure(
  stackedTrace: Trace | null,
  singleChirpLevelsM: (number | null)[],
  inputRms: number,
): FailureReason {
  if (stackedTrace && hasDominantNearEcho(stackedTrace)) return 'water_too_close';
  if (!stackedTrace || stackedTrace.noiseFloor > MAX_QUIET_NOISE_FLOOR) {
    return inputRms < MIN_AUDIBLE_RMS ? 'no_sound' : 'too_noisy';
  }
  const validChirpCount = singleChirpLevelsM.filter((levelM) => levelM !== null).length;
  if (validChirpCount >= MIN_VALID_CHIRP_COUNT) return 'level_unsteady';
  return validChirpCount > 0 ? 'too_few_echoes' : 'no_water_echo';
}
