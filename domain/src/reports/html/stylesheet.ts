import { PAGE_MARGIN_PT } from '../page.ts';
import type { ReportColors } from '../types.ts';

/** A web view has no access to the fonts that the app loads at run time. */
export const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

export function createStylesheet(colors: ReportColors): string {
  return `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 12px/1.42 ${FONT_FAMILY}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
body { color: ${colors.text}; background: ${colors.surface}; }
@media screen { body { padding: ${PAGE_MARGIN_PT}pt; } }
/* The page box clips a border that lies exactly on its edge. */
@media print { body { padding: 0 1px; } }

h1 { font-size: 28px; line-height: 1.15; letter-spacing: -0.4px; }
h2 { margin: 22px 0 8px; padding-bottom: 4px; font-size: 16px; border-bottom: 1px solid; }
h3 { font-size: 13px; }
p, td { white-space: pre-line; }
svg { display: block; }
dl { display: flex; flex-wrap: wrap; }
dt, .note, .legend { font-size: 10.5px; color: ${colors.textMuted}; }
b, .value { font-weight: 600; }
section > h3 { margin-top: 14px; font-size: 14px; color: ${colors.primary}; }
section > p { margin: 6px 0; }
section > dl > div { width: 25%; padding: 4px 8px 4px 0; }

h2, h3, section > .note:not(:last-child) { break-after: avoid; }
dl, li, tbody, tr, figure, .status, .overview, .finding, .photo-row, .unbreakable { break-inside: avoid; }
#passport, #coordinates, #diagnoses, #disclaimer { break-inside: avoid; }
#summary > h2:first-child { display: none; }
#disclaimer h2 { margin-bottom: 0; padding: 0; border: 0; font-size: 12px; }
#disclaimer p { margin: 2px 0 0; }

.letterhead { display: flex; align-items: center; gap: 14px; margin-bottom: 18px; padding-bottom: 12px; }
.letterhead { border-bottom: 2px solid ${colors.primary}; }
.letterhead img { max-width: 160px; max-height: 46px; }
.letterhead b { font-size: 16px; }
.document-type { font-size: 13px; font-weight: 600; color: ${colors.primary}; }
header dl { gap: 4px 36px; margin: 10px 0 16px; }

.ok { color: ${colors.ok}; background: ${colors.okContainer}; }
.watch { color: ${colors.watch}; background: ${colors.watchContainer}; }
.warning { color: ${colors.warning}; background: ${colors.warningContainer}; }
.insufficient_data { color: ${colors.textMuted}; background: ${colors.background}; }
.icon { flex: none; width: 13px; height: 13px; fill: none; stroke: currentColor; }
.icon { stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }
.badge { display: flex; flex: none; align-items: center; gap: 5px; width: 98px; padding: 3px 9px; }
.badge { border-radius: 12px; font-size: 10.5px; font-weight: 600; white-space: nowrap; }
.badge.warning { color: ${colors.surface}; background: ${colors.warning}; }
.status { display: flex; align-items: center; gap: 14px; padding: 12px 16px; border: 1px solid; border-radius: 10px; }
.status .icon { width: 32px; height: 32px; stroke-width: 1.8; }
.status h3 { font-size: 19px; }
.status p { color: ${colors.text}; }

.overview { display: flex; align-items: center; gap: 18px; margin-top: 16px; }
.overview figure { flex: none; width: 192px; }
.overview > div, .overview dl > div, .overview li b { flex: 1; }
.overview dl { gap: 8px; margin-bottom: 16px; }
.overview .value { font-size: 22px; line-height: 1.25; }
.overview li { display: flex; align-items: center; gap: 14px; padding: 7px 0; border-top: 1px solid ${colors.border}; }
ol { padding-left: 20px; font-size: 13px; }
ol li { margin-top: 7px; padding-left: 4px; }
ol li::marker { font-weight: 600; color: ${colors.primary}; }

.chart, .chart + dl { margin-top: 14px; }
.legend { display: flex; flex-wrap: wrap; gap: 0 14px; }
.legend span { display: flex; align-items: center; gap: 5px; }
.legend svg { flex: none; width: 24px; height: 12px; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 11px; }
th, td { padding: 3px 6px; text-align: left; vertical-align: top; }
th { font-size: 10.5px; font-weight: 600; background: ${colors.background}; border-bottom: 1px solid ${colors.textMuted}; }
tbody { border-bottom: 1px solid ${colors.border}; }
td.note { padding-top: 0; font-style: italic; }
.numeric { padding-right: 16px; text-align: right; font-weight: 600; }

.finding { display: flex; padding: 9px 0; border-top: 1px solid ${colors.border}; }
.finding > :first-child { flex: none; width: 22%; }
.finding h3 { margin-bottom: 4px; }
.finding dl { gap: 4px 26px; margin: 5px 0; }

.photo-row { display: flex; justify-content: space-between; margin-top: 12px; }
.photo-row figure { width: 49%; }
.photo-row figure > div { display: flex; align-items: center; justify-content: center; height: 240px; }
.photo-row figure > div { margin-bottom: 4px; background: ${colors.background}; }
.photo-row img { width: 100%; height: 100%; object-fit: contain; }
`;
}
