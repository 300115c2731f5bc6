import { MAX_PUSH_RECORD_COUNT, PULL_PAGE_SIZE } from '@well/domain/sync';
import { expect, it } from 'vitest';
import { buildWell } from '../support/factories.ts';
import { buildNextVersion, createSyncContext, START_TIME_MS } from './support/sync-context.ts';

it('returns every record once across pages', async () => {
  const { client, well } = await createSyncContext();
  const wells = Array.from({ length: PULL_PAGE_SIZE }, () => buildWell());
  await client.pushRecords('wells', wells.slice(0, MAX_PUSH_RECORD_COUNT));
  await client.pushRecords('wells', wells.slice(MAX_PUSH_RECORD_COUNT));

  const firstPage = await client.pullPage('wells');
  const secondPage = await client.pullPage('wells', firstPage.nextSince);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.records, ...secondPage.records]).toEqual([well, ...wells]);
});

it('keeps the cursor when nothing has changed', async () => {
  const { client } = await createSyncContext();
  const { nextSince } = await client.pullPage('wells');

  expect(await client.pullPage('wells', nextSince)).toMatchObject({
    records: [],
    nextSince,
    hasMore: false,
  });
});

it('reports the database epoch and the server time', async () => {
  const { server, client } = await createSyncContext();
  await server.services.database.updateTable('metadata').set({ epoch: 'restored' }).execute();

  expect(await client.pullPage('wells')).toMatchObject({
    epoch: 'restored',
    serverTime: new Date(START_TIME_MS).toISOString(),
  });
});

it('returns a late push whose updatedAt precedes the cursor', async () => {
  const { client } = await createSyncContext();
  const { nextSince } = await client.pullPage('wells');
  const offlineWell = buildWell({ updatedAt: '2020-01-01T00:00:00.000Z' });

  await client.pushRecords('wells', [offlineWell]);

  expect((await client.pullPage('wells', nextSince)).records).toEqual([offlineWell]);
});

it('returns a change made after the server clock went back', async () => {
  const { server, client, well } = await createSyncContext();
  const { nextSince } = await client.pullPage('wells');
  const deletedWell = buildNextVersion(well, { deleted: true });

  server.setCurrentTime(START_TIME_MS - 3_600_000);
  await client.pushRecords('wells', [deletedWell]);

  expect((await client.pullPage('wells', nextSince)).records).toEqual([deletedWell]);
});

it("does not return another user's records", async () => {
  const { createClient } = await createSyncContext();
  const otherClient = await createClient('other');

  expect(await otherClient.pullPage('wells')).toMatchObject({ records: [], nextSince: 0 });
});

it('requires a session token', async () => {
  const { server } = await createSyncContext();

  expect((await server.app.request('/sync/pull?collection=wells&since=0')).status).toBe(401);
});

it.each([
  'since=0',
  'collection=users&since=0',
  'collection=wells',
  'collection=wells&since=',
  'collection=wells&since=-1',
  'collection=wells&since=1.5',
  'collection=wells&since=1e999',
])('answers the query %s with 400', async (query) => {
  const { client } = await createSyncContext();

  expect((await client.sendRequest(`/sync/pull?${query}`)).status).toBe(400);
});
