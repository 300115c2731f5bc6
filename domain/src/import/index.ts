export { getCell, listFilledCells } from './cells.ts';
export { yieldToEventLoop } from './chunks.ts';
export { assertFileSize, ImportError, type ImportErrorReason } from './import-error.ts';
export { inspectTable, type TableInspection } from './inspect-table.ts';
export {
  BYTES_PER_MEGABYTE,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from './limits.ts';
export { planImport, type AcceptedRow, type ImportPlan, type RejectedRow } from './plan-import.ts';
export { previewImport, type ImportPreview } from './preview-import.ts';
export type { RowErrorReason } from './row-error.ts';
export type {
  ColumnMapping,
  DateOrder,
  ImportOptions,
  LengthUnit,
  Table,
  TablePreview,
  ValueReference,
} from './types.ts';
