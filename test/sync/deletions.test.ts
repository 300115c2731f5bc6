import { firstValueFrom } from 'rxjs';
import { describe, expect, vi } from 'vitest';
import { changeOnOtherDevice, it, startSyncedDevice } from './support/sync-fixture.ts';
import { YEAR_MS, type SyncTestContext } from './support/sync-test-context.ts';

/** Restarts device 0 with its clock a year ahead, and lets the delayed local purge run. */
async function runLocalPurge(context: SyncTestContext) {
  context.setClockError(0, YEAR_MS);
  vi.useFakeTimers({ shouldAdvanceTime: true });
  try {
    const device = await context.startDevice(0);
    await vi.advanceTimersByTimeAsync(60_000);
    return device;
  } finally {
    vi.useRealTimers();
  }
}

it('erases a well from the device once the server has purged it', async ({ context, well }) => {
  await changeOnOtherDevice(context, ({ database }) => database.wells.markDeleted(well.id));
  await context.expireDeletions();

  const device = await startSyncedDevice(context, 0);
  await device.close();

  expect(device.storage.isOnDisk(well.name)).toBe(false);
});

it('keeps an unpushed deletion although the clock jumps a year ahead', async ({
  context,
  device,
  well,
}) => {
  await device.database.wells.markDeleted(well.id);

  await (await runLocalPurge(context)).runSync();

  expect(await (await startSyncedDevice(context, 1)).listWells()).toEqual([]);
});

it('does not revive a purged measurement when its orphaned well is kept', async ({
  context,
  device,
  well,
}) => {
  const { id } = await device.insertMeasurement(well.id);
  await device.runSync();
  const unsynced = await device.insertMeasurement(well.id);
  await changeOnOtherDevice(context, ({ database }) => database.measurements.markDeleted(id));
  await context.expireDeletions();
  await changeOnOtherDevice(context, ({ database }) => database.wells.markDeleted(well.id));
  const restarted = await startSyncedDevice(context, 0);

  await restarted.engine.resolveOrphanedWell(well.id, 'keep');

  expect(await restarted.listMeasurements(well.id)).toEqual([unsynced]);
});

it('keeps the records of an orphaned well that is purged during the pull', async ({
  context,
  device,
  well,
}) => {
  const { id } = await device.insertMeasurement(well.id);
  await device.runSync();
  await device.database.measurements.update(id, { note: 'Unsynced' });
  await changeOnOtherDevice(context, ({ database }) => database.wells.markDeleted(well.id));
  const restarted = await context.startDevice(0);

  const { pendingIds } = await restarted.runSync(async (path, sendRequest) => {
    if (path.includes('collection=measurements')) await context.expireDeletions();
    return sendRequest();
  });

  expect(pendingIds).toEqual(new Set([id]));
});

describe.each(['deleted', 'purged'])('unsynced records of a well that is %s elsewhere', (state) => {
  async function createOrphan(context: SyncTestContext, wellId: string) {
    const device = await context.startDevice(0);
    await device.insertMeasurement(wellId, 'Synced');
    await device.runSync();
    await device.insertMeasurement(wellId, 'Unsynced');
    await device.insertPhoto(wellId);
    await changeOnOtherDevice(context, ({ database }) => database.wells.markDeleted(wellId));
    if (state === 'purged') await context.expireDeletions();
    return startSyncedDevice(context, 0);
  }

  it('still offers the choice after the clock jumps a year ahead', async ({ context, well }) => {
    await createOrphan(context, well.id);

    const { orphanedWells } = await (await runLocalPurge(context)).runSync();

    expect(orphanedWells).toEqual([{ wellId: well.id, name: well.name, recordCount: 2 }]);
  });

  it('sends the kept well with its records and photo to other devices', async ({
    context,
    well,
  }) => {
    const device = await createOrphan(context, well.id);

    await device.engine.resolveOrphanedWell(well.id, 'keep');
    await device.runSync();

    const other = await startSyncedDevice(context, 1);
    const [keptWell] = await other.listWells();
    const [photo] = await firstValueFrom(other.database.photos.observeByWell(keptWell!.id));
    expect(await other.listMeasurements(keptWell!.id)).toMatchObject([
      { note: 'Synced' },
      { note: 'Unsynced' },
    ]);
    expect(await other.database.photoFiles.findUri(photo!.id)).toBeDefined();
  });

  it('makes no duplicate when keeping is repeated after a storage failure', async ({
    context,
    well,
  }) => {
    const device = await createOrphan(context, well.id);
    device.storage.failStatements(state === 'purged' ? /^INSERT.*photos/ : /^INSERT.*wells/);
    await expect(device.engine.resolveOrphanedWell(well.id, 'keep')).rejects.toThrow();
    device.storage.clearFailures();

    await device.engine.resolveOrphanedWell(well.id, 'keep');

    const wells = await device.listWells();
    expect(wells).toHaveLength(1);
    expect(await device.listMeasurements(wells[0]!.id)).toHaveLength(2);
  });

  it('leaves nothing pending after a discard', async ({ context, well }) => {
    const device = await createOrphan(context, well.id);

    await device.engine.resolveOrphanedWell(well.id, 'discard');

    expect(await device.runSync()).toMatchObject({ pendingIds: new Set(), orphanedWells: [] });
    expect(await device.listWells()).toEqual([]);
  });
});

it('offers to keep a synced measurement when an earlier deletion of its well arrives late', async ({
  context,
  device,
  well,
}) => {
  await device.database.wells.markDeleted(well.id);
  const secondDevice = await startSyncedDevice(context, 1);
  context.advanceTime(60_000);
  await secondDevice.insertMeasurement(well.id);
  await secondDevice.runSync();
  await startSyncedDevice(context, 0);

  const { orphanedWells } = await (await context.startDevice(1)).runSync();

  expect(orphanedWells).toEqual([{ wellId: well.id, name: well.name, recordCount: 1 }]);
});
