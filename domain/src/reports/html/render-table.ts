import { chunk, escape } from 'es-toolkit';
import type { PrintEngine } from '../page.ts';
import type { BlockOfType, TableColumn, TableRow } from '../types.ts';

/** About a third of a page, which bounds the space that an unbreakable table leaves empty. */
const WEBKIT_ROWS_PER_TABLE = 12;

function getClassAttribute(column: TableColumn | undefined): string {
  return column?.isNumeric ? ' class="numeric"' : '';
}

/** Each row has its own tbody, which keeps it on one page with its note. */
function renderRow({ cells, note }: TableRow, columns: TableColumn[]): string {
  const cellsHtml = cells.map(
    (text, index) => `<td${getClassAttribute(columns[index])}>${escape(text)}</td>`,
  );
  const noteHtml = note
    ? `<tr><td></td><td class="note" colspan="${columns.length - 1}">${escape(note)}</td></tr>`
    : '';
  return `<tbody><tr>${cellsHtml.join('')}</tr>${noteHtml}</tbody>`;
}

function renderSingleTable(columns: TableColumn[], rows: TableRow[]): string {
  const headers = columns.map(
    (column) =>
      `<th${getClassAttribute(column)} style="width:${column.widthPercent}%">${escape(column.label)}</th>`,
  );
  const body = rows.map((row) => renderRow(row, columns));
  return `<table><thead><tr>${headers.join('')}</tr></thead>${body.join('')}</table>`;
}

/**
 * WebKit does not repeat a thead after a page break. It gets short, unbreakable tables, so that
 * each page still starts with a header.
 */
export function renderTable({ columns, rows }: BlockOfType<'table'>, engine: PrintEngine): string {
  if (engine === 'chromium') return renderSingleTable(columns, rows);
  return chunk(rows, WEBKIT_ROWS_PER_TABLE)
    .map((tableRows) => `<div class="unbreakable">${renderSingleTable(columns, tableRows)}</div>`)
    .join('');
}
