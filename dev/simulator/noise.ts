/** Parameters of the Park-Miller generator. Their product is exact in a double. */
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Returns a function that produces consecutive buffers of white noise. seed is an integer >= 0. */
export function createNoiseGenerator(rms: number, seed: number) {
  // A uniform distribution of width w has an RMS of w / sqrt(12).
  const width = rms * Math.sqrt(12);
  let state = (seed % (MODULUS - 1)) + 1;

  return function generateNoise(sampleCount: number): Float32Array {
    const samples = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      state = (state * MULTIPLIER) % MODULUS;
      samples[index] = width * (state / MODULUS - 0.5);
    }
    return samples;
  };
}
