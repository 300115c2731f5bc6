import { describe, expect, it } from 'vitest';

import { CHIRP_COUNT, createProbeSignal, getChirpStartTimesS } from './index.ts';

const SETTINGS = { sampleRateHz: 16_000, totalDepthM: 40, airTempC: 10 };

describe('createProbeSignal', () => {
  it.each([1, 40, 300])('lasts at most 4 s plus 1 s per 20 m in a %d m well', (totalDepthM) => {
    const probe = createProbeSignal({ ...SETTINGS, totalDepthM });

    expect(probe.length / SETTINGS.sampleRateHz).toBeLessThanOrEqual(4 + totalDepthM / 20);
  });

  it('does not grow below the deepest measurable level', () => {
    const expectedLength = createProbeSignal({ ...SETTINGS, totalDepthM: 300 }).length;

    expect(createProbeSignal({ ...SETTINGS, totalDepthM: 1000 })).toHaveLength(expectedLength);
  });

  it('stays below full scale', () => {
    expect(createProbeSignal(SETTINGS).every((sample) => Math.abs(sample) < 1)).toBe(true);
  });
});

describe('getChirpStartTimesS', () => {
  it('gives every pair of successive chirps a different interval', () => {
    const startTimesS = getChirpStartTimesS(SETTINGS);

    const intervalsS = startTimesS
      .slice(1)
      .map((timeS, index) => (timeS - startTimesS[index]!).toFixed(2));

    expect(new Set(intervalsS).size).toBe(CHIRP_COUNT - 1);
  });
});
