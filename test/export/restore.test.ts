import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { readExportRecords } from '../../mobile/src/database/archive/export-content.ts';
import {
  reassignDeletedIds,
  reassignPurgedIds,
} from '../../mobile/src/database/archive/reassign-ids.ts';
import { purgeExpiredRecords } from '../../mobile/src/database/purge.ts';
import type { Database } from '../../mobile/src/database/types.ts';
import { buildMeasurement, buildWell, generateSequentialId } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';
import {
  buildArchive,
  exportArchive,
  insertFullWell,
  restoreArchive,
} from './support/archive-actions.ts';
import { countRecords, FULL_WELL_COUNTS } from './support/count-records.ts';

const LOGO = { reportLogoDataUri: 'data:image/png;base64,AAAA' };

let testContext: DatabaseTestContext;
let database: Database;
let original: Awaited<ReturnType<typeof insertFullWell>>;
let archive: Buffer;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
  original = await insertFullWell(database);
  archive = await exportArchive(database);
  testContext.setCurrentTime('2026-06-20T12:00:00Z');
});
afterEach(() => testContext.dispose());

async function switchToEmptyDevice() {
  await testContext.dispose();
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
}

const listWells = async () => (await readExportRecords(database)).wells;

async function readSnapshot() {
  const records = await readExportRecords(database);
  return {
    records,
    files: await Promise.all(records.photos.map(({ id }) => database.photoFiles.readBytes(id))),
    deviceSettings: await firstValueFrom(database.deviceSettings.observe()),
  };
}

async function deleteWellAndRestore() {
  await database.wells.markManyDeleted((await listWells()).map(({ id }) => id));
  await restoreArchive(database, archive);
}

function buildRenamedArchive(updatedAt: string) {
  const well = { ...original.well, name: 'Renamed', updatedAt, writeId: generateSequentialId() };
  return buildArchive({ wells: [well] });
}

it('restores the same records, files, settings and logo on an empty device', async () => {
  await database.settings.update({ unitSystem: 'us', reportFirmName: 'Aqua' });
  await database.deviceSettings.update(LOGO);
  const expected = await readSnapshot();
  archive = await exportArchive(database);
  await switchToEmptyDevice();

  await restoreArchive(database, archive);

  expect(await readSnapshot()).toEqual(expected);
});

it('does not transfer wellOrder to another device', async () => {
  await database.deviceSettings.update({ ...LOGO, wellOrder: 'name' });
  archive = await exportArchive(database);
  await switchToEmptyDevice();

  await restoreArchive(database, archive);

  expect((await readSnapshot()).deviceSettings).toEqual(LOGO);
});

it('restores a deleted measurement under its successor id', async () => {
  const { measurement } = original;
  await database.measurements.markDeleted(measurement.id);

  await restoreArchive(database, archive);

  expect((await readExportRecords(database)).measurements).toEqual([
    { ...measurement, id: `0001${measurement.id.slice(4)}` },
  ]);
});

it.each([1, 2, 3])('restores a well with its records after %i deletions', async (count) => {
  for (let index = 0; index < count; index++) await deleteWellAndRestore();

  expect(await countRecords(database)).toEqual(FULL_WELL_COUNTS);
});

it('changes nothing in a second restore', async () => {
  await deleteWellAndRestore();
  const expected = await readSnapshot();

  await restoreArchive(database, archive);

  expect(await readSnapshot()).toEqual(expected);
});

it('makes no duplicate after the original ids have been purged', async () => {
  await deleteWellAndRestore();
  await purgeExpiredRecords(database.replica.stores, new Date('2027-01-01'));

  await restoreArchive(database, archive);

  expect(await countRecords(database)).toEqual(FULL_WELL_COUNTS);
});

it('keeps a well and its successor apart when the archive holds both', async () => {
  await deleteWellAndRestore();
  await database.wells.restore(original.well.id);
  archive = await exportArchive(database);

  await deleteWellAndRestore();
  await restoreArchive(database, archive);

  expect(await countRecords(database)).toMatchObject({ wells: 2, measurements: 2 });
});

it('keeps a newer local edit', async () => {
  const edited = await database.wells.update(original.well.id, { name: 'Edited' });

  await restoreArchive(database, archive);

  expect(await listWells()).toEqual([edited]);
});

it('replaces an older local version', async () => {
  await restoreArchive(database, await buildRenamedArchive('2026-06-16T00:00:00.000Z'));

  expect(await listWells()).toMatchObject([{ name: 'Renamed' }]);
});

it('keeps the local version when the archived one is dated in the future', async () => {
  await restoreArchive(database, await buildRenamedArchive('2030-01-01T00:00:00.000Z'));

  expect(await listWells()).toEqual([original.well]);
});

it.each(['wells', 'measurements', 'photos'])(
  'completes a restore that failed at %s',
  async (name) => {
    await database.wells.markDeleted(original.well.id);
    testContext.failStatements(new RegExp(`^INSERT OR REPLACE INTO "${name}-`));
    await expect(restoreArchive(database, archive)).rejects.toThrow('disk I/O error');
    testContext.clearFailures();
    database = await testContext.openDatabase();

    await restoreArchive(database, archive);

    expect(await countRecords(database)).toEqual(FULL_WELL_COUNTS);
  },
);

it('restores the missing file of an existing photo', async () => {
  await database.replica.photoFiles.deleteAllFiles();

  await restoreArchive(database, archive);

  expect(await countRecords(database)).toEqual(FULL_WELL_COUNTS);
});

it('restores only the settings on the allowlist', async () => {
  await database.settings.update({
    unitSystem: 'us',
    disclaimerAcceptedAt: '2026-06-01T08:00:00Z',
  });
  archive = await exportArchive(database);
  await switchToEmptyDevice();

  await restoreArchive(database, archive);

  expect(await firstValueFrom(database.settings.observe())).toEqual({ unitSystem: 'us' });
});

it('keeps a deleted well excluded from the map', async () => {
  await database.wells.update(original.well.id, { excludeFromMap: true });

  await deleteWellAndRestore();

  expect(await listWells()).toMatchObject([{ excludeFromMap: true }]);
});

it.each([
  ['a record without its well', { measurements: [buildMeasurement()] }, {}],
  ['a logo that is no image', {}, { reportLogoDataUri: 'file:///logo.png' }],
])('writes nothing from an archive with %s', async (_, records, overrides) => {
  const invalidArchive = await buildArchive({ wells: [buildWell()], ...records }, overrides);

  await expect(restoreArchive(database, invalidArchive)).rejects.toMatchObject({
    reason: 'damaged',
  });

  expect(await listWells()).toEqual([original.well]);
});

it('moves a restored well and its records off a purged id', async () => {
  await switchToEmptyDevice();
  await restoreArchive(database, archive);

  await reassignPurgedIds(database.replica, 'wells', [original.well.id]);

  expect(await listWells()).toMatchObject([{ id: `0001${original.well.id.slice(4)}` }]);
  expect(await countRecords(database)).toEqual(FULL_WELL_COUNTS);
});

it('leaves the id of a well that was not restored', async () => {
  await reassignDeletedIds(database.replica, 'wells', [{ ...original.well, deleted: true }]);

  expect(await listWells()).toEqual([original.well]);
});
