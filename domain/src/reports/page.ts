export type PageSize = { widthPt: number; heightPt: number };

/** The browser engine that prints the HTML: Chromium on Android and WebKit on iOS. */
export type PrintEngine = 'chromium' | 'webkit';

export const PAGE_MARGIN_PT = 42;

const A4: PageSize = { widthPt: 595, heightPt: 842 };
const LETTER: PageSize = { widthPt: 612, heightPt: 792 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
