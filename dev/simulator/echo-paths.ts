import type { Fitting } from './types.ts';

/** The open top of the casing inverts a returning wave and radiates part of it. */
const MOUTH_REFLECTION = -0.45;
const WATER_ROUND_TRIP_COUNT = 3;

/** One arrival at the microphone. depthM is half its travel distance; gain excludes wall loss. */
export type EchoPath = { depthM: number; gain: number };

/** Returns the pressure reflection (A1 - A2) / (A1 + A2) where the area narrows from A1 to A2. */
function computeReflection({ blockedAreaFraction }: Fitting): number {
  return blockedAreaFraction / (2 - blockedAreaFraction);
}

/** The two faces reflect with opposite signs, so a thin fitting returns little low frequency. */
function listFacePaths(fitting: Fitting, incidentGain: number): EchoPath[] {
  const gain = incidentGain * computeReflection(fitting);
  return [
    { depthM: fitting.depthM, gain },
    { depthM: fitting.depthM + fitting.lengthM, gain: -gain },
  ];
}

/** Lists the strongest arrivals. fittings must lie above levelM, in ascending order of depth. */
export function listEchoPaths(fittings: Fitting[], levelM: number | null): EchoPath[] {
  const fittingPaths: EchoPath[] = [];
  let transmission = 1;
  for (const fitting of fittings) {
    fittingPaths.push(...listFacePaths(fitting, transmission));
    // A round trip through one face transmits 1 - reflection^2.
    transmission *= (1 - computeReflection(fitting) ** 2) ** 2;
  }
  if (levelM === null) return fittingPaths;

  const waterPaths = Array.from({ length: WATER_ROUND_TRIP_COUNT }, (_, repeatIndex) => ({
    depthM: (repeatIndex + 1) * levelM,
    gain: transmission * (transmission * MOUTH_REFLECTION) ** repeatIndex,
  }));
  // The sound can visit the fitting before or after the water, and both orders arrive together.
  const combinedPaths = fittingPaths.map((path) => ({
    depthM: levelM + path.depthM,
    gain: 2 * transmission * MOUTH_REFLECTION * path.gain,
  }));
  return [...fittingPaths, ...waterPaths, ...combinedPaths];
}
