import type { Trace } from './alignment.ts';
import {
  type Classification,
  type DetectedEcho,
  detectEchoes,
  getNoiseThreshold,
} from './echo-detection.ts';
import { computeFloor, computeMaximum } from './envelope.ts';
import { computeMaxOpenAirAmplitude } from './physics.ts';
import { PULSE_RADIUS } from './pulse-compression.ts';

/** A quiet stretch of this length separates two clusters; the dips within one are shorter. */
const CLUSTER_GAP_M = 0.4;
/** A cluster starts where it reaches this share of its peak; side lobes stay far below it. */
const CLUSTER_ONSET_RATIO = 0.08;
/** A shaft's cluster exceeds the sound before it and long after it by this factor. */
const MIN_CLUSTER_CONTRAST = 7;
/** A microphone next to the speaker makes every echo this much weaker relative to the direct sound. */
const MIN_OPEN_AIR_RATIO = 0.05;
/** Sound escapes at the mouth, so a shaft is quiet after this many round trips. A room is not. */
const MAX_ROUND_TRIP_COUNT = 6;
/** A shallower cluster of this relative strength could be the water rather than a ledge. */
const MIN_ALTERNATIVE_RATIO = 0.5;

/** Sound spreads in a wide shaft, but less than in open air, where it would fall with the depth. */
function computeStrength(echo: DetectedEcho): number {
  return echo.amplitude * Math.sqrt(echo.depthM);
}

/** A wall in open air returns one weak pulse; a shaft returns a strong one or several. */
function isShaftEcho(peak: DetectedEcho, echoes: DetectedEcho[]): boolean {
  const openAirRatio = peak.amplitude / computeMaxOpenAirAmplitude(peak.depthM);
  const hasTail = echoes.some(
    (echo) => echo.depthM > peak.depthM && echo.amplitude >= CLUSTER_ONSET_RATIO * peak.amplitude,
  );
  return openAirRatio > (hasTail ? MIN_OPEN_AIR_RATIO : 1);
}

/** Searches upwards from the peak and returns the first sample after a quiet stretch. */
function findOnsetIndex(peak: DetectedEcho, trace: Trace): number {
  const threshold = Math.max(CLUSTER_ONSET_RATIO * peak.amplitude, getNoiseThreshold(trace));
  const gapLength = CLUSTER_GAP_M / trace.depthStepM;
  let onsetIndex = Math.round(peak.depthM / trace.depthStepM);
  for (let index = onsetIndex; index >= 0 && onsetIndex - index <= gapLength; index--) {
    if (trace.full[index]! >= threshold) onsetIndex = index;
  }
  return onsetIndex;
}

/** Returns the first pulse of the peak's cluster, which may be only a shoulder of a stronger one. */
function findLeadingPulse(peak: DetectedEcho, trace: Trace): DetectedEcho | null {
  const onsetIndex = findOnsetIndex(peak, trace);
  const floorAbove = computeFloor(trace.full.subarray(0, onsetIndex));
  const lateAmplitude =
    computeMaximum(trace.full.subarray(MAX_ROUND_TRIP_COUNT * onsetIndex)) -
    getNoiseThreshold(trace);
  if (peak.amplitude < MIN_CLUSTER_CONTRAST * Math.max(floorAbove, lateAmplitude)) return null;

  const leadingEdge = trace.full.subarray(onsetIndex, onsetIndex + PULSE_RADIUS);
  const amplitude = computeMaximum(leadingEdge);
  const index = onsetIndex + leadingEdge.indexOf(amplitude);
  return { depthM: index * trace.depthStepM, amplitude, lowBandAmplitude: trace.low[index]! };
}

/**
 * Finds the water in a wide shaft. Paths that touch the wall arrive after the straight path and
 * can add up to more than it, so the level is the leading edge of the strongest cluster.
 */
export function classifyShaftEchoes(trace: Trace): Classification {
  const echoes = detectEchoes(trace).sort(
    (first, second) => computeStrength(second) - computeStrength(first),
  );
  const [peak] = echoes;
  const water = peak && isShaftEcho(peak, echoes) ? findLeadingPulse(peak, trace) : null;
  if (!peak || !water) return { water: null, alternative: null, fittings: [], repeats: [] };

  const shallowerPeak = echoes.find(
    (echo) =>
      echo.depthM < water.depthM - CLUSTER_GAP_M &&
      computeStrength(echo) >= MIN_ALTERNATIVE_RATIO * computeStrength(peak),
  );
  const alternative = shallowerPeak ? findLeadingPulse(shallowerPeak, trace) : null;
  return { water, alternative, fittings: [], repeats: [] };
}
