import type { Trace } from './alignment.ts';
import type { DetectedEcho } from './echo-detection.ts';
import { interpolateAmplitude } from './envelope.ts';
import { computeWallLossNp } from './physics.ts';
import { getCenterHz, type MeasurementPlan } from './plan.ts';
import { PULSE_RADIUS } from './pulse-compression.ts';

/** Half the loss of a smooth pipe keeps the prediction an upper bound if the diameter is wrong. */
const MIN_WALL_LOSS_FACTOR = 0.5;
/** An echo must exceed the predicted repeats by this factor to count as a new reflector. */
const REPEAT_MARGIN = 1.5;
/** Repeats between weaker reflectors are too faint to matter. */
const MAX_REFLECTOR_COUNT = 6;

/** One more round trip between two reflectors, which repeats every echo lengthM deeper. */
type RoundTrip = { lengthM: number; gain: number };

/** Assumes that the mouth and the strongest reflector reflect everything, the worst case. */
function listRoundTrips(reflectors: DetectedEcho[], lossNpPerM: number): RoundTrip[] {
  const strongest = reflectors
    .map(({ depthM, amplitude }) => ({
      depthM,
      strength: amplitude * Math.exp(lossNpPerM * depthM),
    }))
    .sort((first, second) => second.strength - first.strength)
    .slice(0, MAX_REFLECTOR_COUNT);
  const maxStrength = strongest[0]!.strength;
  const mouth = { depthM: 0, strength: maxStrength };
  return [mouth, ...strongest].flatMap((upper) =>
    strongest
      .filter((lower) => lower.depthM > upper.depthM)
      .map((lower) => {
        const lengthM = lower.depthM - upper.depthM;
        const reflection = (upper.strength * lower.strength) / maxStrength ** 2;
        return { lengthM, gain: reflection * Math.exp(-lossNpPerM * lengthM) };
      }),
  );
}

function predictRepeatAmplitude(depthM: number, roundTrips: RoundTrip[], trace: Trace): number {
  let amplitude = 0;
  for (const { lengthM, gain } of roundTrips) {
    const sourcePosition = (depthM - lengthM) / trace.depthStepM;
    // The direct sound reaches the microphone without entering the well, so it has no repeat.
    if (sourcePosition < PULSE_RADIUS) continue;
    const sourceAmplitude = interpolateAmplitude(trace.full, sourcePosition);
    amplitude += gain * Math.max(0, sourceAmplitude - trace.noiseFloor);
  }
  return amplitude;
}

/** Keeps the echoes that further round trips between shallower reflectors cannot explain. */
export function removeRepeats(
  echoes: DetectedEcho[],
  trace: Trace,
  plan: MeasurementPlan,
): DetectedEcho[] {
  const lossNpPerM =
    MIN_WALL_LOSS_FACTOR * computeWallLossNp(plan.pipe, getCenterHz(plan.lowBand), 1);
  const reflectors: DetectedEcho[] = [];
  let roundTrips: RoundTrip[] = [];
  for (const echo of echoes) {
    if (echo.amplitude > REPEAT_MARGIN * predictRepeatAmplitude(echo.depthM, roundTrips, trace)) {
      reflectors.push(echo);
      roundTrips = listRoundTrips(reflectors, lossNpPerM);
    }
  }
  return reflectors;
}
