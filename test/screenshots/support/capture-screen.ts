import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');
const HIDE_HANDLE_CSS = '[role="button"][aria-label="Dev controls"] { visibility: hidden; }';
/** A resize reaches onLayout through an observer, a timer and a render, and lists repeat that. */
const LAYOUT_FRAME_COUNT = 6;

type Variant = { suffix: string; colorScheme: 'light' | 'dark'; width: number };

const DEFAULT_HEIGHT = 844;
const DEFAULT_VARIANT: Variant = { suffix: 'light', colorScheme: 'light', width: 390 };
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { suffix: 'dark', colorScheme: 'dark', width: 390 },
  { suffix: 'narrow', colorScheme: 'light', width: 320 },
];

async function applyVariant(page: Page, { colorScheme, width }: Variant, height: number) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/** Writes screenshots/<name>-{light,dark,narrow}.png. A greater height shows a whole form. */
export async function captureScreen(page: Page, name: string, { height = DEFAULT_HEIGHT } = {}) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant, height);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${variant.suffix}.png`),
      animations: 'disabled',
      style: HIDE_HANDLE_CSS,
    });
  }
  await applyVariant(page, DEFAULT_VARIANT, DEFAULT_HEIGHT);
}
