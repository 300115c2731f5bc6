/** Anything lower is rounding error, which must not pass for a pulse in a noise-free signal. */
const MIN_FLOOR = 1e-6;

/** position is a fractional sample index. */
export type Peak = { position: number; amplitude: number };

/** Returns the local maxima of at least minAmplitude, each refined by a parabola through 3 samples. */
export function findPeaks(envelope: Float32Array, minAmplitude: number): Peak[] {
  const peaks: Peak[] = [];
  for (let index = 1; index < envelope.length - 1; index++) {
    const amplitude = envelope[index]!;
    if (amplitude < minAmplitude) continue;
    const rise = amplitude - envelope[index - 1]!;
    const fall = amplitude - envelope[index + 1]!;
    if (rise > 0 && fall >= 0) {
      peaks.push({ position: index + (rise - fall) / (2 * (rise + fall)), amplitude });
    }
  }
  return peaks;
}

/** Returns the fractional index where the envelope first rises through the threshold. */
export function findRisingEdge(envelope: Float32Array, threshold: number): number | null {
  for (let index = 1; index < envelope.length; index++) {
    const previous = envelope[index - 1]!;
    const current = envelope[index]!;
    if (previous < threshold && current >= threshold) {
      return index - (current - threshold) / (current - previous);
    }
  }
  return null;
}

/** Returns the lower quartile, which echoes hardly raise even when they fill half of the envelope. */
export function computeFloor(envelope: Float32Array): number {
  return Math.max(envelope.slice().sort()[Math.floor(envelope.length / 4)] ?? 0, MIN_FLOOR);
}

export function computeMaximum(envelope: Float32Array): number {
  return envelope.reduce((maximum, amplitude) => Math.max(maximum, amplitude), 0);
}

/** Interpolates linearly. The envelope is 0 outside its samples. */
export function interpolateAmplitude(envelope: Float32Array, position: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  return (1 - fraction) * (envelope[index] ?? 0) + fraction * (envelope[index + 1] ?? 0);
}
