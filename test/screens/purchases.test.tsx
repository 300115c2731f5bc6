import { screen } from '@testing-library/react-native';
import { createStorePurchase } from '../../dev/fakes/fake-purchases.ts';
import { createAccountOptions, setServerTime } from '../support/account-options.ts';
import { createMemorySecureStore } from '../support/memory-secure-store.ts';
import {
  BANNER_TEXT,
  BUY_LABEL,
  buyAdFree,
  CONFIRMED_TEXT,
  flushTimers,
  refundToken,
  setStoreOutage,
} from '../support/purchase-actions.ts';
import { closeApp, renderApp } from '../support/render-app.tsx';
import { pressButton, selectTab } from '../support/screen-actions.ts';

const UNCONFIRMED_TEXT = /^We will confirm your purchase later/;

function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ ...options, initialUrl: '/settings' });
}

describe('the store', () => {
  it('unlocks in a build without a server', async () => {
    await renderSettings();

    await buyAdFree();

    expect(screen.getByText(CONFIRMED_TEXT)).toBeOnTheScreen();
  });

  it('finishes the transaction in a build without a server', async () => {
    const app = await renderSettings();

    await buyAdFree();

    expect(app.controls.getState().storePurchase?.isFinished).toBe(true);
  });

  it.each([
    ['pending', 'Payment pending'],
    ['cancelled', 'Cancelled. You have not been charged.'],
    ['failed', 'The purchase did not finish'],
  ] as const)(
    'explains a %s purchase and keeps the banner',
    async (purchaseOutcome, expectedText) => {
      await renderSettings({ controls: { purchaseOutcome } });

      await pressButton(BUY_LABEL);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      await selectTab('Wells');
      expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
    },
  );

  it('unlocks when a pending payment completes', async () => {
    const app = await renderSettings({
      controls: { storePurchase: createStorePurchase('1', 'pending') },
    });
    await screen.findByText('Payment pending');

    await app.controls.setState({ storePurchase: createStorePurchase('1', 'purchased') });

    expect(await screen.findByText('Ads are removed')).toBeOnTheScreen();
  });

  it('finishes a purchase that completed while the app was closed', async () => {
    const app = await renderSettings({
      controls: { storePurchase: createStorePurchase('1', 'purchased') },
    });
    await screen.findByText('Ads are removed');

    expect(app.controls.getState().storePurchase?.isFinished).toBe(true);
  });

  it('leaves the transaction unfinished when the unlock cannot be stored', async () => {
    const setItem = () => Promise.reject(new Error('setItem failed'));
    const app = await renderSettings({
      services: { secureStore: { ...createMemorySecureStore(), setItem } },
    });

    await pressButton(BUY_LABEL);
    await screen.findByText('The purchase did not finish');

    expect(app.controls.getState().storePurchase?.isFinished).toBe(false);
  });

  it.each([
    [false, 'Nothing to restore'],
    [true, 'Could not restore'],
  ])(
    'with isStoreUnavailable %s, restoring shows "%s"',
    async (isStoreUnavailable, expectedText) => {
      await renderSettings({ controls: { isStoreUnavailable } });

      await pressButton('Restore purchase');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('removes the unlock when the store reports a refund', async () => {
    const app = await renderSettings();
    await buyAdFree();

    await app.controls.setState({ storePurchase: createStorePurchase('1', 'refunded') });

    expect(await screen.findByText('Your purchase was refunded')).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    await renderSettings({ controls: { isOffline: true } });

    expect(await screen.findByText('Connect to the internet to buy or restore.')).toBeOnTheScreen();
  });

  it('loads the price on a retry', async () => {
    const app = await renderSettings({ controls: { isStoreUnavailable: true } });
    await screen.findByText('The store is not available');
    await app.controls.setState({ isStoreUnavailable: false });

    await pressButton('Try the store again');

    expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
  });
});

describe('the server', () => {
  it('confirms a purchase after an outage has ended', async () => {
    const app = await renderSettings(await createAccountOptions('dev-owner'));
    setStoreOutage(true);
    await buyAdFree();
    await screen.findByText(UNCONFIRMED_TEXT);

    setStoreOutage(false);
    await app.setAppState('active');

    expect(await screen.findByText(CONFIRMED_TEXT)).toBeOnTheScreen();
  });

  it('keeps an unconfirmed unlock across a restart during an outage', async () => {
    const options = await createAccountOptions('dev-owner');
    setStoreOutage(true);
    await renderSettings(options);
    await buyAdFree();
    await closeApp();

    await renderSettings({ ...options, controls: { isStoreUnavailable: true } });
    await flushTimers();

    expect(await screen.findByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
  });

  it('removes the unlock of a guest whose token is rejected', async () => {
    const storePurchase = { ...createStorePurchase('1', 'purchased'), purchaseToken: 'invalid' };
    await renderSettings({ ...(await createAccountOptions()), controls: { storePurchase } });

    expect(await screen.findByText('The store did not confirm your purchase')).toBeOnTheScreen();
  });

  it('removes the unlock after a refund that the device has not seen', async () => {
    const app = await renderSettings(await createAccountOptions('dev-owner'));
    await buyAdFree();

    refundToken(app.controls.getState().storePurchase!.purchaseToken);
    await app.setAppState('active');

    expect(await screen.findByText('Your purchase was refunded')).toBeOnTheScreen();
  });

  async function buyAndExpireSignIn() {
    const app = await renderSettings(await createAccountOptions('dev-owner'));
    await buyAdFree();
    await screen.findByText(CONFIRMED_TEXT);
    setServerTime('2036-01-01T00:00:00Z');
    await app.setAppState('active');
    await screen.findByText('Sign-in expired');
    await flushTimers();
    return app;
  }

  it('keeps the unlock after the sign-in expires', async () => {
    await buyAndExpireSignIn();

    expect(screen.getByText(CONFIRMED_TEXT)).toBeOnTheScreen();
  });

  it('applies a refund after the sign-in expires', async () => {
    const app = await buyAndExpireSignIn();

    refundToken(app.controls.getState().storePurchase!.purchaseToken);
    await app.setAppState('active');

    expect(await screen.findByText('Your purchase was refunded')).toBeOnTheScreen();
  });

  it('grants a guest purchase on another device after sign-in', async () => {
    await renderSettings(await createAccountOptions());
    await buyAdFree();
    await pressButton('Continue with Google');
    await screen.findByText('Synced');
    await closeApp();

    const secondApp = await renderApp(await createAccountOptions('dev-owner'));
    await screen.findByText('No wells yet');
    await selectTab('Settings');

    expect(await screen.findByText(CONFIRMED_TEXT)).toBeOnTheScreen();
    expect(secondApp.sideEffects.adSdkCalls).toEqual([]);
  });
});
