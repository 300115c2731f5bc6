import { parseNumber, type DecimalSeparator } from '../units/index.ts';

const UNIT_SUFFIX = /(m[3³]\/?h|[a-z][a-z/]{0,11}|['"])$/i;

/** Splits "12.5 ft" into "12.5 " and "ft". */
export function splitUnitSuffix(cell: string): { numberText: string; unitText: string } {
  const unitText = UNIT_SUFFIX.exec(cell)?.[0] ?? '';
  return { numberText: cell.slice(0, cell.length - unitText.length), unitText };
}

export function isNumberCell(cell: string): boolean {
  return !Number.isNaN(parseNumber(splitUnitSuffix(cell).numberText, '.'));
}

/** Returns NaN for an ambiguous form, such as "1,234", while decimalSeparator is undefined. */
export function parseCellNumber(text: string, decimalSeparator?: DecimalSeparator): number {
  if (decimalSeparator) return parseNumber(text, decimalSeparator);
  const value = parseNumber(text, '.');
  return value === parseNumber(text, ',') ? value : NaN;
}
