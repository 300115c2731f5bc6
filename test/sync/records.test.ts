import { PULL_PAGE_SIZE, type PushRequest } from '@well/domain/sync';
import { firstValueFrom } from 'rxjs';
import { expect } from 'vitest';
import { buildMeasurementContent } from '../support/factories.ts';
import { changeOnOtherDevice, it, startSyncedDevice } from './support/sync-fixture.ts';
import { HOUR_MS, YEAR_MS } from './support/sync-test-context.ts';
import { losePushResponses, type TestDevice } from './support/test-device.ts';

/** Stores a record that only a build with other validation rules could have written. */
async function insertInvalidMeasurement(device: TestDevice, wellId: string): Promise<string> {
  const { id } = await device.insertMeasurement(wellId);
  const store = device.database.replica.stores.measurements;
  const previous = (await store.findByIds([id]))[0]!;
  await store.writeDocuments([
    { previous, document: { ...previous, record: { ...previous.record, valueM: 1e9 } } },
  ]);
  return id;
}

it('marks an offline write as pending', async ({ device, well }) => {
  const { id } = await device.insertMeasurement(well.id);

  await device.engine.syncNow();

  expect(await device.getStatus()).toMatchObject({
    activity: 'offline',
    pendingIds: new Set([id]),
  });
});

it('keeps the time of the last sync across a restart', async ({ context, device }) => {
  await device.runSync();

  const restarted = await context.startDevice(0);

  expect((await restarted.getStatus()).lastSyncedAt).toBe(context.getCurrentTime().toISOString());
});

it('acknowledges a push whose response was lost', async ({ device, well }) => {
  await device.insertMeasurement(well.id);
  await device.runSync(losePushResponses);

  expect(await device.runSync()).toMatchObject({ activity: 'idle', pendingIds: new Set() });
});

it('keeps a record pending that is edited during its push', async ({ device, well }) => {
  await device.database.wells.update(well.id, { name: 'First' });

  const status = await device.runSync(async (path, sendRequest) => {
    if (path === '/sync/push') await device.database.wells.update(well.id, { name: 'Second' });
    return sendRequest();
  });

  expect(status.pendingIds).toEqual(new Set([well.id]));
});

it('reports an invalid record and pushes the others', async ({ device, well }) => {
  const id = await insertInvalidMeasurement(device, well.id);
  await device.insertMeasurement(well.id);

  expect(await device.runSync()).toMatchObject({
    pendingIds: new Set([id]),
    rejectedRecords: [{ collection: 'measurements', id, wellId: well.id }],
  });
});

it('pushes a rejected record again after an edit', async ({ device, well }) => {
  const id = await insertInvalidMeasurement(device, well.id);
  await device.runSync();

  await device.database.measurements.update(id, { valueM: 10 });

  expect(await device.runSync()).toMatchObject({ pendingIds: new Set(), rejectedRecords: [] });
});

it('retries a measurement that reaches the server before its well', async ({ device }) => {
  await device.insertWell();

  const status = await device.runSync(async (path, sendRequest) => {
    if (path === '/sync/push') {
      device.setRequestHook(undefined);
      await device.insertMeasurement((await device.insertWell()).id);
    }
    return sendRequest();
  });

  expect(status).toMatchObject({ activity: 'idle', pendingIds: new Set() });
});

it('splits a batch that exceeds the body size limit', async ({ device, well }) => {
  for (let index = 0; index < 5; index++) await device.insertMeasurement(well.id);

  const status = await device.runSync(async (path, sendRequest, { body }) => {
    const isTooLarge =
      path === '/sync/push' && (JSON.parse(body as string) as PushRequest).records.length > 2;
    return isTooLarge ? new Response(null, { status: 413 }) : sendRequest();
  });

  expect(status.pendingIds).toEqual(new Set());
});

it.for([YEAR_MS, -YEAR_MS])(
  'lets the later edit win on a clock that is off by %i ms',
  async (errorMs, { context, well }) => {
    await changeOnOtherDevice(context, ({ database }) =>
      database.wells.update(well.id, { name: 'Earlier' }),
    );
    context.advanceTime(HOUR_MS);
    context.setClockError(0, errorMs);
    const device = await context.startDevice(0);
    await device.database.wells.update(well.id, { name: 'Later' });

    await device.runSync();

    expect(await (await startSyncedDevice(context, 1)).listWells()).toMatchObject([
      { name: 'Later' },
    ]);
  },
);

it('lets an earlier edit lose although its clock is a year ahead', async ({
  context,
  device,
  well,
}) => {
  context.setClockError(0, YEAR_MS);
  await device.database.wells.update(well.id, { name: 'Earlier' });

  await changeOnOtherDevice(context, ({ database }) =>
    database.wells.update(well.id, { name: 'Later' }),
  );

  expect(await (await startSyncedDevice(context, 0)).listWells()).toMatchObject([
    { name: 'Later' },
  ]);
});

it('merges changes to different settings', async ({ context, device }) => {
  await device.database.settings.update({ unitSystem: 'us' });
  await changeOnOtherDevice(context, ({ database }) =>
    database.settings.update({ defaultFlowUnit: 'lpm' }),
  );

  const { database } = await startSyncedDevice(context, 0);

  expect(await firstValueFrom(database.settings.observe())).toEqual({
    unitSystem: 'us',
    defaultFlowUnit: 'lpm',
  });
});

it('pulls a page again that the storage failed to write', async ({ context, well }) => {
  const device = await context.startDevice(1);
  device.storage.failStatements(/^INSERT.*wells/);
  expect((await device.runSync()).activity).toBe('failed');
  device.storage.clearFailures();

  await device.runSync();

  expect(await device.listWells()).toEqual([well]);
});

it('reloads a live query once for a pull of several pages', async ({ context, well }) => {
  const contents = Array.from({ length: PULL_PAGE_SIZE + 1 }, () =>
    buildMeasurementContent({ wellId: well.id }),
  );
  await changeOnOtherDevice(context, ({ database }) => database.measurements.insertMany(contents));
  const device = await context.startDevice(0);
  const counts: number[] = [];
  device.database.measurements
    .observeByWell(well.id)
    .subscribe(({ length }) => counts.push(length));

  await device.runSync();

  expect(counts).toEqual([0, contents.length]);
});

it('refreshes the summary of a well after a pull', async ({ context, well }) => {
  const other = await startSyncedDevice(context, 1);
  await other.insertMeasurement(well.id);
  await other.runSync();
  const expected = await firstValueFrom(other.database.observeWellList());

  const { database } = await startSyncedDevice(context, 0);

  expect(await firstValueFrom(database.observeWellList())).toEqual(expected);
});
