import { forEachInChunks } from './chunks.ts';
import type { ImportedMeasurement } from './types.ts';

/** In m and m³/h. Covers a stored value that a spreadsheet has rounded to two decimals. */
const ROUNDING_TOLERANCE = 0.0051;

function getTimeKey({ kind, takenAt }: ImportedMeasurement): string {
  return `${kind} ${Math.floor(Date.parse(takenAt) / 1000)}`;
}

function getExactKey(measurement: ImportedMeasurement): string {
  return [getTimeKey(measurement), measurement.valueM, measurement.flowM3h].join();
}

function isClose(first: number | undefined, second: number | undefined): boolean {
  if (first === undefined || second === undefined) return first === second;
  return Math.abs(first - second) <= ROUNDING_TOLERANCE;
}

/** A duplicate has the kind, the instant and the values of a stored or already added measurement. */
export async function createDuplicateIndex(storedMeasurements: readonly ImportedMeasurement[]) {
  const exactKeys = new Set<string>();
  const storedByTimeKey = new Map<string, ImportedMeasurement[]>();
  await forEachInChunks(storedMeasurements, (measurement) => {
    exactKeys.add(getExactKey(measurement));
    const timeKey = getTimeKey(measurement);
    const group = storedByTimeKey.get(timeKey) ?? [];
    group.push(measurement);
    storedByTimeKey.set(timeKey, group);
  });

  /** Returns false for a duplicate. */
  function addIfAbsent(measurement: ImportedMeasurement): boolean {
    const exactKey = getExactKey(measurement);
    if (exactKeys.has(exactKey)) return false;
    exactKeys.add(exactKey);
    return !storedByTimeKey
      .get(getTimeKey(measurement))
      ?.some(
        ({ valueM, flowM3h }) =>
          isClose(valueM, measurement.valueM) && isClose(flowM3h, measurement.flowM3h),
      );
  }

  return { addIfAbsent };
}
