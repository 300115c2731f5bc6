import type { TestReading } from '../records/index.ts';

/** Returns a copy of readings with original corrected. A changed level counts as manual. */
export function correctReading(
  readings: readonly TestReading[],
  original: TestReading,
  { levelM, isExcluded }: Pick<TestReading, 'levelM' | 'isExcluded'>,
): TestReading[] {
  const stored = readings.find(
    (reading) => reading.elapsedS === original.elapsedS && reading.levelM === original.levelM,
  );
  if (!stored) {
    throw new Error(`No reading has elapsedS ${original.elapsedS} and levelM ${original.levelM}`);
  }
  const method = levelM === stored.levelM ? stored.method : 'manual';
  return readings.map((reading) =>
    reading === stored ? { ...stored, levelM, isExcluded, method } : reading,
  );
}
