import type { Trace } from './alignment.ts';
import { convertToLevelM } from './chirp-levels.ts';
import type { Classification, DetectedEcho } from './echo-detection.ts';
import { computeMaximum } from './envelope.ts';
import type { MeasurementPlan } from './plan.ts';
import type { Echo, EchoTrace } from './types.ts';

const MAX_POINT_COUNT = 400;
/** More labels of one kind would overlap on a phone screen. */
const MAX_LABEL_COUNT = 3;
/** A lower peak is hard to see on the plot, so it gets no label unless it could be the water. */
const MIN_LABELLED_HEIGHT = 0.2;
/** Full height is at least this multiple of the noise floor, so that noise alone plots low. */
const MIN_FULL_SCALE_TO_NOISE_RATIO = 30;

/** Returns the envelope of the search window without the falling edge of the direct sound. */
function getVisibleEnvelope(trace: Trace, plan: MeasurementPlan): Float32Array {
  const envelope = trace.full.slice(0, Math.ceil(plan.maxLevelM / trace.depthStepM) + 1);
  const firstRiseIndex = envelope.findIndex(
    (amplitude, index) => amplitude < trace.full[index + 1]!,
  );
  return envelope.fill(0, 0, firstRiseIndex);
}

/** Scales by the square root of the amplitude, which keeps a deep echo visible beside a near one. */
export function createPlotData(
  trace: Trace,
  classification: Classification,
  plan: MeasurementPlan,
): { trace: EchoTrace; echoes: Echo[] } {
  const envelope = getVisibleEnvelope(trace, plan);
  const fullScale = Math.max(
    computeMaximum(envelope),
    MIN_FULL_SCALE_TO_NOISE_RATIO * trace.noiseFloor,
  );

  function scaleAmplitude(amplitude: number): number {
    const baseline = Math.sqrt(trace.noiseFloor);
    return Math.max(0, (Math.sqrt(amplitude) - baseline) / (Math.sqrt(fullScale) - baseline));
  }

  function labelEchoes(
    kind: Echo['kind'],
    echoes: (DetectedEcho | null)[],
    minHeight: number,
  ): Echo[] {
    return echoes
      .filter((echo) => echo !== null)
      .map((echo) => ({
        kind,
        depthM: convertToLevelM(echo.depthM, plan),
        amplitude: Math.min(1, scaleAmplitude(echo.amplitude)),
      }))
      .filter((echo) => echo.depthM <= plan.maxLevelM && echo.amplitude >= minHeight)
      .sort((first, second) => second.amplitude - first.amplitude)
      .slice(0, MAX_LABEL_COUNT);
  }

  const groupLength = Math.ceil(envelope.length / MAX_POINT_COUNT);
  const amplitudes = Array.from(
    { length: Math.ceil(envelope.length / groupLength) },
    (_, index) => {
      const startIndex = index * groupLength - Math.floor(groupLength / 2);
      return scaleAmplitude(
        computeMaximum(envelope.subarray(Math.max(0, startIndex), startIndex + groupLength)),
      );
    },
  );
  const echoes = [
    ...labelEchoes('water', [classification.water], 0),
    ...labelEchoes('fitting', [classification.alternative], 0),
    ...labelEchoes('fitting', classification.fittings, MIN_LABELLED_HEIGHT),
    ...labelEchoes('repeat', classification.repeats, MIN_LABELLED_HEIGHT),
  ].sort((first, second) => first.depthM - second.depthM);
  return { trace: { depthStepM: groupLength * trace.depthStepM, amplitudes }, echoes };
}
