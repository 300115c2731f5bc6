import { pairs } from 'd3-array';
import { roundForComparison } from '../units/index.ts';
import type { DrawdownReading } from './types.ts';

export const COMPLETE_RECOVERY_RATIO = 0.9;

/** Returns the interpolated time from stop until the given share of its drawdown has returned. */
export function findRecoveryTimeS(
  stop: DrawdownReading,
  recoveryReadings: readonly DrawdownReading[],
  ratio: number,
): number | null {
  const targetM = (1 - ratio) * stop.drawdownM;
  const crossing = pairs([stop, ...recoveryReadings]).find(
    ([, after]) => roundForComparison(after.drawdownM - targetM) <= 0,
  );
  if (!crossing) return null;
  const [before, after] = crossing;
  const fraction = (before.drawdownM - targetM) / (before.drawdownM - after.drawdownM);
  return before.elapsedS + fraction * (after.elapsedS - before.elapsedS) - stop.elapsedS;
}
