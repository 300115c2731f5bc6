import type { Page } from '@playwright/test';
import { insertWell, loadUrl, openApp } from '../browser/support/dev-app.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import { selectOption, selectTab } from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

const FULL_HEIGHT = { height: 1200 };

async function openCharts(page: Page, range = '1 year') {
  await selectTab(page, 'Charts');
  await selectOption(page, range);
}

async function openNewWell(page: Page, measurements: Parameters<typeof insertWell>[2]) {
  await openApp(page);
  const wellId = await insertWell(page, {}, measurements);
  await loadUrl(page, `/wells/${wellId}`);
  return wellId;
}

test('ranges and a selected point', async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: (ids) => `/wells/${ids['Garden well']}` });
  await openCharts(page, '3 months');
  await captureScreen(page, 'charts-3-months', FULL_HEIGHT);
  await openCharts(page, '1 year');
  await captureScreen(page, 'charts-1-year', FULL_HEIGHT);
  await openCharts(page, 'All');
  await captureScreen(page, 'charts-all', FULL_HEIGHT);

  await page
    .getByRole('img', { name: /^Depth to water chart/ })
    .click({ position: { x: 200, y: 60 } });
  await expect(page.getByText(/ · Static /)).toBeVisible();
  await captureScreen(page, 'charts-selected', FULL_HEIGHT);
});

test('no measurements', async ({ page }) => {
  await openNewWell(page, []);
  await openCharts(page);
  await captureScreen(page, 'charts-empty', FULL_HEIGHT);
});

test('dry, flowing and omitted readings with a service event', async ({ page }) => {
  const readings = [
    { valueM: 0.8 },
    { valueM: undefined, levelStatus: 'flowing' },
    { valueM: 0.6 },
    { valueM: 2.1 },
    { valueM: 19, confidence: 'low' },
    { valueM: 5.2 },
    { valueM: undefined, levelStatus: 'dry' },
    { valueM: undefined, levelStatus: 'dry' },
    { valueM: 5.6 },
    { valueM: 3.9 },
    { valueM: 2.8 },
  ] as const;
  const wellId = await openNewWell(
    page,
    readings.map((reading, index) => ({
      ...reading,
      takenAt: new Date(Date.UTC(2026, index + 1, 10)).toISOString(),
    })),
  );
  await page.evaluate(
    (id) =>
      window.dev!.database.serviceEvents.insert({
        wellId: id,
        kind: 'cleaning',
        occurredAt: '2026-09-25T10:00:00Z',
      }),
    wellId,
  );
  await openCharts(page);
  await captureScreen(page, 'charts-marks', FULL_HEIGHT);
});

test('ten years of weekly readings', async ({ page }) => {
  const measurements = Array.from({ length: 520 }, (_, week) => ({
    takenAt: new Date(Date.UTC(2017, 0, 15 + week * 7)).toISOString(),
    valueM: 18 + week / 200 + Math.sin((2 * Math.PI * week) / 52),
  }));
  await openNewWell(page, measurements);
  await openCharts(page, 'All');
  await captureScreen(page, 'charts-ten-years', FULL_HEIGHT);
});
