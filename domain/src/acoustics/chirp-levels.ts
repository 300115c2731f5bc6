import { median } from 'simple-statistics';

import type { Trace } from './alignment.ts';
import type { DetectedEcho } from './echo-detection.ts';
import { findPeaks, findRisingEdge } from './envelope.ts';
import { correctPipeDepthM } from './physics.ts';
import { getCenterHz, type MeasurementPlan, MIN_VALID_CHIRP_COUNT } from './plan.ts';
import { PULSE_RADIUS } from './pulse-compression.ts';
import type { LevelReading } from './types.ts';

const MAX_HIGH_CONFIDENCE_SPREAD_M = 0.2;
const MAX_MEDIUM_CONFIDENCE_SPREAD_M = 0.5;
/** A chirp's echo may lie this far from the stacked echo, so that a spread can be low confidence. */
const SEARCH_RADIUS_M = 0.75;
/** A weaker peak is a side lobe or noise rather than this chirp's copy of the stacked echo. */
const MIN_AMPLITUDE_RATIO = 0.5;

/** Converts a depth on the trace to a depth below the top of the casing. */
export function convertToLevelM(traceDepthM: number, plan: MeasurementPlan): number {
  return plan.isWideShaft
    ? traceDepthM
    : correctPipeDepthM(plan.pipe, getCenterHz(plan.band), traceDepthM);
}

function locateLeadingPulse(envelope: Float32Array, amplitude: number): number | null {
  const halfAmplitudePosition = findRisingEdge(envelope, amplitude / 2);
  return halfAmplitudePosition === null ? null : halfAmplitudePosition + PULSE_RADIUS / 2;
}

function locateNearestPeak(
  envelope: Float32Array,
  amplitude: number,
  expectedPosition: number,
): number | null {
  const positions = findPeaks(envelope, MIN_AMPLITUDE_RATIO * amplitude).map(
    (peak) => peak.position,
  );
  positions.sort(
    (first, second) => Math.abs(first - expectedPosition) - Math.abs(second - expectedPosition),
  );
  return positions[0] ?? null;
}

/** Returns each chirp's own level for the stacked echo, or null where the chirp lacks that echo. */
export function measureChirpLevelsM(
  echo: DetectedEcho,
  traces: (Trace | null)[],
  plan: MeasurementPlan,
): (number | null)[] {
  return traces.map((trace) => {
    if (!trace) return null;
    const startIndex = Math.max(0, Math.floor((echo.depthM - SEARCH_RADIUS_M) / trace.depthStepM));
    const endIndex = Math.ceil((echo.depthM + SEARCH_RADIUS_M) / trace.depthStepM) + 1;
    const envelope = trace.full.subarray(startIndex, endIndex);
    const position = plan.isWideShaft
      ? locateLeadingPulse(envelope, echo.amplitude)
      : locateNearestPeak(envelope, echo.amplitude, echo.depthM / trace.depthStepM - startIndex);
    return position === null
      ? null
      : convertToLevelM((startIndex + position) * trace.depthStepM, plan);
  });
}

function getConfidence(spreadM: number): LevelReading['confidence'] {
  if (spreadM < MAX_HIGH_CONFIDENCE_SPREAD_M) return 'high';
  return spreadM < MAX_MEDIUM_CONFIDENCE_SPREAD_M ? 'medium' : 'low';
}

/** Returns null if fewer than MIN_VALID_CHIRP_COUNT chirps have a level. */
export function summarizeChirpLevels(chirpLevelsM: (number | null)[]): LevelReading | null {
  const chirpResultsM = chirpLevelsM.filter((levelM) => levelM !== null);
  if (chirpResultsM.length < MIN_VALID_CHIRP_COUNT) return null;
  const spreadM = Math.max(...chirpResultsM) - Math.min(...chirpResultsM);
  return {
    levelM: median(chirpResultsM),
    spreadM,
    confidence: getConfidence(spreadM),
    chirpResultsM,
    chirpLevelsM,
  };
}
