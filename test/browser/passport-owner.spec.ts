import { expect, test } from './support/fixtures.ts';
import {
  fillFields,
  getVisibleText,
  pressButton,
  selectOption,
  selectTab,
} from './support/page-actions.ts';
import { addMeasurement, openFirstWellForm } from './support/well-actions.ts';

test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

test.describe('an owner who copies a passport with decimal commas and depths from the ground', () => {
  test.beforeEach(async ({ page }) => {
    await openFirstWellForm(page);
    await fillFields(page, { Name: 'Hausbrunnen', 'Total depth': '42,5' });
    await selectOption(page, 'Ground');
    await fillFields(page, {
      'Casing top above ground': '0,4',
      'Static level': '12,3',
      'Dynamic level': '16,3',
      'Tested yield': '2,4',
    });
    await pressButton(page, 'Save well');
  });

  test('sees the total depth from the top of the casing', async ({ page }) => {
    await expect(getVisibleText(page, '42,9 m deep')).toBeVisible();
  });

  test('finds the passport’s figures again in the form', async ({ page }) => {
    await pressButton(page, 'Edit well');

    await selectOption(page, 'Ground');

    await expect(page.getByRole('textbox', { name: 'Total depth' })).toHaveValue('42,5');
    await expect(page.getByRole('textbox', { name: 'Static level' })).toHaveValue('12,3');
  });

  test('keeps the decimals of a tape reading after a restart', async ({ page }) => {
    await addMeasurement(page, 'Water level', { 'Depth to water': '12,7' });

    await page.reload();

    await expect(page.getByRole('button', { name: /^Static level, 12,70 m/ })).toBeVisible();
  });

  test('is warned when the specific yield is half of the passport’s', async ({ page }) => {
    await addMeasurement(page, 'Water level', { 'Depth to water': '12,7' });
    await addMeasurement(page, 'Yield', { Flow: '1,2', 'Dynamic level': '16,7' });

    await selectTab(page, 'Diagnostics');

    await expect(page.getByRole('heading', { name: 'Filter clogging: Warning' })).toBeVisible();
    await expect(getVisibleText(page, /Specific yield is 50\s?% of its baseline/)).toBeVisible();
  });
});
