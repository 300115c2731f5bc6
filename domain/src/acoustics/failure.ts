import type { Trace } from './alignment.ts';
import { computeNearEchoAmplitude } from './echo-detection.ts';
import { computeMaximum } from './envelope.ts';
import { MIN_LEVEL_M, MIN_VALID_CHIRP_COUNT } from './plan.ts';
import type { FailureReason } from './types.ts';

/** Sound that is this strong after the direct pulse comes from a reflector, not from side lobes. */
const MIN_NEAR_ECHO_AMPLITUDE = 0.03;
/** Noise less than 55 dB below the direct sound can hide the water of an ordinary well. */
const MAX_QUIET_NOISE_FLOOR = 0.0018;

function hasDominantNearEcho(trace: Trace): boolean {
  const deeperAmplitude = computeMaximum(trace.full.subarray(MIN_LEVEL_M / trace.depthStepM + 1));
  return computeNearEchoAmplitude(trace) >= Math.max(MIN_NEAR_ECHO_AMPLITUDE, deeperAmplitude);
}

/** Explains why the stacked trace gave no level. chirpLevelsM holds what single chirps found. */
export function diagnoseFailure(
  stackedTrace: Trace,
  chirpLevelsM: (number | null)[],
): FailureReason {
  if (hasDominantNearEcho(stackedTrace)) return 'water_too_close';
  if (stackedTrace.noiseFloor > MAX_QUIET_NOISE_FLOOR) return 'too_noisy';
  const validChirpCount = chirpLevelsM.filter((levelM) => levelM !== null).length;
  if (validChirpCount >= MIN_VALID_CHIRP_COUNT) return 'level_unsteady';
  return validChirpCount > 0 ? 'too_few_echoes' : 'no_water_echo';
}
