import type { Page } from '@playwright/test';
import { getMaxFontScale, TEXT_VARIANTS } from '../../../mobile/src/ui/theme/typography.ts';

const STYLE_ELEMENT_ID = 'font-scale';
/** SVG text and the labels of the tab bar do not scale on a phone. */
const UNSCALED_SELECTOR = 'svg *, a[role="tab"] *';

function buildSelector(fontSize: number): string {
  return `[style*="font-size: ${fontSize}px"]:not(${UNSCALED_SELECTOR})`;
}

/** A nested Text is a span, which inherits --font-scale as the unit of a Figure does. */
function buildStyleSheet(fontScale: number): string {
  const { input, ...textVariants } = TEXT_VARIANTS;
  const textRules = Object.values(textVariants).map(({ fontSize, lineHeight }) => {
    const cappedScale = Math.min(fontScale, getMaxFontScale(fontSize));
    return `
      :not(span)${buildSelector(fontSize)} {
        --font-scale: ${cappedScale};
        line-height: ${lineHeight * cappedScale}px !important;
      }
      ${buildSelector(fontSize)} { font-size: calc(${fontSize}px * var(--font-scale)) !important; }`;
  });
  const inputRule = `input, textarea { font-size: ${input.fontSize * fontScale}px !important; }`;
  return [...textRules, inputRule].join('\n');
}

/**
 * Approximates the system's text size with CSS. react-native-web always reports a fontScale of 1
 * and ignores maxFontSizeMultiplier, so layouts that use either are tighter here than on a phone.
 */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    ({ id, textContent }) => {
      document.getElementById(id)?.remove();
      document.head.append(Object.assign(document.createElement('style'), { id, textContent }));
    },
    { id: STYLE_ELEMENT_ID, textContent: fontScale === 1 ? '' : buildStyleSheet(fontScale) },
  );
}
