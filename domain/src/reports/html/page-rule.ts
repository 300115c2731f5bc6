import { PAGE_MARGIN_PT, type PageSize } from '../page.ts';
import type { ReportColors } from '../types.ts';
import { FONT_FAMILY } from './stylesheet.ts';

/** Escapes by code point, so that the text can end neither the string nor the style element. */
function escapeCssString(text: string): string {
  return text.replace(
    /[^\w ]/gu,
    (character) => `\\${(character.codePointAt(0) ?? 0).toString(16)} `,
  );
}

/** Sets the paper size, the margins and a running footer. */
export function createPageRule(
  pageSize: PageSize,
  footerText: string,
  colors: ReportColors,
): string {
  const footerStyle = `font: 10px ${FONT_FAMILY}; color: ${colors.textMuted};`;
  return `@page {
    size: ${pageSize.widthPt}pt ${pageSize.heightPt}pt;
    margin: ${PAGE_MARGIN_PT}pt;
    @bottom-left { content: "${escapeCssString(footerText)}"; ${footerStyle} }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
  }`;
}
