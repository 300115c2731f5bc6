import { greatest, max } from 'd3-array';
import { getCell, listFilledCells } from './cells.ts';
import {
  getUnitCells,
  isComment,
  isHeaderCandidate,
  isReading,
  isTitle,
  type Line,
} from './classify-line.ts';
import { findDateColumnIndex, isDateHeader } from './date-column.ts';
import { SAMPLE_ROW_COUNT } from './limits.ts';
import type { Sheet, Table } from './types.ts';

type Block = { preamble: Line[]; header: string[]; body: Line[] };

/** The width and type of a column in the RDB format, such as "10d". */
const COLUMN_DEFINITION = /^\d+[sdn]$/;

/** Prefers a line that names the date column, then the widest, then the nearest to the data. */
function findHeader(leadingLines: Line[], dateColumnIndex: number): Line | undefined {
  const candidates = leadingLines.filter(isHeaderCandidate).reverse();
  const uncommented = candidates.filter((line) => !isComment(line));
  return (
    (uncommented.length > 0 ? uncommented : candidates).find(({ cells }) =>
      isDateHeader(getCell(cells, dateColumnIndex)),
    ) ?? greatest(uncommented, ({ cells }) => listFilledCells(cells).length)
  );
}

/** Removes the titles at the end of lines, and returns them. */
function popTitles(lines: Line[]): Line[] {
  const titles: Line[] = [];
  for (let line = lines.at(-1); line && isTitle(line); line = lines.at(-1)) {
    titles.push(line);
    lines.pop();
  }
  return titles.reverse();
}

/**
 * Starts a block at each further header, because its unit or its well may differ. A header that
 * repeats without a title or other units is only a page break.
 */
function splitBlock({ preamble, header, body }: Block, dateColumnIndex: number): Block[] {
  let block: Block = { preamble, header, body: [] };
  const blocks = [block];
  for (const [index, line] of body.entries()) {
    const dateCell = getCell(line.cells, dateColumnIndex);
    const isHeader =
      /^\D/.test(dateCell) &&
      (dateCell === header[dateColumnIndex] || line.cells.some(isDateHeader)) &&
      isHeaderCandidate(line);
    if (!isHeader) {
      block.body.push(line);
      continue;
    }
    const titles = popTitles(block.body);
    const units = getUnitCells(body[index + 1]);
    const hasOtherUnits =
      units !== undefined && units.join() !== getUnitCells(block.body[0])?.join();
    if (titles.length > 0 || hasOtherUnits || line.cells.join() !== block.header.join()) {
      block = { preamble: titles, header: line.cells, body: [] };
      blocks.push(block);
    }
  }
  popTitles(block.body);
  return blocks;
}

function createTable({ preamble, header, body }: Block, sheetName: string | undefined): Table {
  const [firstLine] = body;
  const firstCells = listFilledCells(firstLine?.cells ?? []);
  const hasDefinitionRow = firstCells.every((cell) => COLUMN_DEFINITION.test(cell));
  const units = getUnitCells(firstLine);
  const dataLines = units || hasDefinitionRow ? body.slice(1) : body;
  const columnCount = Math.max(header.length, max(dataLines, ({ cells }) => cells.length) ?? 0);
  return {
    sheetName,
    preamble: preamble.map(({ cells }) => listFilledCells(cells).join(' ')),
    headers: Array.from({ length: columnCount }, (_, index) =>
      `${getCell(header, index)} ${getCell(units ?? [], index)}`.trim(),
    ),
    expectedCellCount: header.at(-1) ? header.length : undefined,
    rows: dataLines.map(({ cells }) => cells),
    rowNumbers: dataLines.map(({ rowNumber }) => rowNumber),
  };
}

/** Returns each table of dated readings in the sheet, without titles, comments and empty rows. */
export function findTables({ name, rows }: Sheet): Table[] {
  const lines = rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  const sampleLines = lines.slice(0, SAMPLE_ROW_COUNT).filter((line) => !isComment(line));
  const dateColumnIndex = findDateColumnIndex(sampleLines.map(({ cells }) => cells));
  if (dateColumnIndex === undefined) return [];
  const firstReadingIndex = lines.findIndex((line) => isReading(line, dateColumnIndex));
  if (firstReadingIndex < 0) return [];

  const header = findHeader(lines.slice(0, firstReadingIndex), dateColumnIndex);
  const bodyIndex = header ? lines.indexOf(header) + 1 : lines.findIndex((line) => !isTitle(line));
  const block = {
    preamble: lines.slice(0, bodyIndex).filter((line) => line !== header),
    header: header?.cells ?? [],
    body: lines.slice(bodyIndex).filter((line) => !isComment(line)),
  };
  return splitBlock(block, dateColumnIndex)
    .map((part) => createTable(part, name))
    .filter((table) => table.rows.length > 0);
}
