import { openApp, setControls } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import { pressButton, selectOption, waitForText } from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

test.beforeEach(async ({ page }) => {
  await openApp(page, { hasSampleWells: true, url: (ids) => `/wells/${ids['Garden well']}` });
  await pressButton(page, 'Remind me to measure');
});

test('off, then monthly', async ({ page }) => {
  await captureScreen(page, 'reminder-off');
  await selectOption(page, 'Monthly');
  await waitForText(page, /^Next on/);
  await captureScreen(page, 'reminder-monthly');
  await pressButton(page, 'Done');
  await captureScreen(page, 'reminder-card', { height: 900 });
});

test('permission denied', async ({ page }) => {
  await setControls(page, { notificationAnswer: 'denied' });
  await selectOption(page, 'Quarterly');
  await waitForText(page, 'Allow notifications');
  await captureScreen(page, 'reminder-denied');
  await setControls(page, { notificationAnswer: 'blocked' });
  await pressButton(page, 'Allow notifications');
  await waitForText(page, 'Open phone settings');
  await captureScreen(page, 'reminder-blocked');
  await pressButton(page, 'Done');
  await captureScreen(page, 'reminder-card-paused', { height: 900 });
});

test('failed write', async ({ page }) => {
  await setControls(page, { isWriteFailing: true });
  await selectOption(page, 'Monthly');
  await waitForText(page, 'Could not save');
  await captureScreen(page, 'reminder-write-error');
});
