import type { Trace } from './alignment.ts';
import {
  computeFloor,
  computeMaximum,
  findPeaks,
  interpolateAmplitude,
  type Peak,
} from './envelope.ts';
import { MIN_LEVEL_M } from './plan.ts';
import { PULSE_RADIUS } from './pulse-compression.ts';

/** Multiples of the floor that noise exceeds about once in 10^7 samples, for 1 to 5 stacked chirps. */
const NOISE_THRESHOLD_RATIOS = [7.5, 7.5, 4.7, 4.6, 3.7];
/** The floor is a lower quartile; the noise's root mean square is higher by about this factor. */
const MEAN_NOISE_TO_FLOOR_RATIO = 1.5;
/** Reverberation is the same in every chirp, so the median does not lower its random peaks. */
const MIN_ECHO_TO_REVERBERATION_RATIO = 9;
/** Reverberation is measured over this distance from a peak, which spans many pulse widths. */
const REVERBERATION_SPAN_M = 5;
/** Side lobes are 3 % of their pulse, and reach this share when the microphone clips. */
const MAX_SIDE_LOBE_RATIO = 0.2;

/** Amplitudes are relative to the direct sound. */
export type DetectedEcho = {
  depthM: number;
  amplitude: number;
  lowBandAmplitude: number;
};

export type Classification = {
  water: DetectedEcho | null;
  /** A second echo that could be the water. */
  alternative: DetectedEcho | null;
  /** True when the water echo could also be a change of diameter with no echo behind it. */
  isUncertain?: boolean;
  fittings: DetectedEcho[];
  repeats: DetectedEcho[];
};

export function getNoiseThreshold(trace: Trace): number {
  return NOISE_THRESHOLD_RATIOS[trace.chirpCount - 1]! * trace.noiseFloor;
}

/** Noise adds to an echo in power, not in amplitude. */
function subtractNoise(amplitude: number, noiseAmplitude: number): number {
  return Math.sqrt(Math.max(0, amplitude ** 2 - noiseAmplitude ** 2));
}

function isSideLobe({ position, amplitude }: Peak, trace: Trace): boolean {
  const startIndex = Math.max(0, position - 2 * PULSE_RADIUS);
  const nearbyAmplitudes = trace.full.subarray(startIndex, position + 2 * PULSE_RADIUS + 1);
  return amplitude < MAX_SIDE_LOBE_RATIO * computeMaximum(nearbyAmplitudes);
}

/** Returns the peaks that stand out from the noise, in order of depth. */
export function detectEchoes(trace: Trace): DetectedEcho[] {
  const lowBandNoise = MEAN_NOISE_TO_FLOOR_RATIO * computeFloor(trace.low);
  return findPeaks(trace.full, getNoiseThreshold(trace))
    .filter((peak) => !isSideLobe(peak, trace))
    .map((peak) => ({
      depthM: peak.position * trace.depthStepM,
      amplitude: peak.amplitude,
      lowBandAmplitude: subtractNoise(interpolateAmplitude(trace.low, peak.position), lowBandNoise),
    }));
}

/** Returns false for a peak that is part of a room's reverberation or of another echo's tail. */
export function isDistinctEcho(echo: DetectedEcho, trace: Trace): boolean {
  const startIndex = Math.max(0, (echo.depthM - REVERBERATION_SPAN_M) / trace.depthStepM);
  const endIndex = (echo.depthM + REVERBERATION_SPAN_M) / trace.depthStepM;
  const localFloor = computeFloor(trace.full.subarray(startIndex, endIndex));
  const reverberation = Math.max(0, localFloor - trace.noiseFloor);
  const position = echo.depthM / trace.depthStepM;
  const hasRisingEdge = trace.full
    .subarray(Math.max(0, position - 2 * PULSE_RADIUS), position)
    .some((amplitude) => amplitude < echo.amplitude / 2);
  return (
    hasRisingEdge &&
    echo.amplitude >= getNoiseThreshold(trace) + MIN_ECHO_TO_REVERBERATION_RATIO * reverberation
  );
}

/** Returns the largest amplitude between the direct sound's side lobes and MIN_LEVEL_M. */
export function computeNearEchoAmplitude(trace: Trace): number {
  return computeMaximum(
    trace.full.subarray(2 * PULSE_RADIUS - 1, MIN_LEVEL_M / trace.depthStepM + 1),
  );
}
