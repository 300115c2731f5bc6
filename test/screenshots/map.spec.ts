import type { Page } from '@playwright/test';
import type { MapCellsResponse } from '@well/domain/map';
import { insertWell, loadUrl, openApp, setControls, signIn } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import { pressButton, waitForText } from '../browser/support/page-actions.ts';
import { SERVER_URL } from '../browser/support/route-to-server.ts';
import { buildMapCell } from '../support/map-cells.ts';
import { captureScreen } from './support/capture-screen.ts';

const CELLS = [
  buildMapCell(),
  buildMapCell({ columnOffset: 1, count: 4, trendMPerYear: 0.3, warningShare: 0.75 }),
  buildMapCell({ columnOffset: -1, count: 12, trendMPerYear: 0, warningShare: 0.25 }),
  buildMapCell({ rowOffset: -1, trendMPerYear: 0.2 }),
  buildMapCell({ columnOffset: -2, rowOffset: 1, trendMPerYear: -0.3 }),
  buildMapCell({ columnOffset: 2, rowOffset: 2, trendMPerYear: null, medianStaticM: null }),
  buildMapCell({ columnOffset: -9, rowOffset: -18, cellSizeM: 8000, trendMPerYear: -0.2 }),
];

async function routeCells(page: Page, json: MapCellsResponse, status = 200) {
  await page.route(`${SERVER_URL}/map/cells?*`, (route) => route.fulfill({ json, status }));
}

async function openMap(page: Page, response = { cells: CELLS, isTruncated: false }) {
  await routeCells(page, response);
  await openApp(page);
  await insertWell(page, { lat: 52.2053, lon: 0.1218, locationSource: 'gps' });
  await insertWell(page, { name: 'Barn', clientLabel: 'Hartley Farms' });
  await signIn(page);
  await loadUrl(page, '/map');
}

test('cells, selection and sharing', async ({ page }) => {
  await openMap(page);
  await waitForText(page, 'Tap a square to see its water levels.');
  await captureScreen(page, 'map-cells');
  await page.locator('canvas').click();
  await waitForText(page, '7 wells in this area');
  await captureScreen(page, 'map-selected');
  await page.getByRole('switch', { name: 'Share my wells anonymously' }).click();
  await captureScreen(page, 'map-consent');
  await page.getByRole('switch', { name: 'My clients agree' }).click();
  await pressButton(page, 'Share my wells');
  await pressButton(page, 'Show list');
  await captureScreen(page, 'map-list');
});

test('empty region and location', async ({ page }) => {
  await openMap(page, { cells: [], isTruncated: false });
  await setControls(page, { locationAnswer: 'denied' });
  await pressButton(page, 'My location');
  await captureScreen(page, 'map-location-denied');
  await setControls(page, { locationAnswer: 'granted' });
  await pressButton(page, 'My location');
  await captureScreen(page, 'map-empty');
});

test('truncated response and failures', async ({ page }) => {
  await openMap(page, { cells: CELLS, isTruncated: true });
  await waitForText(page, 'Some areas are not shown');
  await captureScreen(page, 'map-truncated');
  await page.route(`${SERVER_URL}/map/style.json?*`, (route) => route.fulfill({ status: 500 }));
  await routeCells(page, { cells: [], isTruncated: false }, 500);
  await loadUrl(page, '/map');
  await waitForText(page, 'The map could not be drawn');
  await captureScreen(page, 'map-failed');
  await setControls(page, { isOffline: true });
  await captureScreen(page, 'map-offline');
});

test('signed out', async ({ page }) => {
  await openApp(page, { url: '/map' });
  await waitForText(page, 'Sign in to see the map');
  await captureScreen(page, 'map-signed-out');
});
