export { createReport } from './create-report.ts';
export { renderReportHtml, renderTextPreviewHtml } from './html/render-html.ts';
export { getPageSize, PAGE_MARGIN_PT, type PageSize, type PrintEngine } from './page.ts';
export { filterByPeriod, type ReportPeriod } from './period.ts';
export { renderReportText } from './render-text.ts';
export { DEFAULT_SECTION_IDS, REPORT_SECTIONS, type SectionId } from './sections/index.ts';
export { REPORT_PHOTO_SIDE_PX, selectReportPhotos } from './sections/photos.ts';
export type { ReportInput } from './context.ts';
