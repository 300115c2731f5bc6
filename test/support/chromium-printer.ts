import path from 'node:path';
import { createSyncFn } from 'synckit';
import type { SharedFile } from '../../mobile/src/platform/files/types.ts';
import type { PdfPrinter } from '../../mobile/src/platform/services.ts';

// A call blocks until the worker answers, so a fake timer cannot expire while Chromium prints.
const callPdfWorker = createSyncFn(path.join(__dirname, 'pdf-worker.ts'), { tsRunner: 'node' });

export const chromiumPrinter: PdfPrinter = {
  engine: 'chromium',
  printHtml: async (html) => callPdfWorker('printPdf', html),
};

export function readPdfText({ content }: SharedFile): string {
  const pages: { text: string }[] = callPdfWorker('readPdfPages', content);
  return pages.map(({ text }) => text).join('\n');
}
