import { insertWell, loadUrl, openApp } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import {
  fillFields,
  pressButton,
  selectOption,
  waitForText,
} from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';
import { LONG_NAME_WELL } from './support/long-name-well.ts';

test('full log, edit and undo', async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: (ids) => `/wells/${ids['Garden well']}` });
  await waitForText(page, 'Water above pump');
  await captureScreen(page, 'well-detail-full');
  await pressButton(page, /^Static level.*by sound/);
  await waitForText(page, 'Edit measurement');
  await captureScreen(page, 'measurement-edit', { height: 1000 });
  await pressButton(page, 'Delete measurement');
  await waitForText(page, 'Undo');
  await captureScreen(page, 'well-detail-undo');
});

test('no measurements', async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: (ids) => `/wells/${ids.Barn}` });
  await waitForText(page, 'Not measured');
  await captureScreen(page, 'well-detail-empty');
});

test('filter without matches', async ({ page }) => {
  await openApp(page);
  await loadUrl(page, `/wells/${await insertWell(page, {}, [{ valueM: 12.5 }])}`);
  await selectOption(page, 'Yield');
  await captureScreen(page, 'well-detail-no-filter-match', { height: 1100 });
});

test('manual measurement', async ({ page }) => {
  await openApp(page, {
    hasSampleWells: true,
    url: (ids) => `/wells/${ids['Garden well']}/measurements/new`,
  });
  await fillFields(page, { 'Depth to water': '2,05' });
  await captureScreen(page, 'measurement-new');
  await pressButton(page, 'Save measurement');
  await waitForText(page, 'Is this right?');
  await captureScreen(page, 'measurement-implausible');
  await pressButton(page, 'Check again');
  await selectOption(page, 'Yield');
  await pressButton(page, 'Save measurement');
  await captureScreen(page, 'measurement-yield-error');
});

test('well not found', async ({ page }) => {
  await openApp(page, { url: '/wells/unknown' });
  await waitForText(page, 'Well not found');
  await captureScreen(page, 'well-detail-not-found');
});

test.describe('US units', () => {
  test.use({ locale: 'en-US' });

  test('deep well with a long name', async ({ page }) => {
    await openApp(page);
    const wellId = await insertWell(page, LONG_NAME_WELL, [
      { valueM: undefined, levelStatus: 'dry', takenAt: '2026-05-01T10:00:00Z' },
      { valueM: 212.45, method: 'acoustic', confidence: 'low', turbid: true, note: 'Strong wind' },
    ]);
    await loadUrl(page, `/wells/${wellId}`);
    await waitForText(page, 'Water above pump');
    await captureScreen(page, 'well-detail-us-long-name');
  });
});
