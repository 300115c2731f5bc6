import FFT from 'fft.js';

import { type ComplexSamples, OVERSAMPLING_FACTOR } from './decimation.ts';
import type { Band, MeasurementPlan } from './plan.ts';
import { computeChirpPhase } from './probe.ts';

/** A compressed pulse falls to zero this many samples from its peak, and to half in half as many. */
export const PULSE_RADIUS = 2 * OVERSAMPLING_FACTOR;

/** Amplitude against delay, for the whole sweep and for its low band. */
export type Envelopes = { full: Float32Array; low: Float32Array };

export type PulseCompressor = {
  chirpLength: number;
  /** Index i of each envelope is the amplitude of a chirp that starts at sample i of the segment. */
  compressSegment: (segment: ComplexSamples) => Envelopes;
};

/**
 * Returns the part of the chirp that sweeps the band, under a Hann window. The window lowers the
 * side lobes, which would otherwise hide a weak echo beside a strong one.
 */
function createTemplate(plan: MeasurementPlan, band: Band, rateHz: number): ComplexSamples {
  const samplesPerHz = (plan.chirpDurationS * rateHz) / (plan.band.endHz - plan.band.startHz);
  const startIndex = Math.floor((band.startHz - plan.band.startHz) * samplesPerHz);
  const length = Math.floor((band.endHz - band.startHz) * samplesPerHz);
  const template = new Float64Array(2 * (startIndex + length));
  for (let offset = 0; offset < length; offset++) {
    const index = startIndex + offset;
    const weight = (4 * Math.sin((Math.PI * offset) / length) ** 2) / length;
    const phase = computeChirpPhase(plan, index / rateHz);
    template[2 * index] = weight * Math.cos(phase);
    template[2 * index + 1] = weight * Math.sin(phase);
  }
  return template;
}

/** Cross-correlates segments with the chirp, which turns each long echo into a short pulse. */
export function createPulseCompressor(
  plan: MeasurementPlan,
  rateHz: number,
  maxDelayCount: number,
): PulseCompressor {
  const chirpLength = Math.ceil(plan.chirpDurationS * rateHz);
  const fft = new FFT(2 ** Math.ceil(Math.log2(chirpLength + maxDelayCount)));

  function computeSpectrum(samples: ComplexSamples): ComplexSamples {
    const paddedSamples = new Float64Array(2 * fft.size);
    paddedSamples.set(samples);
    const spectrum = new Float64Array(2 * fft.size);
    fft.transform(spectrum, paddedSamples);
    return spectrum;
  }

  function computeEnvelope(spectrum: ComplexSamples, template: ComplexSamples, length: number) {
    const product = new Float64Array(2 * fft.size);
    for (let index = 0; index < product.length; index += 2) {
      const real = spectrum[index]!;
      const imaginary = spectrum[index + 1]!;
      const templateReal = template[index]!;
      const templateImaginary = template[index + 1]!;
      product[index] = real * templateReal + imaginary * templateImaginary;
      product[index + 1] = imaginary * templateReal - real * templateImaginary;
    }
    const correlation = new Float64Array(2 * fft.size);
    fft.inverseTransform(correlation, product);
    return new Float32Array(length).map((_, index) =>
      Math.sqrt(correlation[2 * index]! ** 2 + correlation[2 * index + 1]! ** 2),
    );
  }

  const fullTemplate = computeSpectrum(createTemplate(plan, plan.band, rateHz));
  const lowTemplate = computeSpectrum(createTemplate(plan, plan.lowBand, rateHz));

  function compressSegment(segment: ComplexSamples): Envelopes {
    const spectrum = computeSpectrum(segment);
    const delayCount = segment.length / 2 - chirpLength;
    return {
      full: computeEnvelope(spectrum, fullTemplate, delayCount),
      low: computeEnvelope(spectrum, lowTemplate, delayCount),
    };
  }

  return { chirpLength, compressSegment };
}
