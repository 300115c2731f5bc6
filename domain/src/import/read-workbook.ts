import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { forEachInChunks, yieldToEventLoop } from './chunks.ts';
import { formatUtcFields } from './date-cell.ts';
import { ImportError } from './import-error.ts';
import { MAX_UNPACKED_BYTE_COUNT } from './limits.ts';
import type { Sheet } from './types.ts';

/** A time-only cell is a date on day zero of the 1900 or the 1904 date system. */
const DAY_ZERO_PREFIX = /^(1899-12-30|1904-01-01) /;

/**
 * Returns the XML entries in an uncompressed ZIP file. read-excel-file has no size limit, and
 * inflates an entry of 512 KB or more in a Worker, which Hermes lacks.
 */
function decompressWorkbook(bytes: Uint8Array): Uint8Array {
  let unpackedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedByteCount += Math.max(size, originalSize);
      if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) throw new ImportError('unpacked_too_large');
      return true;
    },
  });
  return zipSync(entries, { level: 0 });
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    return formatUtcFields(value.getTime()).replace(DAY_ZERO_PREFIX, '').replace(' 00:00:00', '');
  }
  // Spreadsheets show 15 significant digits; the rest is float error.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const uncompressedBytes = decompressWorkbook(bytes);
    await yieldToEventLoop();
    const sheets: Sheet[] = [];
    for (const { sheet, data } of await readXlsxFile(uncompressedBytes)) {
      const rows: string[][] = [];
      await forEachInChunks(data, (row) => rows.push(row.map(formatCell)));
      sheets.push({ name: sheet, rows });
    }
    return sheets;
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('unsupported_format', { cause: error });
  }
}
