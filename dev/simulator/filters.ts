/** A phone speaker falls by 12 dB per octave below its resonance. */
const SPEAKER_RESONANCE_HZ = 550;
/** Kirchhoff's boundary-layer loss in air is this coefficient * sqrt(Hz) / radius, in Np/m. */
const WALL_LOSS_COEFFICIENT = 3e-5;
/** The wall loss filter is exact at these frequencies, which span a probe's useful band. */
const LOW_FIT_HZ = 400;
const HIGH_FIT_HZ = 1200;
/** One low-pass stage can tilt the band by at most 2 * ln(HIGH_FIT_HZ / LOW_FIT_HZ) = 2.2 Np. */
const MAX_STAGE_TILT_NP = 1.5;

/** Filters samples in place with a first-order low-pass. */
function applyLowPass(samples: Float32Array, sampleRateHz: number, cutoffHz: number): void {
  const weight = 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRateHz);
  let output = 0;
  for (let index = 0; index < samples.length; index++) {
    output += weight * (samples[index]! - output);
    samples[index] = output;
  }
}

function computeHighPass(samples: Float32Array, sampleRateHz: number, cutoffHz: number) {
  const lowBand = samples.slice();
  applyLowPass(lowBand, sampleRateHz, cutoffHz);
  return samples.map((sample, index) => sample - lowBand[index]!);
}

export function computeSpeakerOutput(probe: Float32Array, sampleRateHz: number): Float32Array {
  const firstStage = computeHighPass(probe, sampleRateHz, SPEAKER_RESONANCE_HZ);
  return computeHighPass(firstStage, sampleRateHz, SPEAKER_RESONANCE_HZ);
}

/** Returns samples as attenuated by distanceM of pipe, without delay. */
export function computeAttenuatedSignal(
  samples: Float32Array,
  sampleRateHz: number,
  { distanceM, radiusM }: { distanceM: number; radiusM: number },
): Float32Array {
  const lossNpPerRootHz = (WALL_LOSS_COEFFICIENT * distanceM) / radiusM;
  const lowLossNp = lossNpPerRootHz * Math.sqrt(LOW_FIT_HZ);
  const tiltNp = lossNpPerRootHz * Math.sqrt(HIGH_FIT_HZ) - lowLossNp;
  const stageCount = Math.ceil(tiltNp / MAX_STAGE_TILT_NP);

  // A stage filters forwards and backwards: its gain is 1 / (1 + (f / cutoffHz)^2), its delay 0.
  const stageRatio = Math.exp(tiltNp / stageCount);
  const cutoffHz = Math.sqrt((HIGH_FIT_HZ ** 2 - stageRatio * LOW_FIT_HZ ** 2) / (stageRatio - 1));
  const gain = Math.exp(-lowLossNp) * (1 + (LOW_FIT_HZ / cutoffHz) ** 2) ** stageCount;

  const output = samples.map((sample) => gain * sample);
  for (let passIndex = 0; passIndex < 2 * stageCount; passIndex++) {
    applyLowPass(output, sampleRateHz, cutoffHz);
    output.reverse();
  }
  return output;
}
