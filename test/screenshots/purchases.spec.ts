import type { Page } from '@playwright/test';
import { openApp, setControls } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import {
  pressButton,
  scrollToText,
  selectTab,
  waitForText,
} from '../browser/support/page-actions.ts';
import { SERVER_URL } from '../browser/support/route-to-server.ts';
import { captureScreen } from './support/capture-screen.ts';

async function captureState(page: Page, name: string, expectedText: string) {
  await captureScreen(page, `purchase-${name}`, {
    enterState: () => scrollToText(page, expectedText),
  });
}

test('banner', async ({ page }) => {
  await openApp(page, { hasSampleWells: true });
  await waitForText(page, 'Ad placeholder');
  await captureScreen(page, 'wells-banner');
  await setControls(page, { isOffline: true, isAdFilled: false });
  await selectTab(page, 'Settings');
  await captureState(page, 'offline', 'Connect to the internet');
  await setControls(page, { isOffline: false });
  await captureState(page, 'offer', 'Remove ads for');
  await selectTab(page, 'Wells');
  await captureScreen(page, 'wells-banner-unfilled');
});

test('store outcomes', async ({ page }) => {
  await openApp(page, { controls: { isStoreUnavailable: true } });
  await selectTab(page, 'Settings');
  await captureState(page, 'unavailable', 'The store is not available');
  await setControls(page, { isStoreUnavailable: false });
  await pressButton(page, 'Try the store again');
  await pressButton(page, 'Restore purchase');
  await captureState(page, 'not-owned', 'Nothing to restore');
  for (const [purchaseOutcome, expectedText] of [
    ['cancelled', 'You have not been charged'],
    ['failed', 'The purchase did not finish'],
    ['pending', 'Payment pending'],
  ] as const) {
    await setControls(page, { purchaseOutcome });
    await pressButton(page, /^Remove ads/);
    await captureState(page, purchaseOutcome, expectedText);
  }
});

test('server responses', async ({ page }) => {
  const storePurchase = {
    purchaseToken: 'invalid',
    status: 'purchased',
    isFinished: true,
  } as const;
  await openApp(page, { url: '/settings', controls: { storePurchase } });
  await captureState(page, 'rejected', 'The store did not confirm');
  await setControls(page, { storePurchase: null });
  await pressButton(page, /^Remove ads/);
  await captureState(page, 'owned', 'Thank you');
  await setControls(page, { storePurchase: { ...storePurchase, status: 'refunded' } });
  await captureState(page, 'refunded', 'Your purchase was refunded');
  await page.route(`${SERVER_URL}/purchases/claim`, (route) => route.fulfill({ status: 503 }));
  await pressButton(page, /^Remove ads/);
  await captureState(page, 'unconfirmed', 'We will confirm');
});
