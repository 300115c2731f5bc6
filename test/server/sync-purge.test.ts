import { readFileSync } from 'node:fs';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { getDataPaths } from '../../server/src/data-paths.ts';
import { purgeDeletedRecords } from '../../server/src/sync/purge.ts';
import { buildMeasurement, buildWell } from '../support/factories.ts';
import type { SyncClient } from './support/sync-client.ts';
import {
  buildNextVersion,
  buildPhoto,
  createImage,
  createSyncContext,
  START_TIME_MS,
} from './support/sync-context.ts';
import { createTemporaryDirectory } from './support/temporary-files.ts';

const RETENTION_MS = 30 * millisecondsInDay;

async function createPurgeContext() {
  const context = await createSyncContext();
  const { server, well } = context;
  const measurement = buildMeasurement({ wellId: well.id });
  const photo = buildPhoto(well.id);
  const deletedWell = buildNextVersion(well, { deleted: true });

  async function uploadWell(client: SyncClient): Promise<void> {
    await client.pushRecords('wells', [well]);
    await client.pushRecords('measurements', [measurement]);
    await client.pushRecords('photos', [photo]);
    await client.uploadPhoto(photo.id, await createImage().jpeg().toBuffer());
  }

  /** Returns a new client, since the earlier session tokens have expired. */
  async function runPurge(elapsedMs = RETENTION_MS): Promise<SyncClient> {
    server.setCurrentTime(START_TIME_MS + elapsedMs);
    await purgeDeletedRecords(server.services);
    return context.createClient();
  }

  await uploadWell(context.client);
  return { ...context, measurement, photo, deletedWell, uploadWell, runPurge };
}

it('counts the 30 days from the receipt of a deletion with an older updatedAt', async () => {
  const { client, deletedWell, runPurge } = await createPurgeContext();
  await client.pushRecords('wells', [deletedWell]);

  const laterClient = await runPurge(RETENTION_MS - 1);

  expect((await laterClient.pullPage('wells')).records).toEqual([deletedWell]);
});

it.each([
  ['wells', 'well'],
  ['measurements', 'measurement'],
  ['photos', 'photo'],
] as const)('reports the purge of a well as a change in %s', async (collection, recordName) => {
  const context = await createPurgeContext();
  await context.client.pushRecords('wells', [context.deletedWell]);
  const { nextSince } = await context.client.pullPage(collection);

  const laterClient = await context.runPurge();

  expect(await laterClient.pullPage(collection, nextSince)).toMatchObject({
    records: [],
    purgedIds: [context[recordName].id],
  });
});

describe.each([
  ['wells', 'well'],
  ['photos', 'photo'],
] as const)('the purge after a deletion in %s', (collection, recordName) => {
  async function deleteAndPurgeRecord() {
    const context = await createPurgeContext();
    await context.client.pushRecords(collection, [
      buildNextVersion(context[recordName], { deleted: true }),
    ]);
    await context.runPurge();
    return context;
  }

  it('deletes the photo file', async () => {
    const { listPhotoFiles } = await deleteAndPurgeRecord();

    expect(listPhotoFiles()).toEqual([]);
  });

  it("frees the photo's quota", async () => {
    const { server } = await deleteAndPurgeRecord();

    expect(await server.services.database.selectFrom('photoFiles').selectAll().execute()).toEqual(
      [],
    );
  });
});

it('refuses a newer version of a purged record', async () => {
  const { client, deletedWell, runPurge } = await createPurgeContext();
  await client.pushRecords('wells', [deletedWell]);
  const laterClient = await runPurge();

  const results = await laterClient.pushRecords('wells', [
    buildNextVersion(deletedWell, { deleted: false }),
  ]);

  expect(results).toEqual([{ status: 'purged' }]);
});

it('refuses a new child of a purged well', async () => {
  const { client, deletedWell, runPurge } = await createPurgeContext();
  await client.pushRecords('wells', [deletedWell]);
  const laterClient = await runPurge();

  expect(await laterClient.pushRecords('photos', [buildPhoto(deletedWell.id)])).toEqual([
    { status: 'purged' },
  ]);
});

it('refuses the upload of a purged photo', async () => {
  const { client, deletedWell, photo, runPurge } = await createPurgeContext();
  await client.pushRecords('wells', [deletedWell]);
  const laterClient = await runPurge();

  const response = await laterClient.uploadPhoto(photo.id, await createImage().jpeg().toBuffer());

  expect(response.status).toBe(404);
});

it('keeps the records of a restored well', async () => {
  const { client, deletedWell, measurement, runPurge } = await createPurgeContext();
  await client.pushRecords('wells', [deletedWell]);
  await client.pushRecords('wells', [buildNextVersion(deletedWell, { deleted: false })]);

  const laterClient = await runPurge();

  expect((await laterClient.pullPage('measurements')).records).toEqual([measurement]);
});

it("keeps the records of the owner's other wells", async () => {
  const { client, measurement, runPurge } = await createPurgeContext();
  await client.pushRecords('wells', [buildWell({ deleted: true })]);

  const laterClient = await runPurge();

  expect((await laterClient.pullPage('measurements')).records).toEqual([measurement]);
});

it("keeps another user's records and files with the same ids", async () => {
  const { well, deletedWell, photo, createClient, uploadWell, runPurge } =
    await createPurgeContext();
  const otherClient = await createClient('other');
  await uploadWell(otherClient);
  await otherClient.pushRecords('wells', [deletedWell]);

  const laterClient = await runPurge();

  expect(await laterClient.pullPage('wells')).toMatchObject({ records: [well], purgedIds: [] });
  expect((await laterClient.downloadPhoto(photo.id)).status).toBe(200);
});

it('leaves no purged content in the database file or its write-ahead log', async () => {
  const dataDirectory = await createTemporaryDirectory();
  const { databasePath } = getDataPaths(dataDirectory);
  const name = 'Name to erase';
  const isNameOnDisk = () =>
    [databasePath, `${databasePath}-wal`].some((path) => readFileSync(path).includes(name));
  const { server, client } = await createSyncContext(dataDirectory);
  await client.pushRecords('wells', [buildWell({ name, deleted: true })]);
  expect(isNameOnDisk()).toBe(true);

  server.setCurrentTime(START_TIME_MS + RETENTION_MS);
  await purgeDeletedRecords(server.services);

  expect(isNameOnDisk()).toBe(false);
});
