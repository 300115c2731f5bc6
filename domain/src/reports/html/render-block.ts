import { chunk, escape } from 'es-toolkit';
import type { PrintEngine } from '../page.ts';
import type { Block, BlockOfType } from '../types.ts';
import { renderBadge, renderFacts, renderImage, renderStateIcon, renderText } from './elements.ts';
import { renderTable } from './render-table.ts';

const PHOTOS_PER_ROW = 2;

function renderStatus({ state, title, text }: BlockOfType<'status'>): string {
  return `<div class="status ${state}">
    ${renderStateIcon(state)}<div>${renderText('h3', title)}${renderText('p', text)}</div>
  </div>`;
}

function renderOverview({ svg, facts, checks }: BlockOfType<'overview'>): string {
  const items = checks.map(
    ({ state, title, text }) =>
      `<li>${renderText('b', title)}${renderText('span', text, 'note')}${renderBadge(state)}</li>`,
  );
  return `<div class="overview">
    <figure>${svg}</figure><div>${renderFacts(facts)}<ul>${items.join('')}</ul></div>
  </div>`;
}

function renderSteps({ title, steps }: BlockOfType<'steps'>): string {
  const items = steps.map((step) => `<li><b>${escape(step.title)}.</b> ${escape(step.text)}</li>`);
  return `${renderText('h2', title)}<ol>${items.join('')}</ol>`;
}

function renderFinding({
  state,
  title,
  text,
  facts,
  action,
  notes,
}: BlockOfType<'finding'>): string {
  return `<div class="finding">
    <div>${renderText('h3', title)}${renderBadge(state)}</div>
    <div>
      ${renderText('p', text)}${renderFacts(facts)}${renderText('p', action)}
      ${renderText('p', notes.join(' · '), 'note')}
    </div>
  </div>`;
}

function renderChart({ title, svg, description, legend, notes }: BlockOfType<'chart'>): string {
  const entries = legend.map((entry) => `<span>${entry.svg}${escape(entry.text)}</span>`);
  return `<figure class="chart">
    ${renderText('h3', title)}<div role="img" aria-label="${escape(description)}">${svg}</div>
    <div class="legend">${entries.join('')}</div>${renderText('p', notes.join(' '), 'note')}
  </figure>`;
}

function renderPhotos({ photos }: BlockOfType<'photos'>): string {
  const figures = photos.map(
    ({ dataUri, date, caption }) => `<figure>
      <div>${renderImage(dataUri) ?? renderText('p', 'This photo was not available on the phone.', 'note')}</div>
      <figcaption>${renderText('b', date)} ${renderText('span', caption)}</figcaption>
    </figure>`,
  );
  return chunk(figures, PHOTOS_PER_ROW)
    .map((row) => `<div class="photo-row">${row.join('')}</div>`)
    .join('');
}

export function renderBlock(block: Block, engine: PrintEngine): string {
  switch (block.type) {
    case 'heading':
      return renderText('h3', block.text);
    case 'paragraph':
      return renderText('p', block.text);
    case 'note':
      return renderText('p', block.text, 'note');
    case 'status':
      return renderStatus(block);
    case 'overview':
      return renderOverview(block);
    case 'steps':
      return renderSteps(block);
    case 'facts':
      return renderFacts(block.facts);
    case 'finding':
      return renderFinding(block);
    case 'table':
      return renderTable(block, engine);
    case 'chart':
      return renderChart(block);
    case 'photos':
      return renderPhotos(block);
  }
}
