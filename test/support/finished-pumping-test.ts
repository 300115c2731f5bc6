import type { PumpingTest, RecordContent } from '@well/domain/records';
import { buildSamplePumpingTest } from '../../dev/sample-data/sample-pumping-test.ts';
import { buildMeasurement } from './factories.ts';

/** 30 readings at 18 m³/h in an aquifer of 50 m²/day. The one at 40 min is excluded. */
export function buildFinishedTestContent(
  wellId: string,
  overrides: Partial<RecordContent<PumpingTest>> = {},
): RecordContent<PumpingTest> {
  return { ...buildSamplePumpingTest(wellId, '2026-06-03T09:00:00+02:00'), ...overrides };
}

export function buildFinishedTest(overrides: Partial<PumpingTest> = {}): PumpingTest {
  const { id, wellId, updatedAt, writeId, deleted } = buildMeasurement();
  return { id, updatedAt, writeId, deleted, ...buildFinishedTestContent(wellId, overrides) };
}
