import { firstValueFrom } from 'rxjs';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { Database } from '../../mobile/src/database/types.ts';
import { createDatabaseTestContext } from '../../test/support/test-database.ts';
import { loadSampleWells } from './load-sample-wells.ts';

const CURRENT_TIME = new Date('2026-06-15T12:00:00Z');

async function openSampleDatabase(): Promise<Database> {
  const testContext = createDatabaseTestContext();
  onTestFinished(testContext.dispose);
  const database = await testContext.openDatabase();
  await loadSampleWells(database, CURRENT_TIME);
  return database;
}

async function listMeasurements(database: Database) {
  const wellList = await firstValueFrom(database.observeWellList());
  const logs = wellList.map(({ well }) =>
    firstValueFrom(database.measurements.observeByWell(well.id)),
  );
  return (await Promise.all(logs)).flat();
}

describe('loadSampleWells', () => {
  it('inserts nothing on a second call', async () => {
    const database = await openSampleDatabase();
    const expectedMeasurements = await listMeasurements(database);

    await loadSampleWells(database, CURRENT_TIME);

    expect(await firstValueFrom(database.observeWellList())).toHaveLength(4);
    expect(await listMeasurements(database)).toHaveLength(expectedMeasurements.length);
  });

  it('ends the logs shortly before currentTime', async () => {
    const measurements = await listMeasurements(await openSampleDatabase());

    const latestTimeMs = Math.max(...measurements.map(({ takenAt }) => Date.parse(takenAt)));

    expect(new Date(latestTimeMs)).toEqual(new Date('2026-06-15T10:35:00Z'));
  });
});
