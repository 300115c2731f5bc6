import type { Page } from '@playwright/test';
import { insertWell, loadUrl, openApp, setControls } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import {
  fillFields,
  pressButton,
  selectOption,
  waitForText,
} from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';
import { LONG_NAME_WELL } from './support/long-name-well.ts';

const STATIC_LEVEL = { takenAt: '2027-01-08T07:00:00Z', valueM: 12.02 };
const FLOW_FIELDS = { Container: '100', 'Time to fill': '60' };

async function openCalculator(page: Page, well = {}, measurements = [STATIC_LEVEL]) {
  await openApp(page);
  await loadUrl(page, `/wells/${await insertWell(page, well, measurements)}/yield-calculator`);
  await waitForText(page, 'Time to fill');
}

test('empty and stopwatch', async ({ page }) => {
  await openCalculator(page);
  await captureScreen(page, 'yield-empty');
  await selectOption(page, /^100\sL/);
  await page.clock.setFixedTime('2027-01-08T10:00:00Z');
  await pressButton(page, 'Stopwatch');
  await page.clock.setFixedTime('2027-01-08T10:00:42.700Z');
  await waitForText(page, '42.7');
  await captureScreen(page, 'yield-stopwatch');
});

test('result and out of range', async ({ page }) => {
  await openCalculator(page);
  await fillFields(page, { ...FLOW_FIELDS, 'Dynamic level': '20.02', 'Pump run time': '30' });
  await captureScreen(page, 'yield-result');
  await fillFields(page, { 'Dynamic level': '12' });
  await captureScreen(page, 'yield-no-drawdown', { height: 960 });
  await fillFields(page, { 'Time to fill': '4000' });
  await captureScreen(page, 'yield-out-of-range');
});

test('largest flow, long name and no static level', async ({ page }) => {
  await openCalculator(page, LONG_NAME_WELL, []);
  await fillFields(page, { Container: '10000', 'Time to fill': '1' });
  await captureScreen(page, 'yield-no-static-level', { height: 960 });
  await pressButton(page, 'How to measure yield');
  await captureScreen(page, 'yield-help');
});

test('without a well, in US units', async ({ page }) => {
  await openApp(page, { url: '/tools' });
  await page.evaluate(() => window.dev!.database.settings.update({ unitSystem: 'us' }));
  await waitForText(page, 'Yield calculator');
  await captureScreen(page, 'yield-tools');
  await pressButton(page, /^Yield calculator/);
  await fillFields(page, { Container: '5', 'Time to fill': '24' });
  await captureScreen(page, 'yield-no-well', { height: 960 });
});

test('level by sound', async ({ page }) => {
  await openCalculator(page);
  await fillFields(page, FLOW_FIELDS);
  await captureScreen(page, 'yield-no-dynamic-level', { height: 960 });
  await pressButton(page, 'Measure level by sound');
  await captureScreen(page, 'yield-meter-guidance');
  await pressButton(page, 'Measure');
  await pressButton(page, 'Use this level');
  await captureScreen(page, 'yield-acoustic-level');
});

test('low-confidence level', async ({ page }) => {
  await openCalculator(page);
  await setControls(page, { scenarioName: 'lowConfidence' });
  await pressButton(page, 'Measure level by sound');
  await pressButton(page, 'Measure');
  await waitForText(page, 'Low confidence');
  await captureScreen(page, 'yield-meter-low-confidence');
});
