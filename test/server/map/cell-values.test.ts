import { expect, it } from 'vitest';
import { buildMeasurement, buildWell } from '../../support/factories.ts';
import { buildRecord } from '../support/sync-context.ts';
import { buildLevel, createMapContext, SITE } from './map-context.ts';

const buildSiltedDepth = (wellId: string) =>
  buildMeasurement({ wellId, kind: 'depth', valueM: 35 });

it('rounds the median level, depth and trend', async () => {
  const { addThreeOwners, recomputeCells } = await createMapContext();
  for (const { client, well } of await addThreeOwners({ totalDepthM: 43.2 })) {
    const levels = [17.62, 17.05, 16.48].map((valueM, ageYears) =>
      buildLevel(well.id, 365 * ageYears, valueM),
    );
    await client.pushRecords('measurements', levels);
  }

  expect(await recomputeCells()).toMatchObject([
    { medianStaticM: 17, medianDepthM: 45, trendMPerYear: 0.6 },
  ]);
});

it('gives an owner of many wells the weight of one', async () => {
  const { addThreeOwners, recomputeCells } = await createMapContext();
  const [{ client }] = await addThreeOwners();
  const wells = Array.from({ length: 9 }, () => buildWell({ ...SITE, totalDepthM: 200 }));
  await client.pushRecords('wells', wells);
  await client.pushRecords(
    'measurements',
    wells.map(({ id }) => buildSiltedDepth(id)),
  );

  expect(await recomputeCells()).toMatchObject([
    { count: 12, medianDepthM: 40, warningShare: 0.25 },
  ]);
});

it.each([
  [0, 0.25],
  [2, 0.5],
  [4, 0.75],
])('publishes %i warnings among 4 wells as a share of %f', async (warningCount, warningShare) => {
  const { addOwner, addThreeOwners, recomputeCells } = await createMapContext();
  const owners = [...(await addThreeOwners()), await addOwner()];
  for (const { client, well } of owners.slice(0, warningCount)) {
    await client.pushRecords('measurements', [buildSiltedDepth(well.id)]);
  }

  expect(await recomputeCells()).toMatchObject([{ warningShare }]);
});

it('does not count a warning that a cleaning has ended', async () => {
  const { addThreeOwners, recomputeCells } = await createMapContext();
  for (const { client, well } of await addThreeOwners()) {
    await client.pushRecords('measurements', [buildSiltedDepth(well.id)]);
    await client.pushRecords('serviceEvents', [
      buildRecord({ wellId: well.id, kind: 'cleaning', occurredAt: '2026-07-01T10:00:00Z' }),
    ]);
  }

  expect(await recomputeCells()).toMatchObject([{ warningShare: 0.25 }]);
});
