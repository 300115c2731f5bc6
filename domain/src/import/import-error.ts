import { MAX_FILE_BYTE_COUNT } from './limits.ts';

export type ImportErrorReason =
  | 'file_too_large'
  | 'unpacked_too_large'
  | 'too_many_rows'
  | 'unsupported_format'
  | 'invalid_quotes'
  | 'no_table';

/** Rejects a whole file. A fault in a single row is a RowError. */
export class ImportError extends Error {
  readonly reason: ImportErrorReason;
  readonly rowNumber: number | undefined;

  constructor(reason: ImportErrorReason, details: { rowNumber?: number; cause?: unknown } = {}) {
    const location = details.rowNumber === undefined ? '' : ` in row ${details.rowNumber}`;
    super(`bytes cannot be imported: ${reason}${location}`, details);
    this.name = 'ImportError';
    this.reason = reason;
    this.rowNumber = details.rowNumber;
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new ImportError('file_too_large');
}
