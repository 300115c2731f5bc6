import { insertSampleRegion } from '../../dev/server-fakes/sample-region.ts';
import { loadUrl, openApp, signIn } from './support/dev-app.ts';
import { expect, test } from './support/fixtures.ts';
import { pressButton } from './support/page-actions.ts';

test('draws the sample region and selects a cell', async ({ page, server }) => {
  await insertSampleRegion(server.services);
  await server.recomputeMapCells();
  await openApp(page, { hasSampleWells: true });
  await signIn(page);
  await loadUrl(page, '/map');
  await pressButton(page, 'My location');

  // The canvas exposes no element that signals the arrival of the camera or the cells.
  await expect(async () => {
    await page.locator('canvas').click();
    await expect(page.getByText('500 × 500 m')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(page.getByText('Falling 0.6 m a year')).toBeVisible();
});
