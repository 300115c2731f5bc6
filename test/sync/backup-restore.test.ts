import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Well } from '@well/domain/records';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createBackup } from '../../server/src/backups/create-backup.ts';
import { restoreBackup } from '../../server/src/backups/restore-backup.ts';
import { changeOnOtherDevice, startSyncedDevice } from './support/sync-fixture.ts';
import {
  createSyncTestContext,
  HOUR_MS,
  type SyncTestContext,
} from './support/sync-test-context.ts';
import type { TestDevice } from './support/test-device.ts';

/** The setup calls fsync many times, which can exceed the default of 10 s on a busy disk. */
const SETUP_TIMEOUT_MS = 60_000;

let directory: string;
let context: SyncTestContext;
let device: TestDevice;
let well: Well;
let backupName: string;

function getStorageConfig() {
  return { dataDirectory: join(directory, 'data'), backupDirectory: join(directory, 'backups') };
}

async function syncAndRestoreBackup(): Promise<void> {
  await device.runSync();
  await context.restartServer(() =>
    restoreBackup(getStorageConfig(), backupName, context.getCurrentTime()),
  );
}

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'well-restore-'));
  context = await createSyncTestContext(getStorageConfig());
  device = await context.startDevice(0);
  well = await device.insertWell();
  await device.runSync();
  backupName = await createBackup(getStorageConfig(), context.getCurrentTime());
  context.advanceTime(HOUR_MS);
}, SETUP_TIMEOUT_MS);
afterEach(async () => {
  await context.dispose();
  await rm(directory, { recursive: true });
});

it('sends the records and photos again that the backup lacks', async () => {
  const measurement = await device.insertMeasurement(well.id);
  const photo = await device.insertPhoto(well.id);
  await syncAndRestoreBackup();

  await device.runSync();

  const other = await startSyncedDevice(context, 1);
  expect(await other.listMeasurements(well.id)).toEqual([measurement]);
  expect(await other.database.photoFiles.findUri(photo.id)).toBeDefined();
});

it('repeats a deletion that the backup lacks', async () => {
  await device.database.wells.markDeleted(well.id);
  await syncAndRestoreBackup();

  await device.runSync();

  expect(await (await startSyncedDevice(context, 1)).listWells()).toEqual([]);
});

it('keeps a newer edit that followed the restore', async () => {
  await device.database.wells.update(well.id, { name: 'Earlier' });
  await syncAndRestoreBackup();

  await changeOnOtherDevice(context, ({ database }) =>
    database.wells.update(well.id, { name: 'Later' }),
  );

  expect(await (await startSyncedDevice(context, 0)).listWells()).toMatchObject([
    { name: 'Later' },
  ]);
});

it('repeats a reset that a storage failure interrupted', async () => {
  const measurement = await device.insertMeasurement(well.id);
  await syncAndRestoreBackup();
  device.storage.failStatements(/^INSERT.*measurements/);
  await device.runSync();
  device.storage.clearFailures();

  await device.runSync();

  expect(await (await startSyncedDevice(context, 1)).listMeasurements(well.id)).toEqual([
    measurement,
  ]);
});
