import { openApp, setControls } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import {
  fillFields,
  pressButton,
  scrollToText,
  waitForText,
} from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

test('new well', async ({ page }) => {
  await openApp(page, { url: '/wells/new' });
  await waitForText(page, 'New well');
  await captureScreen(page, 'well-form-new');
  await fillFields(page, { 'Total depth': '40', 'Casing diameter': '6', 'Pump intake': '45' });
  await pressButton(page, 'Save well');
  await captureScreen(page, 'well-form-errors', { height: 1200 });
  await pressButton(page, 'Close');
  await captureScreen(page, 'well-form-discard');
});

test('client well while sharing is on', async ({ page }) => {
  await openApp(page, { url: '/wells/new' });
  await waitForText(page, 'New well');
  await page.evaluate(() => window.dev!.database.settings.update({ shareToMap: true }));
  await fillFields(page, { Client: 'Novak Farm' });
  await captureScreen(page, 'well-form-client', {
    enterState: () => scrollToText(page, 'Switch this off once your client agrees'),
  });
});

test('edit and delete', async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: (ids) => `/wells/${ids['Garden well']}/edit` });
  await waitForText(page, 'Edit well');
  await captureScreen(page, 'well-form-edit', { height: 2500 });
  await setControls(page, { isWriteFailing: true });
  await pressButton(page, 'Save well');
  await captureScreen(page, 'well-form-failed-write');
  await pressButton(page, 'Delete well');
  await captureScreen(page, 'well-form-delete');
});

for (const [name, controls, expectedText] of [
  ['locating', { gpsResult: 'pending' }, 'Finding your location'],
  ['gps-accuracy', {}, 'GPS accurate to'],
  ['gps-failed', { gpsResult: 'failure' }, 'Could not find your location'],
  ['location-denied', { locationAnswer: 'blocked' }, 'Location access is off'],
] as const) {
  test(name, async ({ page }) => {
    await openApp(page, { url: '/wells/new', controls });
    await pressButton(page, 'Use my location');
    await captureScreen(page, `well-form-${name}`, {
      enterState: () => scrollToText(page, expectedText),
    });
  });
}
