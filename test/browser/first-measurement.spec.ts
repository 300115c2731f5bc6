import { expect, test } from './support/fixtures.ts';
import { fillFields, pressButton } from './support/page-actions.ts';
import { openFirstWellForm } from './support/well-actions.ts';

test('a guest adds a well, measures by sound and finds the level after a restart', async ({
  page,
}) => {
  await openFirstWellForm(page);
  await fillFields(page, { Name: 'Garden well', 'Total depth': '40' });
  await pressButton(page, 'Save well');
  await pressButton(page, 'Measure level');
  await pressButton(page, 'Measure');
  await pressButton(page, 'Save level');
  await page.waitForURL(/wells\/[^/]+$/);
  await page.reload();

  await expect(
    page.getByRole('button', { name: /^Static level, (19\.9|20\.0)\d m.*by sound/ }),
  ).toBeVisible();
});
