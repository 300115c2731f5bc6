import type { Range } from '../records/index.ts';
import { createDateFormatter } from './date-formatter.ts';
import { parseNumber, parseUngroupedNumber, type DecimalSeparator } from './parse-number.ts';
import {
  convertFromStorage,
  convertToStorage,
  getUnits,
  removeFloatError,
  type Quantity,
  type UnitPreferences,
} from './units.ts';

export type FormatLocale = { regionCode: string | null; decimalSeparator: DecimalSeparator };

export type Formatter = ReturnType<typeof createFormatter>;

/** Converts between values in storage units and text in the user's units. */
export function createFormatter(preferences: UnitPreferences, locale: FormatLocale) {
  const units = getUnits(preferences);

  /** Omits digit groups, so that the text is never ambiguous. */
  function formatDecimal(value: number, fractionDigits: number): string {
    // The round trip through Number turns "-0.00" into "0.00".
    const roundedValue = Number(value.toFixed(fractionDigits));
    return roundedValue.toFixed(fractionDigits).replace('.', locale.decimalSeparator);
  }

  function getSymbol(quantity: Quantity): string {
    return units[quantity].symbol;
  }

  /** Returns "20.00". */
  function formatValue(
    value: number,
    quantity: Quantity,
    fractionDigits = units[quantity].fractionDigits,
  ): string {
    return formatDecimal(convertFromStorage(value, units[quantity]), fractionDigits);
  }

  /** Returns "20": formatValue without trailing zeros. */
  function formatShortValue(value: number, quantity: Quantity, fractionDigits?: number): string {
    return formatValue(value, quantity, fractionDigits).replace(/[.,]0+$|([.,]\d*?)0+$/, '$1');
  }

  /** Returns "20.00 m", with a no-break space. */
  function formatQuantity(value: number, quantity: Quantity, fractionDigits?: number): string {
    return `${formatValue(value, quantity, fractionDigits)}\u00A0${getSymbol(quantity)}`;
  }

  /** Returns "20 m", with a no-break space. */
  function formatShortQuantity(value: number, quantity: Quantity, fractionDigits?: number): string {
    return `${formatShortValue(value, quantity, fractionDigits)}\u00A0${getSymbol(quantity)}`;
  }

  /** Returns "1 to 300 m". The limits are rounded inward, so that both are valid input. */
  function formatRange(range: Range, quantity: Quantity): string {
    const unit = units[quantity];
    const stepsPerUnit = 10 ** unit.fractionDigits;
    function roundLimit(limit: number, roundSteps: (stepCount: number) => number): number {
      const stepCount = removeFloatError(convertFromStorage(limit, unit) * stepsPerUnit);
      return convertToStorage(roundSteps(stepCount) / stepsPerUnit, unit);
    }
    const minText = formatShortValue(roundLimit(range.min, Math.ceil), quantity);
    return `${minText} to ${formatShortQuantity(roundLimit(range.max, Math.floor), quantity)}`;
  }

  /** Returns the value in storage units, null for blank text and NaN for any other text. */
  function parseValue(text: string, quantity: Quantity): number | null {
    const trimmedText = text.trim();
    if (trimmedText === '') return null;
    const unit = units[quantity];
    const hasSymbol = trimmedText.toLowerCase().endsWith(unit.symbol.toLowerCase());
    const numberText = hasSymbol ? trimmedText.slice(0, -unit.symbol.length) : trimmedText;
    // A coordinate never reaches 1000, so "52.520" has one meaning in every locale.
    const value =
      quantity === 'coordinate'
        ? parseUngroupedNumber(numberText)
        : parseNumber(numberText, locale.decimalSeparator);
    return convertToStorage(value, unit);
  }

  return {
    ...createDateFormatter(locale.regionCode),
    units,
    getSymbol,
    formatDecimal,
    formatValue,
    formatShortValue,
    formatQuantity,
    formatShortQuantity,
    formatRange,
    parseValue,
  };
}
