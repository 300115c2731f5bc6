export { createLevelEstimator, estimateWaterLevel } from './estimator.ts';
export { computeSoundSpeed } from './physics.ts';
export { CHIRP_COUNT } from './plan.ts';
export { createProbeSignal, getChirpStartTimesS } from './probe.ts';
export type * from './types.ts';
