import type { SharedFile } from '../../mobile/src/platform/files/types.ts';
import type { PdfPrinter } from '../../mobile/src/platform/services.ts';
import type { DevControls } from '../fakes/dev-controls.ts';
import { downloadFile } from './download-file.ts';

/** A web page cannot print to bytes. This returns the HTML, which printOrDownloadFile prints. */
export function createBrowserPdfPrinter(controls: DevControls): PdfPrinter {
  return {
    engine: 'chromium',
    printHtml: (html) =>
      controls.getState().isWriteFailing
        ? Promise.reject(new Error('printHtml failed because isWriteFailing is true'))
        : Promise.resolve(new TextEncoder().encode(html)),
  };
}

async function openPrintDialog(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

export function printOrDownloadFile(file: SharedFile): Promise<void> {
  return file.mimeType === 'application/pdf' && file.content instanceof Uint8Array
    ? openPrintDialog(new TextDecoder().decode(file.content))
    : downloadFile(file);
}
