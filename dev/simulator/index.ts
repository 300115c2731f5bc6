export { createNoiseGenerator } from './noise.ts';
export { SCENARIO_NAMES, SCENARIOS, type ScenarioName } from './scenarios.ts';
export { simulateRecording } from './simulate-recording.ts';
export type { Scenario } from './types.ts';
