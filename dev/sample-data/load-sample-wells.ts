import { formatLocalTimestamp } from '@well/domain/records';
import { subDays, subMonths } from 'date-fns';
import { firstValueFrom } from 'rxjs';
import type { Database } from '../../mobile/src/database/types.ts';
import { buildSampleMeasurements } from './sample-measurements.ts';
import { buildSamplePumpingTest } from './sample-pumping-test.ts';
import { SAMPLE_WELLS } from './sample-wells.ts';

/** Inserts each sample well unless a well of that name exists. Returns the well ids by name. */
export async function loadSampleWells(
  database: Database,
  currentTime: Date,
): Promise<Record<string, string>> {
  const wellList = await firstValueFrom(database.observeWellList());
  const wellIds = new Map(wellList.map(({ well }) => [well.name, well.id]));

  for (const { passport, history, pumpingTestAgeDays } of SAMPLE_WELLS) {
    if (wellIds.has(passport.name)) continue;
    const createdAt = formatLocalTimestamp(subMonths(currentTime, history?.monthCount ?? 2));
    const well = await database.wells.insert({ ...passport, createdAt });
    wellIds.set(well.name, well.id);
    if (pumpingTestAgeDays !== undefined) {
      const startedAt = formatLocalTimestamp(subDays(currentTime, pumpingTestAgeDays));
      await database.pumpingTests.insert(buildSamplePumpingTest(well.id, startedAt));
    }
    if (history === undefined) continue;
    await database.measurements.insertMany(
      buildSampleMeasurements(history, currentTime).map((content) => ({
        ...content,
        wellId: well.id,
      })),
    );
  }
  return Object.fromEntries(wellIds);
}
