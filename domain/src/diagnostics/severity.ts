import { roundForComparison } from '../units/index.ts';
import type { DiagnosisState, Severity } from './types.ts';

const STATE_RANKS: Record<DiagnosisState, number> = {
  insufficient_data: 0,
  ok: 1,
  watch: 2,
  warning: 3,
};

/** Both thresholds are exclusive. */
export function classifyExcess(
  value: number,
  watchThreshold: number,
  warningThreshold: number,
): Severity {
  if (roundForComparison(value - warningThreshold) > 0) return 'warning';
  return roundForComparison(value - watchThreshold) > 0 ? 'watch' : 'ok';
}

/** Orders the most severe state first. */
export function compareBySeverity(
  first: { state: DiagnosisState },
  second: { state: DiagnosisState },
): number {
  return STATE_RANKS[second.state] - STATE_RANKS[first.state];
}
