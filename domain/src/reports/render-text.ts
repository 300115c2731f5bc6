import { compact } from 'es-toolkit';
import { STATE_LABELS } from '../diagnostics/index.ts';
import type { Block, Fact, Report, Status, TableRow } from './types.ts';

/** Cells are separated and not aligned, because mail and chat apps use proportional fonts. */
const CELL_SEPARATOR = ' | ';

function renderFact({ label, value, detail }: Fact): string {
  return detail ? `${label}: ${value} (${detail})` : `${label}: ${value}`;
}

function renderCheck({ title, state, text }: Status): string {
  return renderFact({ label: title, value: STATE_LABELS[state], detail: text });
}

function indentLines(text: string): string {
  return text.replace(/^/gm, '  ');
}

function renderRow({ cells, note }: TableRow): string {
  const line = cells.join(CELL_SEPARATOR).replace(/\r?\n/g, '; ').replace(/ \| $/, '');
  return note === undefined ? line : `${line}\n${indentLines(note)}`;
}

function renderBlockLines(block: Block): string[] {
  switch (block.type) {
    case 'heading':
    case 'paragraph':
    case 'note':
      return [block.text];
    case 'status':
      return [`${block.title}.`, block.text];
    case 'overview':
      return [...block.facts.map(renderFact), '', ...block.checks.map(renderCheck)];
    case 'steps':
      return [
        block.title,
        ...block.steps.map(({ title, text }, index) => `${index + 1}. ${title}. ${text}`),
      ];
    case 'facts':
      return block.facts.map(renderFact);
    case 'finding': {
      const details = compact([
        block.text,
        ...block.facts.map(renderFact),
        block.action,
        ...block.notes,
      ]);
      return [`${block.title}: ${STATE_LABELS[block.state]}`, ...details.map(indentLines)];
    }
    case 'table':
      return [
        block.columns.map(({ label }) => label).join(CELL_SEPARATOR),
        ...block.rows.map(renderRow),
      ];
    case 'chart':
      return [block.description];
    case 'photos':
      return block.photos.map(
        ({ date, caption }) => `${date}: ${caption ?? 'Photo without a caption'}`,
      );
  }
}

export function renderReportText({ letterhead, title, wellName, facts, sections }: Report): string {
  const paragraphs = [
    compact([letterhead.firmName, letterhead.contactLine]),
    [`${title}: ${wellName}`, ...facts.map(renderFact)],
    ...sections.flatMap((section) => [
      [section.title.toUpperCase()],
      ...section.blocks.map(renderBlockLines),
    ]),
  ];
  const text = compact(paragraphs.map((lines) => lines.join('\n'))).join('\n\n');
  return `${text.replace(/\u00A0/g, ' ')}\n`;
}
