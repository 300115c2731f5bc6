import type { PageSize, PrintEngine } from '../page.ts';
import type { Letterhead, Report, ReportColors, ReportSection } from '../types.ts';
import { renderFacts, renderImage, renderText } from './elements.ts';
import { createPageRule } from './page-rule.ts';
import { renderBlock } from './render-block.ts';
import { createStylesheet, FONT_FAMILY } from './stylesheet.ts';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const PIXELS_PER_POINT = 96 / 72;

type HtmlOptions = { pageSize: PageSize; engine: PrintEngine; colors: ReportColors };
type HtmlDocument = { title?: string; viewportWidth: number | string; css: string; body: string };

function renderDocument({ title, viewportWidth, css, body }: HtmlDocument): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${viewportWidth}">
${renderText('title', title)}
<style>${css}</style>
</head>
<body>${body}</body>
</html>`;
}

function renderLetterhead({ firmName, contactLine, logoDataUri }: Letterhead): string {
  const logo = renderImage(logoDataUri) ?? '';
  const text = renderText('b', firmName) + renderText('p', contactLine, 'note');
  return logo || text ? `<div class="letterhead">${logo}<div>${text}</div></div>` : '';
}

function renderHeader({ letterhead, title, wellName, facts }: Report): string {
  return `<header>
    ${renderLetterhead(letterhead)}${renderText('p', title, 'document-type')}
    ${renderText('h1', wellName)}${renderFacts(facts)}
  </header>`;
}

function renderSection({ id, title, blocks }: ReportSection, engine: PrintEngine): string {
  const content = blocks.map((block) => renderBlock(block, engine)).join('');
  return `<section id="${id}">${renderText('h2', title)}${content}</section>`;
}

export function renderReportHtml(
  report: Report,
  { pageSize, engine, colors }: HtmlOptions,
): string {
  // iOS takes the size and margins from the print call, so CSS margins could apply twice.
  const pageRule =
    engine === 'chromium'
      ? createPageRule(pageSize, `${report.title} · ${report.wellName}`, colors)
      : '';
  return renderDocument({
    title: report.fileName,
    viewportWidth: Math.round(pageSize.widthPt * PIXELS_PER_POINT),
    css: pageRule + createStylesheet(colors),
    body:
      renderHeader(report) +
      report.sections.map((section) => renderSection(section, engine)).join(''),
  });
}

export function renderTextPreviewHtml(text: string, colors: ReportColors): string {
  return renderDocument({
    viewportWidth: 'device-width',
    css: `body { margin: 16px; color: ${colors.text}; background: ${colors.surface}; }
      pre { font: 14px/1.45 ${FONT_FAMILY}; white-space: pre-wrap; overflow-wrap: anywhere; }`,
    body: renderText('pre', text),
  });
}
