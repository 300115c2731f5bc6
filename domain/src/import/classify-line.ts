import { getCell, listFilledCells } from './cells.ts';
import { isDateCell } from './date-cell.ts';
import { matchKeyword, STATUS_KEYWORDS } from './keywords.ts';
import { isNumberCell } from './number-cell.ts';

export type Line = { cells: string[]; rowNumber: number };

/** Excludes a well number such as "#2", and a spreadsheet's error values. */
const COMMENT_START = /^(#(?!\d+( |$)|#+$|N\/A|[A-Z0/]+[!?]$)|\/\/)/;
const HASH_PREFIXED_NAME = /^#\w/;

export function isComment({ cells }: Line): boolean {
  const firstCell = getCell(cells, 0);
  // In a row with a date, "#1A" is the name of a well.
  if (HASH_PREFIXED_NAME.test(firstCell) && cells.some(isDateCell)) return false;
  return COMMENT_START.test(firstCell);
}

export function isTitle({ cells }: Line): boolean {
  const [text = '', ...otherCells] = listFilledCells(cells);
  return otherCells.length === 0 && !/^\d/.test(text);
}

export function isReading(line: Line, dateColumnIndex: number): boolean {
  if (isComment(line) || !isDateCell(getCell(line.cells, dateColumnIndex))) return false;
  const otherCells = listFilledCells(line.cells.filter((_, index) => index !== dateColumnIndex));
  return otherCells.some((cell) => isNumberCell(cell) || matchKeyword(cell, STATUS_KEYWORDS));
}

export function isHeaderCandidate({ cells }: Line): boolean {
  const filledCells = listFilledCells(cells);
  return (
    filledCells.length > 1 && !filledCells.some((cell) => isNumberCell(cell) || isDateCell(cell))
  );
}

function isDataCell(cell: string): boolean {
  const status = matchKeyword(cell, STATUS_KEYWORDS);
  return /^[+-]?\d/.test(cell) || isDateCell(cell) || status === 'dry' || status === 'flowing';
}

/** Returns the cells of the line below a header, unless it holds data. */
export function getUnitCells(line: Line | undefined): string[] | undefined {
  return line?.cells.some(isDataCell) ? undefined : line?.cells;
}
