import { openApp } from './support/dev-app.ts';
import { expect, test } from './support/fixtures.ts';

test('sample wells from the control panel persist after a reload', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: 'Dev controls' }).click();
  await page.getByRole('button', { name: 'Load sample wells' }).click();
  await expect(page.getByRole('heading', { name: 'Dev controls' })).toBeHidden();
  await page.reload();

  await expect(page.getByText('Garden well')).toBeVisible();
  await expect(page.getByText('20.02')).toBeVisible();
});
