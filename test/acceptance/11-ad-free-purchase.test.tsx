import { screen } from '@testing-library/react-native';
import { createAccountOptions } from '../support/account-options.ts';
import {
  BANNER_TEXT,
  buyAdFree,
  CONFIRMED_TEXT,
  flushTimers,
} from '../support/purchase-actions.ts';
import { closeApp, renderApp } from '../support/render-app.tsx';
import { pressButton, selectTab } from '../support/screen-actions.ts';

/** Deletes the database and discards the secure store. Only the store account remains. */
async function buyAndUninstall() {
  const app = await renderApp(await createAccountOptions());
  await screen.findByText(BANNER_TEXT);
  await selectTab('Settings');
  await buyAdFree();
  await closeApp();
  return app.controls.getState().storePurchase;
}

it('shows no banner after buying, reinstalling and pressing Restore purchase', async () => {
  const storePurchase = await buyAndUninstall();
  // An unavailable store at launch prevents the automatic restore.
  const app = await renderApp({
    ...(await createAccountOptions()),
    controls: { storePurchase, isStoreUnavailable: true },
  });
  await screen.findByText(BANNER_TEXT);
  await app.controls.setState({ isStoreUnavailable: false });

  await selectTab('Settings');
  await pressButton('Restore purchase');
  await screen.findByText(CONFIRMED_TEXT);
  await selectTab('Wells');

  expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('restores at launch after a reinstall, without calling the ads SDK', async () => {
  const storePurchase = await buyAndUninstall();

  const app = await renderApp({ ...(await createAccountOptions()), controls: { storePurchase } });
  await screen.findByText('No wells yet');
  await flushTimers();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  await selectTab('Settings');

  expect(await screen.findByText(CONFIRMED_TEXT)).toBeOnTheScreen();
  expect(app.sideEffects.adSdkCalls).toEqual([]);
});
