import { computeCasingVolumeL } from '../geometry/index.ts';

export function computeCasingAreaM2(casingDiameterMm: number): number {
  const volumeLPerM = computeCasingVolumeL(casingDiameterMm, 1);
  return volumeLPerM / 1000;
}
