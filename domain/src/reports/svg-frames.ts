import type { ReportColors } from './types.ts';

/** The content width of an A4 page in CSS pixels. */
export const CHART_WIDTH = 680;

export function renderChartFrame(elements: string[], height: number, colors: ReportColors): string {
  return `<svg viewBox="0 0 ${CHART_WIDTH} ${height}" font-size="10.5" fill="${colors.textMuted}">${elements.join('')}</svg>`;
}

/** symbol is SVG markup that is centred on the origin. */
export function createLegendEntry(symbol: string, text: string) {
  return { svg: `<svg viewBox="-12 -6 24 12">${symbol}</svg>`, text };
}
