import { roundForComparison, type Quantity } from '../../units/index.ts';
import type { Severity } from '../types.ts';

/** A value on a scale from 0 to max. Each zone extends from its start to the next zone's. */
export type Gauge = {
  value: number;
  valueText: string;
  max: number;
  zones: { state: Severity; start: number }[];
};

/** A rule's result in the user's words, for the cards and the report. */
export type RuleDescription = {
  explanation: string;
  action?: string;
  /** In storage units. */
  values?: { label: string; value: number; quantity: Quantity }[];
  thresholdText?: string;
  gauge?: Gauge;
};

/** Rounds down, so that a ratio below a threshold never reads as the threshold itself. */
export function formatPercent(ratio: number): string {
  return `${Math.floor(roundForComparison(ratio * 100))}\u00A0%`;
}

/** For a value that is worse the greater it is. */
export function createExcessGauge(
  value: number,
  valueText: string,
  watch: number | undefined,
  warning: number,
): Gauge {
  const zones: Gauge['zones'] = [{ state: 'ok', start: 0 }];
  if (watch !== undefined) zones.push({ state: 'watch', start: watch });
  zones.push({ state: 'warning', start: warning });
  return { value, valueText, zones, max: Math.max(1.5 * warning, 1.2 * value) };
}

/** For a ratio that should be near 1 and has lowState below minRatio. */
export function createRatioGauge(ratio: number, minRatio: number, lowState: Severity): Gauge {
  return {
    value: ratio,
    valueText: formatPercent(ratio),
    max: Math.max(1.2, 1.1 * ratio),
    zones: [
      { state: lowState, start: 0 },
      { state: 'ok', start: minRatio },
    ],
  };
}
