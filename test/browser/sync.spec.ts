import { insertWell, loadUrl, openApp, signIn } from './support/dev-app.ts';
import { expect, test } from './support/fixtures.ts';
import { pressButton, selectTab } from './support/page-actions.ts';
import { routeToServer } from './support/route-to-server.ts';

test('a guest’s well and photo reach a second device after sign-in', async ({
  page,
  browser,
  server,
}) => {
  await openApp(page);
  const wellId = await insertWell(page, {}, [{ valueM: 12.5 }]);
  await loadUrl(page, `/wells/${wellId}`);
  await selectTab(page, 'Photos');
  await pressButton(page, 'Take photo');
  await page.locator('img[src^="blob:"]').first().waitFor();
  await signIn(page);

  const secondContext = await browser.newContext();
  await routeToServer(secondContext, server);
  const secondPage = await secondContext.newPage();
  await openApp(secondPage, { isDisclaimerAccepted: false });
  await pressButton(secondPage, 'Continue with Google');
  await pressButton(secondPage, /^Garden well.*12\.50/);
  await selectTab(secondPage, 'Photos');

  await expect(secondPage.locator('img[src^="blob:"]')).toBeVisible();
  await secondContext.close();
});
