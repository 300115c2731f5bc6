/** Rounds a difference or ratio to 6 decimals, so that float error cannot cross a threshold. */
export function roundForComparison(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}
