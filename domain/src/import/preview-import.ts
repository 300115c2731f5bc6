import { greatest } from 'd3-array';
import { isZipFile } from './file-signatures.ts';
import { findTables } from './find-tables.ts';
import { assertFileSize, ImportError } from './import-error.ts';
import { MAX_ROW_COUNT } from './limits.ts';
import { readDelimitedText } from './read-delimited-text.ts';
import { readWorkbook } from './read-workbook.ts';
import { suggestMapping } from './suggest-mapping.ts';
import type { TablePreview } from './types.ts';

/** The longest table of a file, and the list of all its tables. */
export type ImportPreview = TablePreview & { tables: TablePreview[] };

/** Reads a CSV, TSV or XLSX file. Rejects with an ImportError. */
export async function previewImport(bytes: Uint8Array): Promise<ImportPreview> {
  assertFileSize(bytes.length);
  const sheets = isZipFile(bytes) ? await readWorkbook(bytes) : [await readDelimitedText(bytes)];
  const tables = sheets.flatMap(findTables).map((table) => {
    if (table.rows.length > MAX_ROW_COUNT) throw new ImportError('too_many_rows');
    return { ...table, suggestedMapping: suggestMapping(table) };
  });
  const longestTable = greatest(tables, ({ rows }) => rows.length);
  if (longestTable === undefined) throw new ImportError('no_table');
  return { ...longestTable, tables };
}
