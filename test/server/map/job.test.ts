import { millisecondsInDay } from 'date-fns/constants';
import { chunk } from 'es-toolkit/array';
import { expect, it } from 'vitest';
import { publishCells } from '../../../server/src/map/publish-cells.ts';
import { readContributions } from '../../../server/src/map/read-contributions.ts';
import { recomputeMapCellsIfDue } from '../../../server/src/map/recompute-map-cells.ts';
import { buildWell } from '../../support/factories.ts';
import { startServer } from '../support/start-server.ts';
import { START_TIME_MS } from '../support/sync-context.ts';
import { createTemporaryDirectory } from '../support/temporary-files.ts';
import { buildCellRows, createMapContext, SITE } from './map-context.ts';

/** A SQLite file makes the job use its worker threads. */
async function createPublishedContext() {
  const dataDirectory = await createTemporaryDirectory();
  const context = await createMapContext({ dataDirectory });
  await context.addThreeOwners();
  await recomputeMapCellsIfDue(context.server.services);
  return { ...context, dataDirectory };
}

/** The duplicate key fails a later batch, after the first has been written. */
async function createInterruptedContext() {
  const context = await createMapContext();
  await context.addThreeOwners();
  const publishedCells = await context.recomputeCells();
  const cells = [...buildCellRows(600), ...buildCellRows(1)];
  await expect(
    publishCells(context.server.services.database, cells, '2026-09-02T00:00:00.000Z'),
  ).rejects.toThrow('UNIQUE');
  return { ...context, publishedCells };
}

it.each([
  ['keeps the result on the same date', millisecondsInDay - 1, 3],
  ['publishes on the next date', millisecondsInDay, 4],
])('%s after a restart', async (_, elapsedMs, count) => {
  const { dataDirectory, addOwner, readMap } = await createPublishedContext();
  await addOwner();
  const restartedServer = await startServer({ dataDirectory });
  restartedServer.setCurrentTime(START_TIME_MS + elapsedMs);

  await recomputeMapCellsIfDue(restartedServer.services);

  expect((await readMap()).cells).toMatchObject([{ count }]);
});

it('rejects and keeps the published cells when a worker fails', async () => {
  const { server, readMap } = await createPublishedContext();
  await server.services.database.updateTable('wells').set({ content: '{' }).execute();

  await expect(server.recomputeMapCells()).rejects.toThrow('JSON');

  expect((await readMap()).cells).toMatchObject([{ count: 3 }]);
});

it('publishes nothing when it is aborted', async () => {
  const { server, addThreeOwners, readMap } = await createMapContext({
    dataDirectory: await createTemporaryDirectory(),
  });
  await addThreeOwners();

  await recomputeMapCellsIfDue(server.services, AbortSignal.abort());

  expect((await readMap()).cells).toEqual([]);
});

it('reads each well once across shards and pages', async () => {
  const { server, addOwner } = await createMapContext();
  const { client } = await addOwner({ excludeFromMap: true });
  const wells = Array.from({ length: 1100 }, (_, index) =>
    buildWell({ ...SITE, lon: index / 100 }),
  );
  for (const batch of chunk(wells, 500)) await client.pushRecords('wells', batch);

  const shards = await Promise.all(
    [0, 1].map((index) =>
      readContributions(server.services.database, '2026-09-01T00:00:00Z', { index, count: 2 }),
    ),
  );

  const longitudes = shards.flat().map(({ lon }) => lon);
  expect(longitudes.sort((first, second) => first - second)).toEqual(wells.map(({ lon }) => lon));
});

it('serves none of the cells of an interrupted run', async () => {
  const { readMap, publishedCells } = await createInterruptedContext();

  expect((await readMap()).cells).toEqual(publishedCells);
});

it('stores only the latest cells after the next run', async () => {
  const { server } = await createInterruptedContext();

  await server.recomputeMapCells();

  expect(await server.services.database.selectFrom('mapCells').selectAll().execute()).toHaveLength(
    1,
  );
});
