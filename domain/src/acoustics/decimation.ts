import { getCenterHz, type MeasurementPlan } from './plan.ts';

/** Output samples per Hz of bandwidth. It puts eight samples on each compressed pulse. */
export const OVERSAMPLING_FACTOR = 2;
/** Filter length in output samples. With a Hamming window it suppresses aliases by about 50 dB. */
const FILTER_SPAN = 6;

/** Complex samples, stored as real and imaginary parts in turn, as fft.js expects them. */
export type ComplexSamples = Float64Array;

export type Decimator = {
  outputRateHz: number;
  appendSamples: (samples: Float32Array) => void;
  /** Returns all output so far. */
  getOutput: () => ComplexSamples;
};

/** Returns a windowed-sinc filter that passes only the positive frequencies of the band. */
function designBandPassFilter(plan: MeasurementPlan, decimationFactor: number) {
  const tapCount = FILTER_SPAN * decimationFactor;
  const centerHz = getCenterHz(plan.band);
  const realTaps = new Float64Array(tapCount);
  const imaginaryTaps = new Float64Array(tapCount);
  for (let index = 0; index < tapCount; index++) {
    // tapCount is even, so offset is never zero.
    const offset = index - (tapCount - 1) / 2;
    const sinc = Math.sin((Math.PI * offset) / decimationFactor) / (Math.PI * offset);
    const window = 0.54 + 0.46 * Math.cos((2 * Math.PI * offset) / tapCount);
    const phase = (-2 * Math.PI * centerHz * offset) / plan.sampleRateHz;
    realTaps[index] = sinc * window * Math.cos(phase);
    imaginaryTaps[index] = sinc * window * Math.sin(phase);
  }
  return { realTaps, imaginaryTaps, tapCount };
}

/**
 * Reduces the recording to the chirp's band at a few thousand samples a second, so that no later
 * stage works at the full sample rate. Input after maxDurationS is ignored.
 */
export function createDecimator(plan: MeasurementPlan, maxDurationS: number): Decimator {
  const bandwidthHz = plan.band.endHz - plan.band.startHz;
  const decimationFactor = Math.round(plan.sampleRateHz / (OVERSAMPLING_FACTOR * bandwidthHz));
  const outputRateHz = plan.sampleRateHz / decimationFactor;
  const filter = designBandPassFilter(plan, decimationFactor);
  const output = new Float64Array(2 * Math.ceil(maxDurationS * outputRateHz));
  let outputLength = 0;
  let pendingInput = new Float32Array(0);

  function appendSamples(samples: Float32Array): void {
    const { realTaps, imaginaryTaps, tapCount } = filter;
    const input = new Float32Array(pendingInput.length + samples.length);
    input.set(pendingInput);
    input.set(samples, pendingInput.length);

    let startIndex = 0;
    while (startIndex + tapCount <= input.length && outputLength < output.length) {
      let real = 0;
      let imaginary = 0;
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
        const sample = input[startIndex + tapIndex]!;
        real += sample * realTaps[tapIndex]!;
        imaginary += sample * imaginaryTaps[tapIndex]!;
      }
      output[outputLength++] = real;
      output[outputLength++] = imaginary;
      startIndex += decimationFactor;
    }
    pendingInput = input.slice(startIndex, startIndex + tapCount);
  }

  return { outputRateHz, appendSamples, getOutput: () => output.subarray(0, outputLength) };
}

/** Returns the RMS of the real input, of whose power the decimated samples hold one half. */
export function computeInputRms(samples: ComplexSamples): number {
  const sampleCount = samples.length / 2;
  return Math.sqrt((2 * samples.reduce((sum, value) => sum + value * value, 0)) / sampleCount);
}
