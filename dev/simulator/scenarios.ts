import type { Scenario } from './types.ts';

const DEFAULTS: Omit<Scenario, 'label'> = {
  levelM: 20,
  totalDepthM: 40,
  casingDiameterMm: 150,
  airTempC: 10,
  fittings: [],
  latencyS: 0.137,
  speakerGain: 0.4,
  noiseRms: 0.02,
  seed: 1,
};

export const SCENARIOS = {
  clearEcho: { ...DEFAULTS, label: 'Clear echo at 20 m' },
  installedPump: {
    ...DEFAULTS,
    label: 'Loud pump fitting, water at 28.4 m',
    levelM: 28.4,
    fittings: [
      { depthM: 2.4, lengthM: 0.08, blockedAreaFraction: 0.5 },
      { depthM: 15, lengthM: 0.04, blockedAreaFraction: 0.2 },
    ],
  },
  deepWell: { ...DEFAULTS, label: 'Deep well, water at 120 m', levelM: 120, totalDepthM: 150 },
  fallingLevel: {
    ...DEFAULTS,
    label: 'Pump running, falling from 20 m',
    drawdown: { finalM: 6, timeConstantS: 240 },
    noiseRms: 0.05,
  },
  ambiguousEchoes: {
    ...DEFAULTS,
    label: 'Two plausible echoes, 12 m and 20 m',
    fittings: [{ depthM: 12, lengthM: 0.2, blockedAreaFraction: 0.6 }],
  },
  lowConfidence: {
    ...DEFAULTS,
    label: 'Falling fast, low confidence',
    drawdown: { finalM: 15, timeConstantS: 100 },
  },
  unsteadyLevel: {
    ...DEFAULTS,
    label: 'Falling too fast to measure',
    drawdown: { finalM: 15, timeConstantS: 30 },
  },
  noWaterEcho: { ...DEFAULTS, label: 'No water echo', levelM: null },
  tooNoisy: { ...DEFAULTS, label: 'Too noisy', noiseRms: 2 },
  mutedSpeaker: { ...DEFAULTS, label: 'Muted speaker', speakerGain: 0, noiseRms: 0.002 },
  waterTooClose: { ...DEFAULTS, label: 'Water nearer than 1 m', levelM: 0.6 },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** Returns the true level at elapsedS after the scenario's start, or null without water. */
export function computeLevelM({ levelM, drawdown }: Scenario, elapsedS: number): number | null {
  if (levelM === null || drawdown === undefined) return levelM;
  return levelM + drawdown.finalM * (1 - Math.exp(-elapsedS / drawdown.timeConstantS));
}
