import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createAccountOptions } from '../support/account-options.ts';
import { BANNER_TEXT, flushTimers } from '../support/purchase-actions.ts';
import { renderApp } from '../support/render-app.tsx';
import { renderWell } from '../support/render-well.ts';
import { pressButton, selectTab } from '../support/screen-actions.ts';

it('shows one banner on Wells after gathering consent and initializing the SDK', async () => {
  const app = await renderApp();

  expect(await screen.findAllByText(BANNER_TEXT)).toHaveLength(1);
  expect(app.sideEffects.adSdkCalls).toEqual(['gatherConsent', 'initializeSdk']);
});

it('does not call the SDK before Welcome is accepted', async () => {
  const app = await renderApp({ isDisclaimerAccepted: false });
  await flushTimers();

  expect(app.sideEffects.adSdkCalls).toEqual([]);
});

it('does not initialize the SDK when consent forbids ad requests', async () => {
  const app = await renderApp({ controls: { canRequestAds: false } });
  await screen.findByText('No wells yet');
  await flushTimers();

  expect(app.sideEffects.adSdkCalls).toEqual(['gatherConsent']);
});

it('does not call the SDK while the purchases of the account are loading', async () => {
  const { server, services } = await createAccountOptions('dev-owner');
  const sendRequest = () => new Promise<Response>(() => undefined);
  const app = await renderApp({ services, server: { ...server, sendRequest } });
  await screen.findByText('No wells yet');
  await flushTimers();

  expect(app.sideEffects.adSdkCalls).toEqual([]);
});

it('applies a choice made in the privacy options', async () => {
  const app = await renderApp();
  await screen.findByText(BANNER_TEXT);
  await app.controls.setState({ canRequestAds: false });

  await selectTab('Settings');
  await pressButton('Ad privacy options');
  await selectTab('Wells');

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('removes the banner only while offline', async () => {
  const app = await renderApp();
  await screen.findByText(BANNER_TEXT);

  await app.controls.setState({ isOffline: true });
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();

  await app.controls.setState({ isOffline: false });
  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

async function navigateFromWells(route: string, wellId: string) {
  const pathname = route.replace('[wellId]', wellId);
  await act(async () => router.navigate(pathname));
  await flushTimers();
  return pathname;
}

it.each([
  '/level-meter',
  '/yield-calculator',
  '/wells/[wellId]',
  '/wells/[wellId]/level-meter',
  '/wells/[wellId]/yield-calculator',
  '/wells/[wellId]/measurements/new',
  '/wells/[wellId]/pumping-tests/new',
])('shows no ad on %s', async (route) => {
  const app = await renderWell();
  await pressButton('Back');
  await screen.findByText(BANNER_TEXT);

  const pathname = await navigateFromWells(route, app.seeded);

  expect(app.getPathname()).toBe(pathname);
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('does not open the consent form when the phone reconnects on the level meter', async () => {
  const app = await renderWell({ controls: { isOffline: true } });
  await pressButton('Back');
  await navigateFromWells('/wells/[wellId]/level-meter', app.seeded);

  await app.controls.setState({ isOffline: false });
  await flushTimers();

  expect(app.sideEffects.adSdkCalls).toEqual([]);
});
