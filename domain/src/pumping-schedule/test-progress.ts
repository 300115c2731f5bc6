import type { PumpingTest, TestReading } from '../records/index.ts';

export type TestProgress = Pick<
  PumpingTest,
  | 'staticLevelM'
  | 'flowM3h'
  | 'casingDiameterMm'
  | 'plannedDurationS'
  | 'pumpingDurationS'
  | 'readings'
>;

export type TimedLevel = Pick<TestReading, 'elapsedS' | 'levelM'>;

export function computeElapsedS({ startedAt }: Pick<PumpingTest, 'startedAt'>, time: Date): number {
  return Math.max(0, time.getTime() - Date.parse(startedAt)) / 1000;
}

/** Omits excluded readings. */
export function listPumpingReadings({
  readings,
  pumpingDurationS = Infinity,
}: TestProgress): TestReading[] {
  return readings.filter(({ elapsedS, isExcluded }) => !isExcluded && elapsedS <= pumpingDurationS);
}

/** Omits excluded readings. */
export function listRecoveryReadings({
  readings,
  pumpingDurationS = Infinity,
}: TestProgress): TestReading[] {
  return readings.filter(({ elapsedS, isExcluded }) => !isExcluded && elapsedS > pumpingDurationS);
}

/** Returns the last included reading up to endS or, without one, the static level. */
export function getLatestLevel(test: TestProgress, endS = Infinity): TimedLevel {
  const readings = test.readings.filter(
    ({ elapsedS, isExcluded }) => !isExcluded && elapsedS <= endS,
  );
  return readings.at(-1) ?? { elapsedS: 0, levelM: test.staticLevelM };
}

/** Keeps a stored reading with the same elapsedS, so that a repeated write changes nothing. */
export function insertReading(readings: TestReading[], reading: TestReading): TestReading[] {
  if (readings.some(({ elapsedS }) => elapsedS === reading.elapsedS)) return readings;
  return [...readings, reading].sort((first, second) => first.elapsedS - second.elapsedS);
}
