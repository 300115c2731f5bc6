import { chromium } from '@playwright/test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { LAUNCH_OPTIONS } from '../browser/support/launch-options.ts';

export async function printPdf(html: string): Promise<Uint8Array> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

/** Returns each page's size and its text, with all whitespace collapsed to single spaces. */
export async function readPdfPages(bytes: Uint8Array) {
  const loadingTask = getDocument({ data: new Uint8Array(bytes) });
  const document = await loadingTask.promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const text = items
      .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
      .join('');
    const { width, height } = page.getViewport({ scale: 1 });
    pages.push({
      text: text.replace(/\s+/g, ' '),
      widthPt: Math.round(width),
      heightPt: Math.round(height),
    });
  }
  await loadingTask.destroy();
  return pages;
}
