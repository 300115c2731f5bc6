import { formatLocalTimestamp, type Photo } from '@well/domain/records';
import {
  createReport,
  getPageSize,
  renderReportHtml,
  renderReportText,
  renderTextPreviewHtml,
  REPORT_PHOTO_SIDE_PX,
  selectReportPhotos,
} from '@well/domain/reports';
import type { Formatter } from '@well/domain/units';
import { firstValueFrom } from 'rxjs';
import type { Database } from '../../database/types.ts';
import type { SharedFile } from '../../platform/files/types.ts';
import type { Services } from '../../platform/services.ts';
import { LIGHT_COLORS } from '../../ui/theme/colors.ts';
import type { WellLog } from '../wells/well-loader.tsx';
import type { ReportOptions } from './report-options.ts';

const PHOTO_ENCODING = { mimeType: 'image/jpeg', maxSidePx: REPORT_PHOTO_SIDE_PX } as const;

export type ReportRequest = {
  log: WellLog;
  options: ReportOptions;
  formatter: Formatter;
  database: Database;
  services: Services;
};

/** Encodes one photo at a time to bound memory. The report marks each photo that is missing. */
async function loadPhotoDataUris(photos: Photo[], { options, database, services }: ReportRequest) {
  const dataUris = new Map<string, string>();
  if (options.format === 'text' || !options.sectionIds.includes('photos')) return dataUris;
  for (const { id } of selectReportPhotos(photos, options.period)) {
    try {
      const uri = await database.photoFiles.findUri(id);
      if (uri !== undefined)
        dataUris.set(id, await services.createImageDataUri(uri, PHOTO_ENCODING));
    } catch (error) {
      services.logError(error);
    }
  }
  return dataUris;
}

async function loadReport(request: ReportRequest) {
  const { log, options, formatter, database, services } = request;
  const photos = await firstValueFrom(database.photos.observeByWell(log.well.id));
  const settings = await firstValueFrom(database.settings.observe());
  const deviceSettings = await firstValueFrom(database.deviceSettings.observe());
  const input = {
    ...log,
    photos,
    photoDataUris: await loadPhotoDataUris(photos, request),
    period: options.period,
    createdAt: formatLocalTimestamp(services.getCurrentTime()),
    letterhead: {
      firmName: settings.reportFirmName,
      contactLine: settings.reportContactLine,
      logoDataUri: deviceSettings.reportLogoDataUri,
    },
    formatter,
    colors: LIGHT_COLORS,
  };
  return createReport(input, options.sectionIds);
}

function getHtmlOptions({ locale, pdfPrinter }: Services) {
  return {
    pageSize: getPageSize(locale.regionCode),
    engine: pdfPrinter.engine,
    colors: LIGHT_COLORS,
  };
}

export async function createPreviewHtml(request: ReportRequest): Promise<string> {
  const report = await loadReport(request);
  return request.options.format === 'text'
    ? renderTextPreviewHtml(renderReportText(report), LIGHT_COLORS)
    : renderReportHtml(report, getHtmlOptions(request.services));
}

export async function createReportFile(request: ReportRequest): Promise<SharedFile> {
  const { options, services } = request;
  const report = await loadReport(request);
  if (options.format === 'text') {
    return {
      name: `${report.fileName}.txt`,
      mimeType: 'text/plain',
      content: renderReportText(report),
    };
  }
  const htmlOptions = getHtmlOptions(services);
  const html = renderReportHtml(report, htmlOptions);
  const content = await services.pdfPrinter.printHtml(html, htmlOptions.pageSize);
  return { name: `${report.fileName}.pdf`, mimeType: 'application/pdf', content };
}
