import { createMeasurementPlan, type MeasurementPlan } from './plan.ts';
import type { MeasurementSettings } from './types.ts';

/** Fraction of full scale. The amplitude is constant, so a speaker limiter only scales the chirp. */
const CHIRP_AMPLITUDE = 0.7;
/** Fraction of the chirp that fades in, and that fades out, to prevent clicks. */
const FADE_FRACTION = 0.05;

/** Returns the phase of the linear upward sweep at timeS after its start, in radians. */
export function computeChirpPhase(plan: MeasurementPlan, timeS: number): number {
  const sweepRateHzPerS = (plan.band.endHz - plan.band.startHz) / plan.chirpDurationS;
  return 2 * Math.PI * timeS * (plan.band.startHz + (sweepRateHzPerS * timeS) / 2);
}

function createChirp(plan: MeasurementPlan): Float32Array {
  const sampleCount = Math.floor(plan.chirpDurationS * plan.sampleRateHz);
  const chirp = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    chirp[index] = CHIRP_AMPLITUDE * Math.sin(computeChirpPhase(plan, index / plan.sampleRateHz));
  }
  const fadeLength = Math.floor(FADE_FRACTION * sampleCount);
  for (let index = 0; index < fadeLength; index++) {
    const gain = Math.sin((Math.PI * index) / (2 * fadeLength)) ** 2;
    chirp[index]! *= gain;
    chirp[sampleCount - 1 - index]! *= gain;
  }
  return chirp;
}

/** Returns the samples to play: five identical chirps, each followed by its echo window. */
export function createProbeSignal(settings: MeasurementSettings): Float32Array {
  const plan = createMeasurementPlan(settings);
  const chirp = createChirp(plan);
  // Dropping one sample keeps the duration within probeDurationS despite rounding.
  const probe = new Float32Array(Math.round(plan.probeDurationS * plan.sampleRateHz) - 1);
  for (const startTimeS of plan.chirpStartTimesS) {
    probe.set(chirp, Math.round(startTimeS * plan.sampleRateHz));
  }
  return probe;
}

/** Returns the start of each chirp, in seconds from the start of the probe. */
export function getChirpStartTimesS(settings: MeasurementSettings): number[] {
  return createMeasurementPlan(settings).chirpStartTimesS;
}
