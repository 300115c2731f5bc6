import { maxIndex, sum } from 'd3-array';
import { normalizeWords } from './cells.ts';
import { isDateCell } from './date-cell.ts';
import { isNumberCell } from './number-cell.ts';

const DATE_HEADER = /\b(date|time|datetime|timestamp|day|dt|data|fecha|\w*datum)\b/;

export function isDateHeader(cell: string): boolean {
  return DATE_HEADER.test(normalizeWords(cell));
}

/**
 * Returns the column with the most distinct dates. A plain number counts far less than a written
 * date, since an id or a depth in millimetres can look like a serial date.
 */
export function findDateColumnIndex(rows: readonly string[][]): number | undefined {
  const datesByColumn: (Set<string> | undefined)[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      if (isDateCell(cell)) (datesByColumn[index] ??= new Set()).add(cell);
    });
  }
  const columnIndex = maxIndex(datesByColumn, (dates) =>
    sum(dates ?? [], (date) => (isNumberCell(date) ? 0.25 : 1)),
  );
  return columnIndex < 0 ? undefined : columnIndex;
}
