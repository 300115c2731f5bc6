import { screen, waitFor } from '@testing-library/react-native';
import { createMemorySecureStore } from '../support/memory-secure-store.ts';
import { buildWellContent } from '../support/factories.ts';
import { renderApp } from '../support/render-app.tsx';
import { pressButton } from '../support/screen-actions.ts';

const RENDER_ERROR = new Error('isOnline failed');

/** Wells reads the network state while it renders. */
async function renderWithRenderError() {
  // React reports a caught error through console.error.
  jest.mocked(console.error).mockImplementation(() => undefined);
  const isOnline = jest.fn((): boolean => {
    throw RENDER_ERROR;
  });
  const app = await renderApp({
    seed: (database) => database.wells.insert(buildWellContent({ name: 'Orchard' })),
    services: { network: { isOnline, addListener: () => () => undefined } },
  });
  await screen.findByText('Something went wrong');
  return { app, isOnline };
}

it('logs a render error', async () => {
  const { app } = await renderWithRenderError();

  expect(app.loggedErrors).toContain(RENDER_ERROR);
});

it('restarts with the stored wells after a render error', async () => {
  const { isOnline } = await renderWithRenderError();
  isOnline.mockReturnValue(true);

  await pressButton('Restart the app');

  expect(await screen.findByText('Orchard')).toBeOnTheScreen();
});

it('hides the splash screen when the session cannot be read', async () => {
  const getItem = () => Promise.reject(new Error('The keychain is unavailable'));

  const app = await renderApp({
    services: { secureStore: { ...createMemorySecureStore(), getItem } },
  });

  await screen.findByText('Could not open your records');
  await waitFor(() => expect(app.sideEffects.isSplashScreenVisible).toBe(false));
});
