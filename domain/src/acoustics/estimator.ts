import { estimateFromChirps, estimateSingleChirpLevelM } from './estimate.ts';
import { CHIRP_COUNT, createMeasurementPlan } from './plan.ts';
import { createTraceExtractor } from './trace-extraction.ts';
import type {
  EstimatorProgress,
  LevelEstimate,
  LevelEstimator,
  MeasurementSettings,
} from './types.ts';

/** Returns an estimator that processes each chirp as soon as its samples have arrived. */
export function createLevelEstimator(settings: MeasurementSettings): LevelEstimator {
  const plan = createMeasurementPlan(settings);
  const extractor = createTraceExtractor(plan);
  const singleChirpLevelsM: (number | null)[] = [];

  function appendSamples(samples: Float32Array): EstimatorProgress {
    extractor.appendSamples(samples);
    const traces = extractor.getTraces();
    for (const trace of traces.slice(singleChirpLevelsM.length)) {
      singleChirpLevelsM.push(estimateSingleChirpLevelM(trace, plan));
    }
    return { processedChirpCount: traces.length, isComplete: traces.length === CHIRP_COUNT };
  }

  function getEstimate(): LevelEstimate {
    const traces = extractor.getTraces();
    const inputRms = extractor.getInputRms();
    return estimateFromChirps({ traces, singleChirpLevelsM, inputRms }, plan);
  }

  return { appendSamples, getEstimate };
}

/** Estimates the level from a whole recording. One that ends early is continued with silence. */
export function estimateWaterLevel(
  recording: Float32Array,
  settings: MeasurementSettings,
): LevelEstimate {
  const estimator = createLevelEstimator(settings);
  const silence = new Float32Array(Math.ceil(settings.sampleRateHz / 10));
  let progress = estimator.appendSamples(recording);
  while (!progress.isComplete) progress = estimator.appendSamples(silence);
  return estimator.getEstimate();
}
