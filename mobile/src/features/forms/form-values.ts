/** The value of a number field in storage units: null when blank, NaN when not a number. */
export type NumberValue = number | null;

export function toOptionalNumber(value: NumberValue): number | undefined {
  return value === null || Number.isNaN(value) ? undefined : value;
}

export function toOptionalText(text: string): string | undefined {
  const trimmedText = text.trim();
  return trimmedText === '' ? undefined : trimmedText;
}
