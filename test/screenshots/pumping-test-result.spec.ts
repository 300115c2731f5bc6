import type { Page } from '@playwright/test';
import { insertWell, loadUrl, openApp } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import { pressButton, waitForText } from '../browser/support/page-actions.ts';
import { buildFinishedTest, buildFinishedTestContent } from '../support/finished-pumping-test.ts';
import { captureScreen } from './support/capture-screen.ts';
import { LONG_NAME_WELL } from './support/long-name-well.ts';

async function openWellWithTest(
  page: Page,
  overrides: Parameters<typeof buildFinishedTestContent>[1],
) {
  await openApp(page);
  const wellId = await insertWell(page, LONG_NAME_WELL);
  await page.evaluate(
    (content) => window.dev!.database.pumpingTests.insert(content),
    buildFinishedTestContent(wellId, overrides),
  );
  await loadUrl(page, `/wells/${wellId}`);
}

test('result and correction', async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: (ids) => `/wells/${ids['North field']}` });
  await waitForText(page, 'Run a pumping test');
  await captureScreen(page, 'pumping-result-log', { height: 1000 });
  await pressButton(page, /^Pumping test, /);
  await waitForText(page, 'For the engineer');
  await captureScreen(page, 'pumping-result');
  await captureScreen(page, 'pumping-result-full', { height: 2700 });
  await pressButton(page, /^Pumping, 40/);
  await waitForText(page, 'Exclude this reading');
  await captureScreen(page, 'pumping-result-correction');
});

test('an unconfirmed flow', async ({ page }) => {
  await openWellWithTest(page, { isFlowEstimated: true });
  await pressButton(page, /^Pumping test, /);
  await waitForText(page, 'For the engineer');
  await captureScreen(page, 'pumping-result-caution');
  await pressButton(page, 'Enter the measured flow');
  await waitForText(page, 'Use this flow');
  await captureScreen(page, 'pumping-result-flow');
});

test('too little data', async ({ page }) => {
  await openWellWithTest(page, {
    pumpingDurationS: 150,
    readings: buildFinishedTest().readings.slice(0, 3),
  });
  await pressButton(page, /^Pumping test, /);
  await waitForText(page, 'For the engineer');
  await captureScreen(page, 'pumping-result-too-little');
});

test('a running test on Well detail', async ({ page }) => {
  await openWellWithTest(page, { isFinished: false });
  await waitForText(page, 'Continue pumping test');
  await captureScreen(page, 'well-detail-running-test');
});
