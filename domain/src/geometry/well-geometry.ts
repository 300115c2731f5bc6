import type { Well } from '../records/index.ts';

export const DEPTH_FIELDS = [
  'totalDepthM',
  'screenTopM',
  'screenBottomM',
  'pumpIntakeM',
  'passportStaticLevelM',
  'passportDynamicLevelM',
] as const;

export type DepthField = (typeof DEPTH_FIELDS)[number];
export type WellDepths = Partial<Record<DepthField, number>>;
export type GeometryError = 'below_bottom' | 'above_screen_top' | 'above_static_level';

/** Returns why the value of one field is impossible, given the others. */
export function findGeometryError(
  field: DepthField,
  depths: WellDepths,
): GeometryError | undefined {
  const depthM = depths[field];
  if (depthM === undefined) return undefined;
  if (depthM > (depths.totalDepthM ?? Infinity)) return 'below_bottom';
  if (field === 'screenBottomM' && depthM <= (depths.screenTopM ?? -Infinity)) {
    return 'above_screen_top';
  }
  if (field === 'passportDynamicLevelM' && depthM < (depths.passportStaticLevelM ?? -Infinity)) {
    return 'above_static_level';
  }
  return undefined;
}

export function computeCasingVolumeL(casingDiameterMm: number, heightM: number): number {
  const radiusM = casingDiameterMm / 2000;
  return Math.PI * radiusM ** 2 * heightM * 1000;
}

/** heightM is negative when the water is below the intake. */
export function computeWaterAbovePump(
  { pumpIntakeM, casingDiameterMm }: Pick<Well, 'pumpIntakeM' | 'casingDiameterMm'>,
  levelM: number,
): { heightM: number; volumeL?: number } | undefined {
  if (pumpIntakeM === undefined) return undefined;
  const heightM = pumpIntakeM - levelM;
  if (casingDiameterMm === undefined || heightM <= 0) return { heightM };
  return { heightM, volumeL: computeCasingVolumeL(casingDiameterMm, heightM) };
}
