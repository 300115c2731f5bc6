import type { Page } from '@playwright/test';
import { openApp } from './dev-app.ts';
import { fillFields, pressButton } from './page-actions.ts';

/** Goes from a fresh install to the form of the first well, as a guest. */
export async function openFirstWellForm(page: Page) {
  await openApp(page, { isDisclaimerAccepted: false });
  await pressButton(page, 'Use without account');
  await pressButton(page, 'Add well');
}

/** Starts and ends on the Log tab of a well. */
export async function addMeasurement(
  page: Page,
  entryType: 'Water level' | 'Depth' | 'Yield',
  textByLabel: Record<string, string>,
) {
  await pressButton(page, 'Add');
  await pressButton(page, entryType);
  await fillFields(page, textByLabel);
  await pressButton(page, 'Save measurement');
  await page.waitForURL(/wells\/[^/]+$/);
}
