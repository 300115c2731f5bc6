import { openApp } from '../browser/support/dev-app.ts';
import { expect, test } from '../browser/support/fixtures.ts';
import { pressButton } from '../browser/support/page-actions.ts';
import { captureScreen } from './support/capture-screen.ts';

test('control panel', async ({ page }) => {
  await openApp(page, { hasSampleWells: true });
  await pressButton(page, 'Dev controls');
  await expect(page.getByRole('radio', { name: 'Clear echo at 20 m' })).toBeChecked();
  await captureScreen(page, 'dev-controls', { height: 1300 });
});
