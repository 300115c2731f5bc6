import type { Trace } from './alignment.ts';
import { computeFloor } from './envelope.ts';

function computeMedianEnvelope(envelopes: Float32Array[]): Float32Array {
  const column = new Float32Array(envelopes.length);
  // With an even count the lower median applies, so a pulse needs a majority of the chirps.
  const medianIndex = Math.floor((envelopes.length - 1) / 2);
  return envelopes[0]!.map((_, sampleIndex) => {
    for (let index = 0; index < envelopes.length; index++) {
      column[index] = envelopes[index]![sampleIndex]!;
    }
    return column.sort()[medianIndex]!;
  });
}

/** Returns the median of one or more traces, which drops impacts and late echoes of earlier chirps. */
export function stackTraces(traces: Trace[]): Trace {
  const full = computeMedianEnvelope(traces.map((trace) => trace.full));
  const low = computeMedianEnvelope(traces.map((trace) => trace.low));
  const { depthStepM } = traces[0]!;
  return { full, low, depthStepM, noiseFloor: computeFloor(full), chirpCount: traces.length };
}
