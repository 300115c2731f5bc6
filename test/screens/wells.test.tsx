import { screen } from '@testing-library/react-native';
import { firstValueFrom } from 'rxjs';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { fillFields, pressButton, selectOption } from '../support/screen-actions.ts';

function insertWells(database) {
  return database.wells.insertMany([
    buildWellContent({ name: 'Barn' }),
    buildWellContent({ name: 'Orchard', clientLabel: 'José Müller' }),
  ]);
}

it.each(['orch', 'MULLER', 'jose orchard'])(
  'finds only the matching well for "%s"',
  async (text) => {
    await renderApp({ seed: insertWells });

    await fillFields({ 'Search wells or clients': text });

    expect(screen.getByText('Orchard')).toBeOnTheScreen();
    expect(screen.queryByText('Barn')).toBeNull();
  },
);

it('says when no well matches the search', async () => {
  await renderApp({ seed: insertWells });

  await fillFields({ 'Search wells or clients': 'lake' });

  expect(screen.getByText('No wells match')).toBeOnTheScreen();
});

it('shows the latest static level on the card', async () => {
  await renderWell({
    measurements: [
      { valueM: 11, takenAt: '2026-06-10T08:00:00Z' },
      { valueM: 10, takenAt: '2026-05-10T08:00:00Z' },
    ],
  });

  await screen.findByText('Measure level');
  await pressButton('Back');

  expect(await screen.findByText('11.00 m to water')).toBeOnTheScreen();
});

describe('the sort order', () => {
  async function sortByName() {
    await pressButton('Sort wells');
    await selectOption('Name');
  }

  it('is stored in deviceSettings', async () => {
    const { database } = await renderApp({ seed: insertWells });

    await sortByName();

    expect(await firstValueFrom(database.deviceSettings.observe())).toEqual({ wellOrder: 'name' });
  });

  it('is read from deviceSettings at startup', async () => {
    await renderApp({
      seed: async (database) => {
        await insertWells(database);
        await database.deviceSettings.update({ wellOrder: 'name' });
      },
    });

    await pressButton('Sort wells');

    expect(screen.getByRole('radio', { name: 'Name' })).toBeChecked();
  });

  it('changes when its write fails', async () => {
    const app = await renderApp({ seed: insertWells });
    await app.controls.setState({ isWriteFailing: true });

    await sortByName();
    await pressButton('Sort wells');

    expect(screen.getByRole('radio', { name: 'Name' })).toBeChecked();
  });
});

it('shows that the phone is offline', async () => {
  await renderApp({ controls: { isOffline: true } });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});
