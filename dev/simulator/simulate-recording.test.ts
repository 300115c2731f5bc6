import { describe, expect, it } from 'vitest';
import { SCENARIOS, simulateRecording, type Scenario } from './index.ts';

const SAMPLE_RATE_HZ = 48_000;
const SAMPLES_PER_DEPTH_M = (2 * SAMPLE_RATE_HZ) / 337.3;

/** Returns one second of audio that starts with a 4 ms tone burst. */
function createBurst(frequencyHz: number): Float32Array {
  const burstLength = 0.004 * SAMPLE_RATE_HZ;
  const probe = new Float32Array(SAMPLE_RATE_HZ);
  for (let index = 0; index < burstLength; index++) {
    const window = Math.sin((Math.PI * index) / burstLength) ** 2;
    probe[index] = window * Math.cos((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
  }
  return probe;
}

function findPeakIndex(samples: Float32Array, startIndex: number): number {
  let peakIndex = startIndex;
  for (let index = startIndex; index < samples.length; index++) {
    if (Math.abs(samples[index]!) > Math.abs(samples[peakIndex]!)) peakIndex = index;
  }
  return peakIndex;
}

function measureLargestEcho(scenario: Scenario, { frequencyHz = 1000, elapsedS = 0 } = {}) {
  const probe = createBurst(frequencyHz);
  const recording = simulateRecording(
    probe,
    SAMPLE_RATE_HZ,
    { ...scenario, noiseRms: 0 },
    elapsedS,
  );
  const directIndex = findPeakIndex(recording, 0);
  const echoIndex = findPeakIndex(recording, directIndex + Math.round(SAMPLES_PER_DEPTH_M));
  return {
    depthM: (echoIndex - directIndex) / SAMPLES_PER_DEPTH_M,
    gain: Math.abs(recording[echoIndex]! / recording[directIndex]!),
  };
}

describe('simulateRecording', () => {
  it.each([SCENARIOS.clearEcho, SCENARIOS.deepWell])(
    'delays the echo by the round trip to $levelM m',
    (scenario) => {
      expect(measureLargestEcho(scenario).depthM).toBeCloseTo(scenario.levelM!, 1);
    },
  );

  it('returns a larger echo from the pump fitting than from the water', () => {
    expect(measureLargestEcho(SCENARIOS.installedPump).depthM).toBeCloseTo(2.4, 0);
  });

  it('attenuates high frequencies more than low ones', () => {
    const lowEcho = measureLargestEcho(SCENARIOS.deepWell, { frequencyHz: 500 });
    const highEcho = measureLargestEcho(SCENARIOS.deepWell, { frequencyHz: 1500 });

    expect(highEcho.gain).toBeLessThan(lowEcho.gain / 2);
  });

  it('lowers the level by 63 % of the drawdown after one time constant', () => {
    const echo = measureLargestEcho(SCENARIOS.fallingLevel, { elapsedS: 240 });

    expect(echo.depthM).toBeCloseTo(23.79, 1);
  });

  it('derives the noise from the seed alone', () => {
    const recordSilence = (seed: number) =>
      simulateRecording(new Float32Array(100), SAMPLE_RATE_HZ, { ...SCENARIOS.clearEcho, seed });

    expect(recordSilence(1)).toEqual(recordSilence(1));
    expect(recordSilence(1)).not.toEqual(recordSilence(2));
  });

  it('clips loud noise to full scale', () => {
    const recording = simulateRecording(createBurst(1000), SAMPLE_RATE_HZ, SCENARIOS.tooNoisy);

    expect(Math.abs(recording[findPeakIndex(recording, 0)]!)).toBe(1);
  });
});
