import { alignEnvelopes, findDirectSound, type Trace } from './alignment.ts';
import { computeInputRms, createDecimator } from './decimation.ts';
import { CHIRP_COUNT, type MeasurementPlan } from './plan.ts';
import { createPulseCompressor } from './pulse-compression.ts';

/** The probe sounds at most this long after the recording starts. */
const MAX_LATENCY_S = 0.5;
/** A dropped 100 ms buffer changes the latency from one chirp to the next by less than this. */
const MAX_LATENCY_CHANGE_S = 0.105;

export type TraceExtractor = {
  appendSamples: (samples: Float32Array) => void;
  /** One entry per processed chirp; null marks a chirp whose direct sound is missing. */
  getTraces: () => (Trace | null)[];
  /** Returns the highest in-band RMS of the processed chirps, as a fraction of full scale. */
  getInputRms: () => number;
};

/** Runs decimation, pulse compression and alignment on each chirp once its echo window is recorded. */
export function createTraceExtractor(plan: MeasurementPlan): TraceExtractor {
  const maxDurationS =
    plan.probeDurationS + MAX_LATENCY_S + (CHIRP_COUNT + 1) * MAX_LATENCY_CHANGE_S;
  const decimator = createDecimator(plan, maxDurationS);
  const rateHz = decimator.outputRateHz;
  const traceLength = Math.floor(plan.echoWindowS * rateHz);
  const depthStepM = plan.pipe.soundSpeedMPerS / (2 * rateHz);
  const marginLength = Math.floor(MAX_LATENCY_CHANGE_S * rateHz);
  const traces: (Trace | null)[] = [];
  let inputRms = 0;

  // The search for the direct sound, in decimated samples from the chirp's start time.
  let searchOffset = 0;
  let searchLength = Math.ceil(MAX_LATENCY_S * rateHz) + 2 * marginLength;
  const compressor = createPulseCompressor(plan, rateHz, searchLength + traceLength);
  // Leading silence keeps the whole pulse of the direct sound in view when the latency is 0.
  decimator.appendSamples(new Float32Array(Math.round(MAX_LATENCY_CHANGE_S * plan.sampleRateHz)));

  function getNextSegment() {
    const startTimeS = plan.chirpStartTimesS[traces.length];
    if (startTimeS === undefined) return null;
    const startIndex = Math.round(startTimeS * rateHz) + searchOffset;
    const endIndex = startIndex + searchLength + traceLength + compressor.chirpLength;
    const samples = decimator.getOutput();
    return samples.length < 2 * endIndex ? null : samples.subarray(2 * startIndex, 2 * endIndex);
  }

  function appendSamples(samples: Float32Array): void {
    decimator.appendSamples(samples);
    for (let segment = getNextSegment(); segment; segment = getNextSegment()) {
      inputRms = Math.max(inputRms, computeInputRms(segment));
      const envelopes = compressor.compressSegment(segment);
      const directPosition = findDirectSound(envelopes.full.subarray(0, searchLength));
      if (directPosition === null) {
        traces.push(null);
        continue;
      }
      traces.push(alignEnvelopes(envelopes, directPosition, traceLength, depthStepM));
      searchOffset += Math.round(directPosition) - marginLength;
      searchLength = 2 * marginLength;
    }
  }

  return { appendSamples, getTraces: () => traces, getInputRms: () => inputRms };
}
