import type { Formatter } from '../units/index.ts';
import type { CleaningEffect } from '../yield/index.ts';

export function describeCleaningEffect(
  { before, after }: CleaningEffect,
  formatter: Formatter,
): string | undefined {
  if (before === undefined || after === undefined) return undefined;
  const beforeText = formatter.formatValue(before, 'specificYield');
  const afterText = formatter.formatQuantity(after, 'specificYield');
  const percent = Math.round((100 * (after - before)) / before);
  const percentText =
    before === 0 ? '' : ` (${percent < 0 ? '−' : '+'}${Math.abs(percent)}\u00A0%)`;
  return `Specific yield went from ${beforeText} to ${afterText}${percentText}`;
}
