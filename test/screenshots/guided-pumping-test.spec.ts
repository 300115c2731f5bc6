import type { Page } from '@playwright/test';
import type { PumpingTest, RecordContent, TestReading, Well } from '@well/domain/records';
import { insertWell, loadUrl, openApp, setControls } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import { fillFields, pressButton, waitForText } from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

const STARTED_AT = '2027-01-08T10:00:00Z';
const WELL = { name: 'North field', casingDiameterMm: 150, pumpIntakeM: 34 };
const READING_TIMES_MIN = [0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40];

function buildReading(elapsedMin: number, levelM: number): TestReading {
  return { elapsedS: 60 * elapsedMin, levelM, method: 'acoustic', isExcluded: false };
}

/** Ends at the simulated level of 20 m. */
const PUMPING_READINGS = READING_TIMES_MIN.map((minutes) =>
  buildReading(minutes, 20 + 1.2 * Math.log10(minutes / 40)),
);
const RECOVERY_READINGS = READING_TIMES_MIN.slice(0, 11).map((minutes) =>
  buildReading(40 + minutes, 16.5 + 1.2 * Math.log10((40 + minutes) / minutes)),
);

type Overrides = { well?: Partial<Well>; test?: Partial<PumpingTest> };

async function openRunningTest(page: Page, elapsedMin: number, overrides: Overrides = {}) {
  await page.clock.setFixedTime(Date.parse(STARTED_AT) + 60_000 * elapsedMin);
  await openApp(page);
  const wellId = await insertWell(page, { ...WELL, ...overrides.well });
  const content: RecordContent<PumpingTest> = {
    wellId,
    startedAt: STARTED_AT,
    staticLevelM: 16.5,
    flowM3h: 4.8,
    casingDiameterMm: 150,
    method: 'acoustic',
    plannedDurationS: 7200,
    isFinished: false,
    readings: PUMPING_READINGS,
    ...overrides.test,
  };
  const { id } = await page.evaluate(
    (record) => window.dev!.database.pumpingTests.insert(record),
    content,
  );
  await loadUrl(page, `/wells/${wellId}/pumping-tests/${id}`);
  if (content.method === 'acoustic') await pressButton(page, 'Allow microphone');
}

test('set-up', async ({ page }) => {
  await openApp(page);
  await loadUrl(page, `/wells/${await insertWell(page)}/pumping-tests/new`);
  await fillFields(page, { 'Static level': '20', 'Flow rate': '4.8', 'Casing diameter': '150' });
  await captureScreen(page, 'guided-setup', { height: 1100 });
  await pressButton(page, 'Continue');
  await waitForText(page, 'Switch the pump on');
  await captureScreen(page, 'guided-start');
  await pressButton(page, 'Pump is on: start');
  await waitForText(page, 'Next reading in');
  await captureScreen(page, 'guided-started');
  await pressButton(page, 'Check the flow');
  await pressButton(page, 'Time a container');
  await fillFields(page, { Container: '100', 'Time to fill': '80' });
  await captureScreen(page, 'guided-flow');
});

test('pumping and stopping', async ({ page }) => {
  await openRunningTest(page, 42.2);
  await captureScreen(page, 'guided-pumping');
  await pressButton(page, 'Stop pumping');
  await captureScreen(page, 'guided-measuring');
  await waitForText(page, 'Switch the pump off');
  await captureScreen(page, 'guided-stop');
});

test('failed final reading', async ({ page }) => {
  await openRunningTest(page, 42.2);
  await setControls(page, { scenarioName: 'noWaterEcho' });
  await pressButton(page, 'Stop pumping');
  // Three attempts in real time exceed the default timeout.
  await waitForText(page, 'The last reading failed', 45_000);
  await captureScreen(page, 'guided-failed');
});

test('recovery', async ({ page }) => {
  const readings = [...PUMPING_READINGS, ...RECOVERY_READINGS];
  await openRunningTest(page, 53.3, { test: { pumpingDurationS: 2400, readings } });
  await captureScreen(page, 'guided-recovery', { height: 1300 });
});

test('resumed at a tape prompt', async ({ page }) => {
  await openRunningTest(page, 78, { test: { method: 'manual' } });
  await waitForText(page, 'Read the tape now');
  await captureScreen(page, 'guided-resumed');
  await setControls(page, { isWriteFailing: true });
  await fillFields(page, { 'Depth to water': '20.35' });
  await pressButton(page, 'Save reading');
  await waitForText(page, 'Could not save');
  await captureScreen(page, 'guided-write-failure');
  await pressButton(page, 'No, it stopped');
  await fillFields(page, { 'Pump run time': '55' });
  await captureScreen(page, 'guided-stop-time');
});

test('near the intake', async ({ page }) => {
  await openRunningTest(page, 40.1, { well: { pumpIntakeM: 20.8 } });
  await captureScreen(page, 'guided-intake');
});

test('an excluded reading near the intake', async ({ page }) => {
  const readings = [...PUMPING_READINGS, { ...buildReading(50, 33.5), isExcluded: true }];
  await openRunningTest(page, 50.1, { test: { readings } });
  await captureScreen(page, 'guided-intake-unconfirmed');
});

test('leaving the screen', async ({ page }) => {
  await openRunningTest(page, 42.2);
  await pressButton(page, 'Close');
  await waitForText(page, 'Leave the test?');
  await captureScreen(page, 'guided-exit');
});
