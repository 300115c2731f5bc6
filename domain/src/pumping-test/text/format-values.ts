import { formatCount } from '../../text/index.ts';
import type { Formatter } from '../../units/index.ts';

const MAX_DURATION_IN_MINUTES_S = 4 * 3600;

/** Returns two significant digits, which is all that an estimate supports. */
export function formatEstimate(displayValue: number, formatter: Formatter): string {
  const roundedValue = Number(displayValue.toPrecision(2));
  const fractionDigits = Math.max(0, 1 - Math.floor(Math.log10(roundedValue)));
  return formatter.formatDecimal(roundedValue, fractionDigits);
}

/** Returns "1300 m²/day" or "14000 ft²/day". */
export function formatTransmissivity(valueM2PerDay: number, formatter: Formatter): string {
  const { scale, symbol } = formatter.units.length;
  return `${formatEstimate(valueM2PerDay * scale ** 2, formatter)}\u00A0${symbol}²/day`;
}

/** Returns "1.5 min". */
export function formatMinutes(durationS: number, formatter: Formatter): string {
  return formatter.formatShortQuantity(durationS / 60, 'minutes');
}

/** Returns "35 minutes" or "5 hours". */
export function describeDuration(durationS: number, roundCount = Math.round): string {
  return durationS <= MAX_DURATION_IN_MINUTES_S
    ? formatCount(Math.max(1, roundCount(durationS / 60)), 'minute')
    : formatCount(roundCount(durationS / 3600), 'hour');
}
