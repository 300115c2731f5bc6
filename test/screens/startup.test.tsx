import { screen } from '@testing-library/react-native';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { pressButton } from '../support/screen-actions.ts';

it('starts empty', async () => {
  await renderApp();

  expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
});

it('lists a well that was stored before the app started', async () => {
  await renderApp({
    seed: (database) => database.wells.insert(buildWellContent({ name: 'Orchard' })),
  });

  expect(await screen.findByText('Orchard')).toBeOnTheScreen();
});

it('shows the disclaimer before a deep link', async () => {
  await renderApp({ isDisclaimerAccepted: false, initialUrl: '/level-meter' });

  expect(await screen.findByRole('button', { name: 'Use without account' })).toBeOnTheScreen();
});

it('leads from an unknown well back to Wells', async () => {
  await renderApp({ initialUrl: '/wells/unknown' });

  await screen.findByText('Well not found');
  await pressButton('Go to Wells');

  expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
});
