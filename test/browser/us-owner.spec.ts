import { expect, test } from './support/fixtures.ts';
import {
  fillFields,
  getVisibleText,
  pressButton,
  selectOption,
  selectTab,
} from './support/page-actions.ts';
import { addMeasurement, openFirstWellForm } from './support/well-actions.ts';

const METRIC_QUANTITY_PATTERN = /\d\s(m|mm|L|°C)\b/;

// The other flows run with reduced motion, so these also cover the animations.
test.use({ locale: 'en-US', reducedMotion: 'no-preference' });

test.describe('an owner of a 300 ft well', () => {
  test.beforeEach(async ({ page }) => {
    await openFirstWellForm(page);
    await fillFields(page, {
      Name: 'Ranch well',
      'Total depth': '300',
      'Casing diameter': '6',
      'Pump intake': '250',
    });
    await pressButton(page, 'Save well');
  });

  test('sees the water above the pump in gallons', async ({ page }) => {
    await addMeasurement(page, 'Water level', { 'Depth to water': '100' });

    // A 6 in casing holds 1.469 gal per ft, and the water stands 150 ft above the intake.
    await expect(getVisibleText(page, 'About 220 gal')).toBeVisible();
    await expect(getVisibleText(page, METRIC_QUANTITY_PATTERN)).toHaveText([]);
  });

  test('measures the level by sound in feet', async ({ page }) => {
    await pressButton(page, 'Measure level');
    await pressButton(page, 'Measure');
    await expect(getVisibleText(page, 'High confidence')).toBeVisible();
    await expect(getVisibleText(page, METRIC_QUANTITY_PATTERN)).toHaveText([]);
    await pressButton(page, 'Save level');

    // The simulated level is 20 m, or 65.62 ft.
    await expect(page.getByRole('button', { name: /^Static level, 65\.[5-7]\d ft/ })).toBeVisible();
  });

  test('gets the yield in gpm from a 5 gal bucket', async ({ page }) => {
    await pressButton(page, 'Measure yield');
    await selectOption(page, /^5\sgal/);
    await fillFields(page, { 'Time to fill': '30' });
    await expect(getVisibleText(page, '10.0 gpm')).toBeVisible();
    await pressButton(page, 'Save to Ranch well');

    await expect(page.getByRole('button', { name: /^Yield, 10\.0 gpm/ })).toBeVisible();
  });

  test('reads a siltation warning in feet', async ({ page }) => {
    await addMeasurement(page, 'Depth', { 'Depth to bottom': '292' });

    await selectTab(page, 'Diagnostics');

    await expect(getVisibleText(page, 'The well is 8 ft shallower')).toBeVisible();
    await expect(getVisibleText(page, METRIC_QUANTITY_PATTERN)).toHaveText([]);
  });

  test('previews a report in US units', async ({ page }) => {
    await addMeasurement(page, 'Water level', { 'Depth to water': '100' });

    await pressButton(page, 'Report');
    await selectTab(page, 'Preview');

    const report = page.getByTitle('Report preview').contentFrame().locator('body');
    await expect(report).toContainText('100.00 ft');
    await expect(report).not.toContainText(METRIC_QUANTITY_PATTERN, { useInnerText: true });
  });
});
