import { parseNumber, type DecimalSeparator } from '../units/index.ts';
import { forEachInChunks } from './chunks.ts';
import { splitUnitSuffix } from './number-cell.ts';

export type NumberInspection = {
  /** A number such as "1,234", whose value depends on the decimal separator. */
  ambiguousText?: string;
  /** Set when all unambiguous fractions use one separator. */
  provenSeparator?: DecimalSeparator;
  negativeText?: string;
};

export async function inspectNumbers(cells: readonly string[]): Promise<NumberInspection> {
  const inspection: NumberInspection = {};
  const separators = new Set<DecimalSeparator>();
  await forEachInChunks(cells, (cell) => {
    const text = splitUnitSuffix(cell).numberText.trim();
    const value = parseNumber(text, '.');
    if (Number.isNaN(value)) return;
    if (value < 0) inspection.negativeText ??= text;
    if (value !== parseNumber(text, ',')) inspection.ambiguousText ??= text;
    else if (!Number.isInteger(value)) separators.add(/,\d+$/.test(text) ? ',' : '.');
  });
  return { ...inspection, provenSeparator: separators.size === 1 ? [...separators][0] : undefined };
}
