import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, it } from 'vitest';
import type { Database } from '../../mobile/src/database/types.ts';
import { buildMeasurementContent, buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

let testContext: DatabaseTestContext;
let database: Database;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
});
afterEach(() => testContext.dispose());

it('keeps 5,000 measurements after closing and reopening the file', async () => {
  const well = await database.wells.insert(buildWellContent());
  const expected = await database.measurements.insertMany(
    Array.from({ length: 5000 }, (_, index) =>
      buildMeasurementContent({
        wellId: well.id,
        takenAt: new Date(Date.UTC(2020, 0, 1, index)).toISOString(),
        valueM: index / 17,
      }),
    ),
  );

  database = await testContext.openDatabase();

  const measurements = await firstValueFrom(database.measurements.observeByWell(well.id));
  expect(measurements).toHaveLength(5000);
  expect(measurements).toStrictEqual(expected);
});

it.each([
  ['quotes', `O'Brien's 6" well'); --`],
  ['NUL', 'before\u0000after'],
  ['emoji', '💧👩🏽‍🔧'],
  ['an unpaired surrogate', 'truncated \ud83d'],
  ['backslashes and line breaks', 'C:\\u0000\\n\r\n\u2028'],
  ['non-Latin scripts', 'Скважина بئر 井戸'],
  ['JSON', '{"_deleted":true}'],
])('round-trips text with %s', async (_description, notes) => {
  const { id } = await database.wells.insert(buildWellContent({ notes }));

  database = await testContext.openDatabase();

  expect(await firstValueFrom(database.wells.observeById(id))).toMatchObject({ notes });
});

it('completes a pending write before it closes', async () => {
  const pendingWell = database.wells.insert(buildWellContent());

  database = await testContext.openDatabase();

  const well = await pendingWell;
  expect(await firstValueFrom(database.wells.observeById(well.id))).toStrictEqual(well);
});

it('rejects a write after close', async () => {
  await database.close();

  await expect(database.wells.insert(buildWellContent())).rejects.toThrow('is closed');
});

it('restores a deleted record after a restart', async () => {
  const content = buildWellContent({ notes: 'Behind the barn' });
  const { id } = await database.wells.insert(content);
  await database.wells.markDeleted(id);
  database = await testContext.openDatabase();

  await database.wells.restore(id);

  expect(await firstValueFrom(database.wells.observeById(id))).toMatchObject(content);
});

it('keeps the settings after a restart', async () => {
  await database.settings.update({ unitSystem: 'us' });

  database = await testContext.openDatabase();

  expect(await firstValueFrom(database.settings.observe())).toStrictEqual({ unitSystem: 'us' });
});

it.each([/^PRAGMA/, /^SELECT/, /^CREATE TABLE.*measurements/])(
  'opens on a retry after the statement %s failed',
  async (sqlPattern) => {
    const well = await database.wells.insert(buildWellContent());
    testContext.failStatements(sqlPattern);
    await expect(testContext.openDatabase()).rejects.toThrow('disk I/O error');
    testContext.clearFailures();

    database = await testContext.openDatabase();

    expect(await firstValueFrom(database.observeWellList())).toMatchObject([{ well }]);
  },
);
