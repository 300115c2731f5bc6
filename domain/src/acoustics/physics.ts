/** Kirchhoff's boundary-layer loss in air is this coefficient * sqrt(Hz) / radius, in Np/m. */
const WALL_LOSS_COEFFICIENT = 3e-5;
/** The first transverse mode of a round pipe propagates above this wavenumber * radius. */
const FIRST_MODE_EIGENVALUE = 1.84;
/** The speaker and the microphone are at most one phone length apart. */
const MAX_DIRECT_PATH_M = 0.17;

export type Pipe = { radiusM: number; soundSpeedMPerS: number };

/** Returns the speed of sound in air, in m/s. */
export function computeSoundSpeed(airTempC: number): number {
  return 331.3 + 0.606 * airTempC;
}

/** Returns the frequency above which the pipe disperses an echo. */
export function computeCutoffFrequencyHz(pipe: Pipe): number {
  return (FIRST_MODE_EIGENVALUE * pipe.soundSpeedMPerS) / (2 * Math.PI * pipe.radiusM);
}

/** Returns the loss of a smooth pipe to depthM and back. The amplitude falls by exp(-loss). */
export function computeWallLossNp(pipe: Pipe, frequencyHz: number, depthM: number): number {
  return (2 * depthM * WALL_LOSS_COEFFICIENT * Math.sqrt(frequencyHz)) / pipe.radiusM;
}

/** Corrects for sound at frequencyHz being about 0.05 % slower in a pipe than in open air. */
export function correctPipeDepthM(pipe: Pipe, frequencyHz: number, apparentDepthM: number): number {
  // The phase lags by one radian per neper of wall loss; a pulse is delayed by half as much.
  const wallDelayS =
    computeWallLossNp(pipe, frequencyHz, apparentDepthM) / (4 * Math.PI * frequencyHz);
  return apparentDepthM - (wallDelayS * pipe.soundSpeedMPerS) / 2;
}

/** Returns the strongest echo of a flat wall in open air, relative to the direct sound. */
export function computeMaxOpenAirAmplitude(distanceM: number): number {
  return MAX_DIRECT_PATH_M / (2 * distanceM);
}
