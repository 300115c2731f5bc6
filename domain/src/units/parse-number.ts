export type DecimalSeparator = '.' | ',';

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator, the decimal separator and the fraction. */
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/** Maps the minus sign, and the digits and separator of Arabic and Persian keypads, to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .trim()
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.')
    .replace(/^[−–]/, '-');
}

/** Parses a number without digit groups: a comma or a point is always the decimal separator. */
export function parseUngroupedNumber(text: string): number {
  const normalizedText = normalizeCharacters(text);
  return PLAIN_NUMBER.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : NaN;
}

/**
 * Parses a typed number with a decimal comma or point, and returns NaN unless the whole text is
 * one number. localeSeparator decides only the ambiguous forms, such as "1,000" and "1.000".
 */
export function parseNumber(text: string, localeSeparator: DecimalSeparator): number {
  const match = GROUPED_NUMBER.exec(normalizeCharacters(text));
  const ungroupedValue = parseUngroupedNumber(text);
  if (match === null) return ungroupedValue;

  const [, integerPart = '', groupSeparator = '', decimalSeparator, fraction = ''] = match;
  if (groupSeparator === decimalSeparator) return NaN;
  if (groupSeparator === localeSeparator && !Number.isNaN(ungroupedValue)) return ungroupedValue;
  return Number(`${integerPart.replaceAll(groupSeparator, '')}.${fraction}`);
}
