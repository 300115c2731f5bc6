import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');
const HIDE_HANDLE_CSS = '[role="button"][aria-label="Dev controls"] { visibility: hidden; }';
/** A resize reaches onLayout through an observer, a timer and a render, and lists repeat that. */
const LAYOUT_FRAME_COUNT = 6;
const BUSY_MAP_SELECTOR = '#map-view:not([data-idle])';

type Variant = { suffix: string; colorScheme: 'light' | 'dark'; width: number };

const DEFAULT_HEIGHT = 844;
const DEFAULT_VARIANT: Variant = { suffix: 'light', colorScheme: 'light', width: 390 };
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { suffix: 'dark', colorScheme: 'dark', width: 390 },
  { suffix: 'narrow', colorScheme: 'light', width: 320 },
];

/** Resolves after LAYOUT_FRAME_COUNT consecutive frames in which no map is loading or drawing. */
function waitForStableFrames(page: Page) {
  return page.evaluate(
    async ([frameCount, busySelector]) => {
      let stableFrameCount = 0;
      while (stableFrameCount < frameCount) {
        await new Promise(requestAnimationFrame);
        stableFrameCount = document.querySelector(busySelector) ? 0 : stableFrameCount + 1;
      }
    },
    [LAYOUT_FRAME_COUNT, BUSY_MAP_SELECTOR] as const,
  );
}

async function applyVariant(page: Page, { colorScheme, width }: Variant, height: number) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await waitForStableFrames(page);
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
