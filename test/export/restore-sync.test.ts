import { expect } from 'vitest';
import { readExportRecords } from '../../mobile/src/database/archive/export-content.ts';
import { it, startSyncedDevice } from '../sync/support/sync-fixture.ts';
import { exportArchive, insertFullWell, restoreArchive } from './support/archive-actions.ts';
import { countRecords, FULL_WELL_COUNTS } from './support/count-records.ts';

it('syncs a restored well with its records and photo file', async ({ context, device }) => {
  const { well } = await insertFullWell(device.database);
  const archive = await exportArchive(device.database);
  await device.database.wells.markDeleted(well.id);
  await device.runSync();

  await restoreArchive(device.database, archive);
  await device.runSync();

  expect(await countRecords((await startSyncedDevice(context, 1)).database)).toEqual(
    FULL_WELL_COUNTS,
  );
});

it.for([
  { deleted: 'measurement', isPurged: false },
  { deleted: 'measurement', isPurged: true },
  { deleted: 'well', isPurged: false },
  { deleted: 'well', isPurged: true },
])(
  'keeps a $deleted that a guest restored after two deletions (purged: $isPurged)',
  async ({ deleted, isPurged }, { context, device }) => {
    const { database } = device;
    async function deleteAndSync() {
      const name = deleted === 'well' ? 'wells' : 'measurements';
      await database[name].markManyDeleted(
        (await readExportRecords(database))[name].map(({ id }) => id),
      );
      await device.runSync();
    }
    await insertFullWell(database);
    const archive = await exportArchive(database);
    await deleteAndSync();
    await restoreArchive(database, archive);
    await deleteAndSync();
    if (isPurged) await context.expireDeletions();
    await context.stopDevice();

    await restoreArchive(await context.getStorage(1).openDatabase(), archive);
    await (await startSyncedDevice(context, 1)).runSync();

    expect(await countRecords((await startSyncedDevice(context, 2)).database)).toEqual(
      FULL_WELL_COUNTS,
    );
  },
);

it('makes no duplicate when a purged well is restored before each sync', async ({
  context,
  device,
}) => {
  const { well } = await insertFullWell(device.database);
  const archive = await exportArchive(device.database);
  await device.database.wells.markDeleted(well.id);
  await device.runSync();
  await context.expireDeletions();
  await device.runSync();

  await restoreArchive(device.database, archive);
  await device.runSync();
  await restoreArchive(device.database, archive);
  await device.runSync();

  expect(await countRecords((await startSyncedDevice(context, 1)).database)).toEqual(
    FULL_WELL_COUNTS,
  );
});
