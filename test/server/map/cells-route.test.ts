import { expect, it } from 'vitest';
import { insertSampleRegion } from '../../../dev/server-fakes/sample-region.ts';
import { MAX_RESPONSE_CELL_COUNT } from '../../../server/src/map/find-cells.ts';
import { publishCells } from '../../../server/src/map/publish-cells.ts';
import { buildCellRows, createMapContext, SITE } from './map-context.ts';

it('requires a session token', async () => {
  const { server } = await createMapContext();

  expect((await server.app.request('/map/cells?bbox=0,0,1,1')).status).toBe(401);
});

it.each(['', '0,0,1', '0,0,1,1,1', '0,,1,1', 'a,0,1,1', '0,2,1,1', '0,0,181,1', '0,-91,1,1'])(
  'rejects the bbox %j',
  async (bbox) => {
    const { requestCells } = await createMapContext();

    expect((await requestCells(bbox)).status).toBe(400);
  },
);

it.each([
  [1, `${SITE.lon},${SITE.lat},${SITE.lon},${SITE.lat}`],
  [0, '0,52.22,1,53'],
  [0, '0.2,52,1,53'],
  [2, '179,-17,-179,-16'],
  [0, '-179,-17,179,-16'],
])('returns the %i cells that intersect %s', async (cellCount, bbox) => {
  const { server, addThreeOwners, readMap } = await createMapContext();
  for (const site of [SITE, { lat: -16.8, lon: 179.999 }, { lat: -16.8, lon: -179.999 }]) {
    await addThreeOwners(site);
  }
  await server.recomputeMapCells();

  expect((await readMap(bbox)).cells).toHaveLength(cellCount);
});

it('truncates a response to the cells nearest to the centre', async () => {
  const { server, readMap } = await createMapContext();
  const rows = buildCellRows(MAX_RESPONSE_CELL_COUNT + 1);
  await publishCells(server.services.database, rows, '2026-09-01T00:00:00.000Z');

  const expectedCells = rows
    .slice(1)
    .map(({ cellId }) => ({ cellId }))
    .reverse();
  expect(await readMap('-1,-1,20,1')).toMatchObject({ cells: expectedCells, isTruncated: true });
});

it('serves cells of both sizes for the sample region', async () => {
  const { server, recomputeCells } = await createMapContext();

  await insertSampleRegion(server.services);

  expect(new Set((await recomputeCells()).map(({ cellSizeM }) => cellSizeM))).toEqual(
    new Set([500, 8000]),
  );
});
