import type { Trace } from './alignment.ts';
import { convertToLevelM, measureChirpLevelsM, summarizeChirpLevels } from './chirp-levels.ts';
import type { Classification, DetectedEcho } from './echo-detection.ts';
import { diagnoseFailure } from './failure.ts';
import { classifyPipeEchoes } from './pipe-classification.ts';
import { type MeasurementPlan, MIN_LEVEL_M } from './plan.ts';
import { createPlotData } from './plot-data.ts';
import { classifyShaftEchoes } from './shaft-classification.ts';
import { stackTraces } from './stacking.ts';
import type { LevelEstimate, LevelReading } from './types.ts';

/** Closer readings are one moving surface, or the two ends of one fitting. */
const MIN_CANDIDATE_DISTANCE_M = 0.75;

/** Both arrays have one entry per processed chirp. */
type ProcessedChirps = {
  traces: (Trace | null)[];
  singleChirpLevelsM: (number | null)[];
  inputRms: number;
};

/** Classifies the whole trace, so that water below the search window is not replaced by a fitting. */
function classifyEchoes(trace: Trace, plan: MeasurementPlan): Classification {
  const restrictToWindow = (echo: DetectedEcho | null) =>
    echo && echo.depthM >= MIN_LEVEL_M && convertToLevelM(echo.depthM, plan) <= plan.maxLevelM
      ? echo
      : null;
  const classification = plan.isWideShaft
    ? classifyShaftEchoes(trace)
    : classifyPipeEchoes(trace, plan);
  return {
    ...classification,
    water: restrictToWindow(classification.water),
    alternative: restrictToWindow(classification.alternative),
  };
}

/** Returns the level that one chirp gives without the others. */
export function estimateSingleChirpLevelM(
  trace: Trace | null,
  plan: MeasurementPlan,
): number | null {
  const water = trace && classifyEchoes(trace, plan).water;
  return water && convertToLevelM(water.depthM, plan);
}

function capConfidence(reading: LevelReading): LevelReading {
  return reading.confidence === 'high' ? { ...reading, confidence: 'medium' } : reading;
}

function listCandidates(reading: LevelReading, alternative: LevelReading): LevelReading[] {
  const isDistinct = Math.abs(reading.levelM - alternative.levelM) >= MIN_CANDIDATE_DISTANCE_M;
  return isDistinct ? [reading, alternative].map(capConfidence) : [];
}

/** Combines the chirps processed so far. */
export function estimateFromChirps(
  { traces, singleChirpLevelsM, inputRms }: ProcessedChirps,
  plan: MeasurementPlan,
): LevelEstimate {
  const failure = { status: 'failed' as const, chirpLevelsM: [...singleChirpLevelsM] };
  const validTraces = traces.filter((trace) => trace !== null);
  if (validTraces.length === 0) {
    const trace = { depthStepM: plan.maxLevelM, amplitudes: [0, 0] };
    return {
      ...failure,
      reason: diagnoseFailure(null, singleChirpLevelsM, inputRms),
      trace,
      echoes: [],
    };
  }

  const stackedTrace = stackTraces(validTraces);
  const classification = classifyEchoes(stackedTrace, plan);
  const plotData = createPlotData(stackedTrace, classification, plan);
  const measureEcho = (echo: DetectedEcho | null) =>
    echo && summarizeChirpLevels(measureChirpLevelsM(echo, traces, plan));
  const reading = measureEcho(classification.water);
  const alternativeReading = measureEcho(classification.alternative);
  if (!reading) {
    const reason = diagnoseFailure(stackedTrace, singleChirpLevelsM, inputRms);
    return { ...failure, reason, ...plotData };
  }
  const candidates = alternativeReading ? listCandidates(reading, alternativeReading) : [];
  const confidence = alternativeReading || classification.isUncertain ? 'low' : reading.confidence;
  return { status: 'ok', ...reading, confidence, candidates, ...plotData };
}
