import { computeFloor, computeMaximum, findPeaks, interpolateAmplitude } from './envelope.ts';
import type { Envelopes } from './pulse-compression.ts';

/** Noise alone stays below this multiple of the envelope's floor. */
const MIN_DIRECT_TO_NOISE_RATIO = 12;
/** A pipe focuses the sound, so an echo can be several times as strong as the direct sound. */
const MIN_DIRECT_TO_MAXIMUM_RATIO = 0.2;

/** Envelopes in which the direct sound has index 0 and amplitude 1. */
export type Trace = Envelopes & {
  depthStepM: number;
  noiseFloor: number;
  /** The number of chirps that the envelopes are the median of. */
  chirpCount: number;
};

/** Returns the position of the first strong pulse, or null if the envelope holds no chirp. */
export function findDirectSound(envelope: Float32Array): number | null {
  const minAmplitude = Math.max(
    MIN_DIRECT_TO_NOISE_RATIO * computeFloor(envelope),
    MIN_DIRECT_TO_MAXIMUM_RATIO * computeMaximum(envelope),
  );
  return findPeaks(envelope, minAmplitude)[0]?.position ?? null;
}

/** Removes the audio latency, the volume and the speaker's response by referring to the direct sound. */
export function alignEnvelopes(
  envelopes: Envelopes,
  directPosition: number,
  length: number,
  depthStepM: number,
): Trace {
  function alignEnvelope(envelope: Float32Array): Float32Array {
    const directAmplitude = interpolateAmplitude(envelope, directPosition);
    return new Float32Array(length).map(
      (_, index) => interpolateAmplitude(envelope, directPosition + index) / directAmplitude,
    );
  }
  const full = alignEnvelope(envelopes.full);
  const low = alignEnvelope(envelopes.low);
  return { full, low, depthStepM, noiseFloor: computeFloor(full), chirpCount: 1 };
}
