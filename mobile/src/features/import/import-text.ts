import {
  BYTES_PER_MEGABYTE,
  type ImportError,
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
  type ImportErrorReason,
  type RejectedRow,
  type RowErrorReason,
  type Table,
} from '@well/domain/import';

const MAX_QUOTE_LENGTH = 40;
const FILE_LIMIT_TEXT = `${MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE}\u00A0MB`;
const ROW_LIMIT_TEXT = `${MAX_ROW_COUNT.toLocaleString('en-US')} rows`;

export const LIMITS_TEXT = `Up to ${FILE_LIMIT_TEXT} and ${ROW_LIMIT_TEXT}`;

const FILE_ERROR_TEXTS: Record<ImportErrorReason, string> = {
  file_too_large: `It is larger than ${FILE_LIMIT_TEXT}. Split it into smaller files.`,
  unpacked_too_large: `Its sheets unpack to more than ${MAX_UNPACKED_BYTE_COUNT / BYTES_PER_MEGABYTE}\u00A0MB. Save the sheet with the readings as CSV.`,
  too_many_rows: `It has more than ${ROW_LIMIT_TEXT}. Split it into smaller files.`,
  unsupported_format:
    'It is damaged, has a password or is in another format. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
  invalid_quotes: 'A quotation mark has no partner. Correct it, then choose the file again.',
  no_table:
    'No readings were found. Each row needs a whole date in one column and a number in another.',
};

const ROW_ERROR_TEXTS: Record<RowErrorReason, (quotedCell: string) => string> = {
  misaligned_cells: () =>
    'It has more cells than the heading. A decimal comma may have split a number.',
  missing_well: () => 'The name of the well is missing.',
  missing_date: () => 'The date is missing.',
  invalid_date: (cell) => `${cell} could not be read as a date.`,
  invalid_time: (cell) => `${cell} could not be read as a time of day.`,
  unknown_time_zone: (cell) => `${cell} is not a known time zone. Write it like +02:00.`,
  future_date: (cell) => `${cell} is in the future.`,
  missing_value: () => 'The reading is missing.',
  missing_flow: () => 'The flow is missing.',
  invalid_number: (cell) => `${cell} is not a number.`,
  unit_mismatch: (cell) => `${cell} is not the unit that you chose.`,
  above_casing_top: (cell) => `${cell} would be above the top of the casing.`,
  out_of_range: (cell) => `${cell} is out of range. Check the unit.`,
  unknown_kind: (cell) => `${cell} is not static level, dynamic level, depth or yield.`,
  unknown_status: (cell) => `The status ${cell} is not dry, flowing or recovering.`,
  unknown_confidence: (cell) => `The confidence ${cell} is not high, medium or low.`,
};

export function quoteText(text: string): string {
  return `“${text.slice(0, MAX_QUOTE_LENGTH)}${text.length > MAX_QUOTE_LENGTH ? '…' : ''}”`;
}

export function describeFileError({ reason, rowNumber }: ImportError): string {
  return `${rowNumber === undefined ? '' : `Row ${rowNumber}: `}${FILE_ERROR_TEXTS[reason]}`;
}

export function describeRejectedRow({ reason, cellText }: RejectedRow): string {
  return ROW_ERROR_TEXTS[reason](quoteText(cellText));
}

export function getColumnName({ headers }: Table, columnIndex: number): string {
  return headers[columnIndex] || `Column ${columnIndex + 1}`;
}
