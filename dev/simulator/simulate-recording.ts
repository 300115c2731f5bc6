import { listEchoPaths } from './echo-paths.ts';
import { computeAttenuatedSignal, computeSpeakerOutput } from './filters.ts';
import { createNoiseGenerator } from './noise.ts';
import { computeLevelM } from './scenarios.ts';
import type { Scenario } from './types.ts';

/** Amplitude of a lossless echo relative to the direct sound. The rest misses the casing. */
const CASING_COUPLING = 0.3;

/** Delays are in samples, and apply to the first and the last sample of the signal. */
type Arrival = { gain: number; startDelay: number; endDelay: number };

/** Adds signal to recording, interpolating linearly between samples. */
function addArrival(recording: Float32Array, signal: Float32Array, arrival: Arrival): void {
  const step = 1 + (arrival.endDelay - arrival.startDelay) / signal.length;
  for (let index = 0; index < signal.length; index++) {
    const position = arrival.startDelay + index * step;
    const outputIndex = position | 0;
    if (outputIndex + 1 >= recording.length) return;
    const fraction = position - outputIndex;
    const sample = arrival.gain * signal[index]!;
    recording[outputIndex]! += (1 - fraction) * sample;
    recording[outputIndex + 1]! += fraction * sample;
  }
}

function clipSample(sample: number): number {
  if (sample > 1) return 1;
  return sample < -1 ? -1 : sample;
}

/**
 * Returns what the microphone records until the probe ends. elapsedS is the time from the
 * scenario's start to the probe's, which determines the level under a running pump.
 */
export function simulateRecording(
  probe: Float32Array,
  sampleRateHz: number,
  scenario: Scenario,
  elapsedS = 0,
): Float32Array {
  const latencySamples = Math.round(scenario.latencyS * sampleRateHz);
  const generateNoise = createNoiseGenerator(scenario.noiseRms, scenario.seed);
  const recording = generateNoise(latencySamples + probe.length);
  const speakerOutput = computeSpeakerOutput(probe, sampleRateHz);
  addArrival(recording, speakerOutput, {
    gain: scenario.speakerGain,
    startDelay: latencySamples,
    endDelay: latencySamples,
  });

  // The ideal gas law, independent of the linear approximation that the estimator uses.
  const soundSpeedMPerS = 331.3 * Math.sqrt(1 + scenario.airTempC / 273.15);
  const samplesPerDepthM = (2 * sampleRateHz) / soundSpeedMPerS;
  const endS = elapsedS + probe.length / sampleRateHz;
  const startPaths = listEchoPaths(scenario.fittings, computeLevelM(scenario, elapsedS));
  const endPaths = listEchoPaths(scenario.fittings, computeLevelM(scenario, endS));

  for (const [pathIndex, path] of startPaths.entries()) {
    const echo = computeAttenuatedSignal(speakerOutput, sampleRateHz, {
      distanceM: 2 * path.depthM,
      radiusM: scenario.casingDiameterMm / 2000,
    });
    addArrival(recording, echo, {
      gain: scenario.speakerGain * CASING_COUPLING * path.gain,
      startDelay: latencySamples + path.depthM * samplesPerDepthM,
      endDelay: latencySamples + endPaths[pathIndex]!.depthM * samplesPerDepthM,
    });
  }
  return recording.map(clipSample);
}
