import { insertWell, loadUrl, openApp } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import {
  pressButton,
  selectOption,
  selectTab,
  waitForText,
} from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

const PASSPORT = {
  pumpIntakeM: 30,
  pumpRatedFlowM3h: 3,
  passportStaticLevelM: 10,
  passportDynamicLevelM: 14,
  passportFlowM3h: 3,
};

function buildReading(date, valueM, overrides = {}) {
  return { takenAt: `${date}T08:00:00Z`, valueM, ...overrides };
}

/** Each log puts all five rules into the state of its key. */
const LOGS = {
  ok: [
    ...['2025-09-01', '2025-10-01', '2025-11-01'].map((date) => buildReading(date, 10.1)),
    buildReading('2025-11-01', 14.2, { kind: 'yield', flowM3h: 2.95 }),
    buildReading('2027-01-04', 39.9, { kind: 'depth' }),
  ],
  watch: [
    buildReading('2026-10-01', 10.8),
    buildReading('2026-10-02', 10.1, { turbid: true }),
    buildReading('2026-12-01', 10.6),
    buildReading('2027-01-04', 10.8),
    buildReading('2027-01-04', 28.5, { kind: 'yield', flowM3h: 2 }),
    buildReading('2027-01-04', 39.1, { kind: 'depth' }),
  ],
  warning: [
    buildReading('2026-10-01', 10.2),
    buildReading('2026-10-01', 14.2, { kind: 'yield', flowM3h: 1.8 }),
    buildReading('2027-01-03', 12.4),
    buildReading('2027-01-04', 11.6, { turbid: true }),
    buildReading('2027-01-04', 37.5, { kind: 'depth' }),
  ],
  'needs-data': [],
};

for (const [state, measurements] of Object.entries(LOGS)) {
  test(state, async ({ page }) => {
    await openApp(page);
    const wellId = await insertWell(page, measurements.length > 0 ? PASSPORT : {}, measurements);
    await loadUrl(page, `/wells/${wellId}`);
    await selectTab(page, 'Diagnostics');
    await captureScreen(page, `diagnostics-${state}`, { height: 2300 });
  });
}

test('service work', async ({ page }) => {
  await openApp(page, { hasSampleWells: true });
  await pressButton(page, /^Garden well/);
  await pressButton(page, 'Add');
  await captureScreen(page, 'well-detail-add');
  await pressButton(page, 'Service work');
  await selectOption(page, 'Deepening');
  await captureScreen(page, 'service-event-form');
  await selectOption(page, 'Cleaning');
  await pressButton(page, 'Save entry');
  await waitForText(page, 'History');
  await captureScreen(page, 'well-detail-service-event');
});
