import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Replaces the text of each field, addressed by its label. */
export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByLabel(name, { exact: true }).filter({ visible: true }).fill(text);
  }
}

export async function waitForText(page: Page, text: string | RegExp, timeout?: number) {
  await page.getByText(text).filter({ visible: true }).first().waitFor({ timeout });
}
