import { expect } from 'vitest';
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
