import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { setFontScale } from './font-scale.ts';
import { findOverflowingTexts, findUnnamedControls } from './screen-checks.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../screenshots');
const HIDE_HANDLE_CSS = '[role="button"][aria-label="Dev controls"] { visibility: hidden; }';
/** A resize reaches onLayout through an observer, a timer and a render, and lists repeat that. */
const LAYOUT_FRAME_COUNT = 6;
const BUSY_MAP_SELECTOR = '#map-view:not([data-idle])';

type Variant = {
  suffix: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  fontScale: number;
};

const DEFAULT_VARIANT: Variant = {
  suffix: 'light',
  colorScheme: 'light',
  width: 390,
  height: 844,
  fontScale: 1,
};
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, suffix: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, suffix: 'narrow', width: 320, height: 568 },
  { ...DEFAULT_VARIANT, suffix: 'large-text', fontScale: 2 },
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

async function applyVariant(page: Page, { colorScheme, width, height, fontScale }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await setFontScale(page, fontScale);
  await waitForStableFrames(page);
}

type CaptureOptions = {
  /** A greater height shows a whole form. */
  height?: number;
  /** Runs before each screenshot, for a state that ends before all variants are captured. */
  enterState?: () => Promise<void>;
};

/**
 * Writes screenshots/<name>-{light,dark,narrow,large-text}.png, and fails the test on a control
 * without an accessible name or on text outside the window.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height, enterState }: CaptureOptions = {},
) {
  for (const variant of VARIANTS) {
    const fileName = `${name}-${variant.suffix}.png`;
    await applyVariant(page, { ...variant, height: height ?? variant.height });
    await enterState?.();
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      animations: 'disabled',
      style: HIDE_HANDLE_CSS,
    });
    expect.soft(await findUnnamedControls(page), `unnamed controls in ${fileName}`).toEqual([]);
    expect.soft(await findOverflowingTexts(page), `overflowing texts in ${fileName}`).toEqual([]);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
