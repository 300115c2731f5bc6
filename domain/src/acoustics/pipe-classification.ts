import type { Trace } from './alignment.ts';
import {
  type Classification,
  computeNearEchoAmplitude,
  type DetectedEcho,
  detectEchoes,
  isDistinctEcho,
} from './echo-detection.ts';
import { computeMaxOpenAirAmplitude, computeWallLossNp } from './physics.ts';
import { getCenterHz, type MeasurementPlan, MIN_LEVEL_M } from './plan.ts';
import { removeRepeats } from './repeats.ts';

/** Wall loss as a multiple of a smooth pipe's, for used casing and for rusty steel or rock. */
const TYPICAL_WALL_LOSS_FACTOR = 1.5;
const ROUGH_WALL_LOSS_FACTOR = 4;
/** Loss grows with sqrt(Hz): the low band loses about 3 Np for each Np that the full band loses more. */
const LOSS_PER_TILT = 3;
/** Full-band over low-band amplitude. An even reflector has at most 1, a thin fitting about 1.5. */
const MAX_EVEN_TILT = 1.05;
/** The mouth sends most of a low tone down again, so water's repeat keeps at least this share. */
const MIN_WATER_REPEAT_RATIO = 0.5;
/** Water's repeat stays above this share even behind fittings and under a leaky mouth. */
const MAX_FAINT_REPEAT_RATIO = 0.3;
/** A smaller share can be distortion in the audio path, so it is no evidence either way. */
const MIN_FAINT_REPEAT_RATIO = 0.03;
/** A repeat lies at twice the depth within about one pulse width. */
const REPEAT_TOLERANCE_M = 0.25;
/** A pipe returns at least this share of the direct sound from a full reflector, before wall loss. */
const MIN_WATER_STRENGTH = 0.02;
/** Water reflects more than any fitting, less what the fittings above it hold back. */
const MIN_DOMINANCE_RATIO = 0.7;

type Reflector = DetectedEcho & { strength: number; repeatRatio: number };

function computeSmoothLossNp(echo: DetectedEcho, plan: MeasurementPlan): number {
  return computeWallLossNp(plan.pipe, getCenterHz(plan.lowBand), echo.depthM);
}

/** The wall's roughness is unknown, so the loss is read from the high frequencies the echo lacks. */
function estimateLossNp(echo: DetectedEcho, plan: MeasurementPlan): number {
  const smoothLossNp = computeSmoothLossNp(echo, plan);
  const tiltNp = Math.max(0, Math.log(echo.lowBandAmplitude / echo.amplitude));
  return Math.min(smoothLossNp + LOSS_PER_TILT * tiltNp, ROUGH_WALL_LOSS_FACTOR * smoothLossNp);
}

/**
 * Returns the amplitude that the echo would have without wall loss. The weaker band counts,
 * because water reflects both, whereas a thin fitting passes low frequencies.
 */
function computeStrength(echo: DetectedEcho, plan: MeasurementPlan): number {
  return Math.min(echo.amplitude, echo.lowBandAmplitude) * Math.exp(estimateLossNp(echo, plan));
}

/** Returns the share of the echo that returns at twice its depth, without wall loss; 0 if none does. */
function computeRepeatRatio(
  echo: DetectedEcho,
  echoes: DetectedEcho[],
  plan: MeasurementPlan,
): number {
  const repeat = echoes.find(
    (other) => Math.abs(other.depthM - 2 * echo.depthM) <= REPEAT_TOLERANCE_M,
  );
  if (!repeat || echo.lowBandAmplitude === 0) return 0;
  const typicalLossNp = TYPICAL_WALL_LOSS_FACTOR * computeSmoothLossNp(echo, plan);
  const lossNp = Math.max(typicalLossNp, estimateLossNp(echo, plan));
  return (repeat.lowBandAmplitude / echo.lowBandAmplitude) * Math.exp(lossNp);
}

/** Water shows itself by a strong repeat, or else by an even spectrum that no wall could return. */
function canBeWater(reflector: Reflector): boolean {
  if (reflector.strength < MIN_WATER_STRENGTH) return false;
  if (reflector.repeatRatio >= MIN_WATER_REPEAT_RATIO) return true;
  return (
    reflector.amplitude <= MAX_EVEN_TILT * reflector.lowBandAmplitude &&
    reflector.strength > computeMaxOpenAirAmplitude(reflector.depthM)
  );
}

/** A change of diameter reflects evenly too, but only in part, so its repeat is faint. */
function hasFaintRepeat(reflector: Reflector): boolean {
  return (
    reflector.repeatRatio > MIN_FAINT_REPEAT_RATIO && reflector.repeatRatio < MAX_FAINT_REPEAT_RATIO
  );
}

/** Decides which echo of a cased well is the water. */
export function classifyPipeEchoes(trace: Trace, plan: MeasurementPlan): Classification {
  const echoes = detectEchoes(trace).filter((echo) => isDistinctEcho(echo, trace));
  const firstReturns = removeRepeats(echoes, trace, plan);
  const reflectors = firstReturns
    .filter((echo) => echo.depthM >= MIN_LEVEL_M)
    .map((echo) => ({
      ...echo,
      strength: computeStrength(echo, plan),
      repeatRatio: computeRepeatRatio(echo, echoes, plan),
    }))
    .sort((first, second) => second.strength - first.strength);
  const maxStrength = Math.max(reflectors[0]?.strength ?? 0, computeNearEchoAmplitude(trace));
  const [water = null, alternative = null] = reflectors.filter(
    (echo) => echo.strength >= MIN_DOMINANCE_RATIO * maxStrength && canBeWater(echo),
  );
  return {
    water,
    alternative,
    isUncertain: water !== null && hasFaintRepeat(water),
    fittings: reflectors.filter((echo) => echo !== water && echo !== alternative),
    // The repeat prediction is an upper bound, so above the water it also covers weak fittings.
    repeats: echoes.filter(
      (echo) => water && echo.depthM > water.depthM && !firstReturns.includes(echo),
    ),
  };
}
