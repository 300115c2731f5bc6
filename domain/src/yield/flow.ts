import { removeFloatError } from '../units/index.ts';

export function computeFlowM3h(containerL: number, fillTimeS: number): number {
  return removeFloatError((containerL / fillTimeS) * 3.6);
}
