import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getGridCell } from '../../../server/src/map/grid.ts';
import { buildWell } from '../../support/factories.ts';
import { createSyncClient } from '../support/sync-client.ts';
import { buildNextVersion } from '../support/sync-context.ts';
import { buildLevel, createMapContext, SITE } from './map-context.ts';

type Owner = Awaited<ReturnType<Awaited<ReturnType<typeof createMapContext>>['addOwner']>>;

const createDecimalArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

const siteArbitrary = fc.record({
  lat: createDecimalArbitrary(-85, 85),
  lon: createDecimalArbitrary(-180, 180),
});

const wellArbitrary = fc.record({
  cellFraction: createDecimalArbitrary(0.25, 0.75),
  totalDepthM: createDecimalArbitrary(50, 200),
  levelM: createDecimalArbitrary(10, 40),
  trendMPerYear: createDecimalArbitrary(-2, 2),
});

const matchMultipleOf = (step: number): unknown =>
  expect.toSatisfy(
    (value: unknown) =>
      typeof value === 'number' && Math.abs(value / step - Math.round(value / step)) < 1e-9,
  );

it('responds with only the grid bounds and rounded values, for any wells', async () => {
  const wellsArbitrary = fc.array(wellArbitrary, { minLength: 3, maxLength: 6 });
  const property = fc.asyncProperty(siteArbitrary, wellsArbitrary, async (site, wells) => {
    const { server, addOwner, readMap } = await createMapContext();
    const { cellId, west, south, east, north } = getGridCell(site, 500);
    for (const { cellFraction, totalDepthM, levelM, trendMPerYear } of wells) {
      const lat = south + cellFraction * (north - south);
      const lon = west + cellFraction * (east - west);
      const { client, well } = await addOwner({ lat, lon, totalDepthM });
      const levels = [0, 1, 2].map((ageYears) =>
        buildLevel(well.id, 365 * ageYears, levelM - trendMPerYear * ageYears),
      );
      await client.pushRecords('measurements', levels);
    }

    await server.recomputeMapCells();

    const expectedCell = {
      cellId,
      cellSizeM: 500,
      bounds: [west, south, east, north],
      count: wells.length,
      medianStaticM: matchMultipleOf(1),
      medianDepthM: matchMultipleOf(5),
      trendMPerYear: matchMultipleOf(0.1),
      warningShare: expect.toBeOneOf([0.25, 0.5, 0.75]),
      updatedAt: '2026-09-01T00:00:00.000Z',
    };
    expect(await readMap()).toStrictEqual({ cells: [expectedCell], isTruncated: false });
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

describe('a contribution', () => {
  const WITHDRAWALS: Record<string, (owner: Owner) => Promise<unknown>> = {
    'opting out': ({ client, setting }) =>
      client.pushRecords('settings', [buildNextVersion(setting, { value: false })]),
    'clearing the setting': ({ client, setting }) =>
      client.pushRecords('settings', [buildNextVersion(setting, { value: undefined })]),
    'excluding the well': ({ client, well }) =>
      client.pushRecords('wells', [buildNextVersion(well, { excludeFromMap: true })]),
    'removing the coordinates': ({ client, well }) =>
      client.pushRecords('wells', [buildNextVersion(well, { lat: undefined, lon: undefined })]),
    'deleting the well': ({ client, well }) =>
      client.pushRecords('wells', [buildNextVersion(well, { deleted: true })]),
    'deleting the account': ({ client }) => client.sendRequest('/account', { method: 'DELETE' }),
  };

  it.each(Object.entries(WITHDRAWALS))(
    'is removed at the next run after %s',
    async (_, withdrawWell) => {
      const property = fc.asyncProperty(
        siteArbitrary,
        fc.integer({ min: 2, max: 4 }),
        async (site, otherCount) => {
          const { addOwner, recomputeCells } = await createMapContext();
          const owner = await addOwner(site);
          for (let index = 0; index < otherCount; index++) await addOwner(site);
          expect(await recomputeCells()).toMatchObject([{ count: otherCount + 1 }]);

          await withdrawWell(owner);

          expect(await recomputeCells()).toMatchObject(
            otherCount < 3 ? [] : [{ count: otherCount }],
          );
        },
      );
      await fc.assert(property, {
        seed: 1,
        numRuns: 6,
        examples: [
          [SITE, 2],
          [SITE, 3],
        ],
      });
    },
  );

  it('is absent for an account that never chose to share', async () => {
    const { server, addThreeOwners, recomputeCells } = await createMapContext();
    await addThreeOwners();
    const client = await createSyncClient(server.app.request, 'private-owner');
    await client.pushRecords('wells', [buildWell(SITE)]);

    expect(await recomputeCells()).toMatchObject([{ count: 3 }]);
  });
});

describe('the threshold of three owners', () => {
  it.each([
    [0, undefined, ' '],
    [0, 'Smith', 'smith '],
    [0, 'J. Smith', 'j\u200B  smith'],
    [0, 'Müller', 'Mu\u0308ller'],
    [0, 'Weiß', 'WEISS'],
    [1, 'Smith', 'Jones'],
    [1, 'Иванов', 'Петров'],
  ])('gives %i cells for an own well and the clients %j and %j', async (cellCount, ...labels) => {
    const { addOwner, recomputeCells } = await createMapContext();
    const { client } = await addOwner();
    await client.pushRecords(
      'wells',
      labels.map((clientLabel) => buildWell({ ...SITE, clientLabel })),
    );

    expect(await recomputeCells()).toHaveLength(cellCount);
  });

  it('withholds a level and a trend that only two owners have', async () => {
    const { addThreeOwners, recomputeCells } = await createMapContext();
    for (const { client, well } of (await addThreeOwners()).slice(1)) {
      await client.pushRecords(
        'measurements',
        [0, 365, 730].map((ageDays) => buildLevel(well.id, ageDays, 12)),
      );
    }

    expect(await recomputeCells()).toMatchObject([{ medianStaticM: null, trendMPerYear: null }]);
  });

  it('pools into an 8 km cell only the wells of no published 500 m cell', async () => {
    const { addOwner, addThreeOwners, recomputeCells } = await createMapContext();
    await addThreeOwners();
    const { west, south } = getGridCell(SITE, 8000);
    for (const offset of [0.01, 0.02, 0.03]) {
      await addOwner({ lat: south + 0.001, lon: west + offset, totalDepthM: 90 });
    }

    const cells = await recomputeCells();

    expect(cells.sort((first, second) => first.cellSizeM - second.cellSizeM)).toMatchObject([
      { cellSizeM: 500, count: 3, medianDepthM: 40 },
      { cellSizeM: 8000, count: 3, medianDepthM: 90 },
    ]);
  });
});
