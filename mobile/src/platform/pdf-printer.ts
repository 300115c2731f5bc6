import { PAGE_MARGIN_PT } from '@well/domain/reports';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { PdfPrinter } from './services.ts';

export const pdfPrinter: PdfPrinter = {
  engine: Platform.OS === 'ios' ? 'webkit' : 'chromium',

  async printHtml(html, { widthPt, heightPt }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      // Only iOS reads margins. Android takes them from the @page rule.
      margins: {
        top: PAGE_MARGIN_PT,
        right: PAGE_MARGIN_PT,
        bottom: PAGE_MARGIN_PT,
        left: PAGE_MARGIN_PT,
      },
      // Android's web view otherwise applies the system font scale to the document.
      textZoom: 100,
    });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
