import { insertWell, loadUrl, openApp, setControls, signIn } from '../browser/support/dev-app.ts';
import { test } from '../browser/support/fixtures.ts';
import { pressButton, selectTab, waitForText } from '../browser/support/page-actions.ts';
import { SERVER_URL } from '../browser/support/route-to-server.ts';
import { buildMeasurementContent, buildWell } from '../support/factories.ts';
import { captureScreen } from './support/capture-screen.ts';

test('signing in', async ({ page }) => {
  await openApp(page, { isDisclaimerAccepted: false, controls: { signInSubject: null } });
  await pressButton(page, 'Continue with Google');
  await captureScreen(page, 'welcome-cancelled');
  await setControls(page, { signInSubject: 'dev-owner', isOffline: true });
  await pressButton(page, 'Continue with Google');
  await captureScreen(page, 'welcome-unreachable');
  await setControls(page, { isOffline: false });
  await page.route(`${SERVER_URL}/auth/google`, () => undefined);
  await pressButton(page, 'Continue with Google');
  await captureScreen(page, 'welcome-signing-in');
});

test('synced, then offline', async ({ page }) => {
  await openApp(page);
  await signIn(page);
  await captureScreen(page, 'settings-synced');
  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'settings-delete-account');
  await pressButton(page, 'Keep my data');
  await setControls(page, { isOffline: true });
  await insertWell(page, {}, [{ valueM: 12.5 }]);
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-unsynced');
  await pressButton(page, 'Stay signed in');
  await captureScreen(page, 'settings-offline');
  await selectTab(page, 'Wells');
  await captureScreen(page, 'wells-pending');
  await pressButton(page, /^Garden well/);
  await captureScreen(page, 'well-detail-pending');
  await selectTab(page, 'Photos');
  await page.route(`${SERVER_URL}/photos/*`, () => undefined);
  await setControls(page, { isOffline: false });
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Uploading');
  await captureScreen(page, 'photos-uploading');
  await pressButton(page, 'Back');
  await selectTab(page, 'Settings');
  await captureScreen(page, 'settings-syncing');
});

test('failed upload', async ({ page }) => {
  await openApp(page);
  await signIn(page);
  await loadUrl(page, `/wells/${await insertWell(page)}`);
  await page.route(`${SERVER_URL}/photos/*`, (route) => route.fulfill({ status: 503 }));
  await selectTab(page, 'Photos');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Upload failed');
  await captureScreen(page, 'photos-upload-failed');
});

test('photo storage full', async ({ page }) => {
  await openApp(page);
  await signIn(page);
  await loadUrl(page, `/wells/${await insertWell(page)}`);
  await page.route(`${SERVER_URL}/photos/*`, (route) => route.fulfill({ status: 403 }));
  await selectTab(page, 'Photos');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sync status: Storage full');
  await captureScreen(page, 'settings-storage-full', {
    enterState: () => waitForText(page, 'no room for more photos'),
  });
});

test('deleting the account', async ({ page }) => {
  await openApp(page);
  await signIn(page);
  await setControls(page, { isOffline: true });
  await pressButton(page, 'Delete my account and data');
  await pressButton(page, 'Delete everything');
  await waitForText(page, 'Could not delete');
  await captureScreen(page, 'settings-delete-failed');
  await setControls(page, { isOffline: false });
  await page.route(`${SERVER_URL}/account`, () => undefined);
  await pressButton(page, 'Delete everything');
  await waitForText(page, 'The deletion has started');
  await captureScreen(page, 'settings-deleting');
});

for (const [name, status, expectedText] of [
  ['sync-failed', 503, 'Sync failed'],
  ['sign-in-expired', 401, 'Sign-in expired'],
] as const) {
  test(name, async ({ page }) => {
    await openApp(page);
    await signIn(page);
    await page.route(`${SERVER_URL}/**`, (route) => route.fulfill({ status }));
    await insertWell(page);
    await waitForText(page, expectedText);
    await captureScreen(page, `settings-${name}`);
  });
}

test('rejected record', async ({ page, server }) => {
  await openApp(page);
  await signIn(page);
  const { epoch } = await server.services.database
    .selectFrom('metadata')
    .selectAll()
    .executeTakeFirst();
  const results = [{ status: 'rejected', reason: 'invalid', message: 'name is too long' }];
  const json = { epoch, serverTime: server.services.getCurrentTime(), results };
  await page.route(`${SERVER_URL}/sync/push`, (route) => route.fulfill({ json }));
  await insertWell(page);
  await waitForText(page, 'A well was refused');
  await captureScreen(page, 'settings-rejected');
});

test('well deleted elsewhere', async ({ page, server }) => {
  await openApp(page, { hasSampleWells: true });
  const wellId = await insertWell(page, { name: 'Orchard' });
  await signIn(page);
  await loadUrl(page, '/');
  await waitForText(page, 'Synced');
  await setControls(page, { isOffline: true });
  await page.evaluate(
    (content) => window.dev!.database.measurements.insert(content),
    buildMeasurementContent({ wellId }),
  );
  const { sessionToken } = await server.signIn('dev-owner');
  const records = [
    buildWell({
      id: wellId,
      name: 'Orchard',
      deleted: true,
      updatedAt: '2027-01-08T09:44:00.000Z',
    }),
  ];
  await server.app.request('/sync/push', {
    method: 'POST',
    headers: { Authorization: `Bearer ${sessionToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ collection: 'wells', records }),
  });
  await setControls(page, { isOffline: false });
  await waitForText(page, 'was deleted on another device');
  await captureScreen(page, 'wells-deleted-elsewhere');
});
