import Papa from 'papaparse';
import { getLocalDate } from '../records/index.ts';
import type { DecimalSeparator, Formatter, Quantity } from '../units/index.ts';

/** Matches text that a spreadsheet would evaluate, other than a plain negative number. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@]|[\t\r])/;
/** Keeps the precision that the screens round away, such as millimetres of a level. */
const EXTRA_FRACTION_DIGITS = 2;

export type CsvOptions = { formatter: Formatter; decimalSeparator: DecimalSeparator };

export type CsvColumn<Row> = { header: string; formatCell: (row: Row) => string | undefined };

export function createTextColumn<Row>(
  header: string,
  formatCell: CsvColumn<Row>['formatCell'],
): CsvColumn<Row> {
  return { header, formatCell };
}

export function createQuantityColumn<Field extends string>(
  formatter: Formatter,
  label: string,
  field: Field,
  quantity: Quantity,
): CsvColumn<Partial<Record<NoInfer<Field>, number>>> {
  const fractionDigits = formatter.units[quantity].fractionDigits + EXTRA_FRACTION_DIGITS;
  return createTextColumn(`${label} (${formatter.getSymbol(quantity)})`, (row) => {
    const value = row[field];
    return value === undefined
      ? undefined
      : formatter.formatShortValue(value, quantity, fractionDigits);
  });
}

/** The date and time are those of the site. Excel reads a timestamp with an offset as text. */
export function createTimestampColumns<Row>(getTimestamp: (row: Row) => string): CsvColumn<Row>[] {
  return [
    createTextColumn('Date', (row) => getLocalDate(getTimestamp(row))),
    createTextColumn('Time', (row) => getTimestamp(row).slice(11, 19)),
    createTextColumn('UTC offset', (row) => {
      const timestamp = getTimestamp(row);
      return `UTC${timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6)}`;
    }),
  ];
}

/** Excel needs the BOM to detect UTF-8, and splits at semicolons in a decimal comma locale. */
export function formatCsv<Row>(
  rows: Row[],
  columns: CsvColumn<Row>[],
  decimalSeparator: DecimalSeparator,
): string {
  const cells = [
    columns.map(({ header }) => header),
    ...rows.map((row) => columns.map(({ formatCell }) => formatCell(row))),
  ];
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return Papa.BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
