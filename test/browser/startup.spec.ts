import { openApp } from './support/dev-app.ts';
import { expect, test } from './support/fixtures.ts';
import { pressButton } from './support/page-actions.ts';

test('sample wells from the control panel persist after a reload', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Dev controls');
  await pressButton(page, 'Load sample wells');
  await expect(page.getByRole('heading', { name: 'Dev controls' })).toBeHidden();
  await page.reload();

  await expect(page.getByText('Garden well')).toBeVisible();
  await expect(page.getByText('20.02')).toBeVisible();
});
