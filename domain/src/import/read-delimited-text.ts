import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { greatest } from 'd3-array';
import Papa from 'papaparse';
import { forEachInChunks } from './chunks.ts';
import { isDateCell } from './date-cell.ts';
import { ImportError } from './import-error.ts';
import { MAX_ROW_COUNT, SAMPLE_ROW_COUNT } from './limits.ts';
import type { Sheet } from './types.ts';

/** The comma is last, so that it loses a tie in a file with decimal commas. */
const DELIMITERS = ['\t', ';', '|', ','];
/** Allows a preamble, and an empty line after each data row. */
const MAX_LINE_COUNT = 2 * MAX_ROW_COUNT + SAMPLE_ROW_COUNT;

function countDatedRows(text: string, delimiter: string): number {
  // fastMode would split the whole text before it applies preview.
  const { data } = Papa.parse<string[]>(text, {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
    fastMode: false,
  });
  return data.filter((row) => row.length > 1 && row.some((cell) => isDateCell(cell.trim()))).length;
}

export async function readDelimitedText(bytes: Uint8Array): Promise<Sheet> {
  // Papa Parse expects one kind of line end per file, and would merge the other lines.
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new ImportError('unsupported_format');

  // Papa Parse infers a delimiter from the first ten lines, which may all be title rows.
  const delimiter = greatest(DELIMITERS, (candidate) => countDatedRows(text, candidate));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: MAX_LINE_COUNT + 1 });
  if (data.length > MAX_LINE_COUNT) throw new ImportError('too_many_rows');
  // An unclosed quote merges the following rows into one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw new ImportError('invalid_quotes', { rowNumber: (quoteError.row ?? 0) + 1 });

  const rows: string[][] = [];
  await forEachInChunks(data, (row) => rows.push(row.map((cell) => cell.trim())));
  return { rows };
}
