import { screen } from '@testing-library/react-native';
import { createAccountOptions, sendFromOtherDevice } from '../support/account-options.ts';
import { buildWell, buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { callServerWorker } from '../support/server-worker-client.ts';

const SITE = { lat: 52.20534, lon: 0.12181 };

function pushRecord(subject: string, collection: string, record: object) {
  const json = { collection, records: [record] };
  return sendFromOtherDevice(subject, '/sync/push', { method: 'POST', json });
}

async function renderMapWithOwners(subjects: string[]) {
  for (const subject of subjects) {
    const well = buildWell(SITE);
    const { updatedAt, writeId, deleted } = well;
    await pushRecord(subject, 'wells', well);
    await pushRecord(subject, 'settings', {
      id: 'shareToMap',
      value: true,
      updatedAt,
      writeId,
      deleted,
    });
  }
  callServerWorker('recomputeMapCells');

  const { server, services } = await createAccountOptions('dev-owner');
  await renderApp({
    server,
    // Without a map view, the screen lists the cells.
    services: { ...services, MapView: undefined },
    initialUrl: '/map',
    seed: async (database) => {
      await database.wells.insertMany([buildWellContent(SITE)]);
    },
  });
}

it('does not show a cell that holds 2 shared wells', async () => {
  await renderMapWithOwners(['alice', 'bob']);

  expect(await screen.findByText('No shared areas here yet')).toBeOnTheScreen();
});

it("shows the cell once it holds three owners' wells", async () => {
  await renderMapWithOwners(['alice', 'bob', 'carol']);

  expect(await screen.findByText(/3 wells/)).toBeOnTheScreen();
});
