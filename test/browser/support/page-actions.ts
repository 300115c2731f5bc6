import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Replaces the text of each field, addressed by its label. */
export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    const field = page.getByLabel(name, { exact: true }).and(page.locator('input, textarea'));
    await field.filter({ visible: true }).fill(text);
  }
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function waitForText(page: Page, text: string | RegExp, timeout?: number) {
  await getVisibleText(page, text).first().waitFor({ timeout });
}

export async function scrollToText(page: Page, text: string | RegExp) {
  await getVisibleText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
