import { insertWell, openApp } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import { fillFields, pressButton, waitForText } from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';
import { LONG_NAME_WELL } from './support/long-name-well.ts';

test('welcome', async ({ page }) => {
  await openApp(page, { isDisclaimerAccepted: false });
  await waitForText(page, 'Know your well');
  await captureScreen(page, 'welcome');
});

test('no wells', async ({ page }) => {
  await openApp(page);
  await waitForText(page, 'No wells yet');
  await captureScreen(page, 'wells-empty');
});

test('list and search', async ({ page }) => {
  await openApp(page, { hasSampleWells: true });
  await waitForText(page, 'Garden well');
  await captureScreen(page, 'wells-list');
  await fillFields(page, { 'Search wells or clients': 'Lakeside' });
  await captureScreen(page, 'wells-no-match');
});

test('sort order', async ({ page }) => {
  await openApp(page, { hasSampleWells: true });
  await pressButton(page, 'Sort wells');
  await captureScreen(page, 'wells-sort');
});

test('offline with a long name', async ({ page }) => {
  await openApp(page, { controls: { isOffline: true } });
  await insertWell(page, LONG_NAME_WELL, [{ valueM: 212.45, confidence: 'low' }]);
  await waitForText(page, '212.45');
  await captureScreen(page, 'wells-offline-long-name');
});

test('tools', async ({ page }) => {
  await openApp(page, { url: '/tools' });
  await waitForText(page, 'Level meter');
  await captureScreen(page, 'tools');
});

test('settings', async ({ page }) => {
  await openApp(page, { url: '/settings' });
  await waitForText(page, 'Units');
  await captureScreen(page, 'settings');
});

test('unknown route', async ({ page }) => {
  await openApp(page, { url: '/unknown' });
  await waitForText(page, 'Page not found');
  await captureScreen(page, 'page-not-found');
});

test('loading', async ({ page }) => {
  await page.addInitScript('indexedDB.open = () => new EventTarget();');
  await page.goto('/');
  await page.getByLabel('Loading').waitFor();
  await captureScreen(page, 'startup-loading');
});

test('load error', async ({ page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('indexedDB.open is disabled by the test');
    };
  });
  await page.goto('/');
  await waitForText(page, 'Could not open your records');
  await captureScreen(page, 'startup-error');
});
