import { describe, expect, it } from 'vitest';

import {
  createProbeSignal,
  estimateWaterLevel,
  type LevelEstimate,
  type MeasurementSettings,
} from '@well/domain/acoustics';

import { type Scenario, SCENARIOS, simulateRecording } from '../../dev/simulator/index.ts';

function measureWell(
  scenario: Scenario,
  overrides: Partial<MeasurementSettings> = {},
): LevelEstimate {
  const settings = { ...scenario, sampleRateHz: 48_000, ...overrides };
  const recording = simulateRecording(createProbeSignal(settings), settings.sampleRateHz, scenario);
  return estimateWaterLevel(recording, settings);
}

/** Matches a number within 0.05 of levelM. */
function matchLevel(levelM: number): unknown {
  return expect.closeTo(levelM, 1);
}

describe.each([16_000, 48_000])('the named scenarios at %d Hz', (sampleRateHz) => {
  it.each([
    ['clearEcho', 20],
    ['installedPump', 28.4],
    ['deepWell', 120],
    ['fallingLevel', 20.07],
  ] as const)('measures %s as %d m', (name, levelM) => {
    expect(measureWell(SCENARIOS[name], { sampleRateHz })).toMatchObject({
      status: 'ok',
      levelM: matchLevel(levelM),
      confidence: 'high',
    });
  });

  it.each([
    ['noWaterEcho', 'no_water_echo'],
    ['tooNoisy', 'too_noisy'],
    ['mutedSpeaker', 'no_sound'],
    ['waterTooClose', 'water_too_close'],
  ] as const)('fails on %s with %s', (name, reason) => {
    expect(measureWell(SCENARIOS[name], { sampleRateHz })).toMatchObject({
      status: 'failed',
      reason,
    });
  });
});

describe('a well with fittings', () => {
  const scenario = SCENARIOS.installedPump;

  it('labels the fittings, the water and the repeat below it', () => {
    const labels = measureWell(scenario).echoes.map(({ kind, depthM }) => [
      kind,
      Math.round(depthM),
    ]);

    expect(labels).toEqual(
      expect.arrayContaining([
        ['fitting', 2],
        ['fitting', 15],
        ['water', 28],
        ['repeat', 31],
      ]),
    );
  });

  it('does not report a fitting when no water lies behind it', () => {
    expect(measureWell({ ...scenario, levelM: null })).toMatchObject({ reason: 'no_water_echo' });
  });

  it('does not report a fitting when the water lies below the passport depth', () => {
    expect(measureWell(scenario, { totalDepthM: 20 })).toMatchObject({ reason: 'no_water_echo' });
  });

  it.each([undefined, 100, 300])(
    'finds the water when casingDiameterMm is given as %s',
    (casingDiameterMm) => {
      expect(measureWell(scenario, { casingDiameterMm })).toMatchObject({
        levelM: matchLevel(28.4),
      });
    },
  );
});

describe('a recording dominated by noise', () => {
  it('fails with too_noisy when loud noise hides the direct sound', () => {
    expect(measureWell({ ...SCENARIOS.tooNoisy, speakerGain: 0.001 })).toMatchObject({
      reason: 'too_noisy',
    });
  });

  it('fails with no_sound when the chirps are barely audible in a quiet place', () => {
    expect(measureWell({ ...SCENARIOS.mutedSpeaker, speakerGain: 0.0005 })).toMatchObject({
      reason: 'no_sound',
    });
  });
});

it('offers no choice between two positions of a fast-moving level', () => {
  expect(measureWell(SCENARIOS.lowConfidence)).toMatchObject({ confidence: 'low', candidates: [] });
});
