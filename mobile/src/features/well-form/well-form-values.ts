import { DEPTH_FIELDS, type DepthField, type WellDepths } from '@well/domain/geometry';
import type { RecordContent, Well } from '@well/domain/records';
import { removeFloatError } from '@well/domain/units';
import type { UseFormReturn } from 'react-hook-form';
import type { GpsFix } from '../../platform/services.ts';
import { toOptionalNumber, toOptionalText, type NumberValue } from '../forms/form-values.ts';

/** The depth fields are relative to depthReference. Records are relative to the casing top. */
export type WellFormValues = Record<DepthField, NumberValue> & {
  name: string;
  type: Well['type'];
  clientLabel: string;
  depthReference: 'casing_top' | 'ground';
  casingTopHeightM: NumberValue;
  casingDiameterMm: NumberValue;
  pumpRatedFlowM3h: NumberValue;
  passportFlowM3h: NumberValue;
  drilledOn: string | null;
  lat: NumberValue;
  lon: NumberValue;
  gpsFix: GpsFix | null;
  excludeFromMap: boolean;
  notes: string;
};

export type WellForm = UseFormReturn<WellFormValues>;

export function createWellFormValues(well: Partial<Well> = {}): WellFormValues {
  const { lat, lon } = well;
  const hasGpsFix = well.locationSource === 'gps' && lat !== undefined && lon !== undefined;
  return {
    name: well.name ?? '',
    type: well.type ?? 'private',
    clientLabel: well.clientLabel ?? '',
    depthReference: 'casing_top',
    casingTopHeightM: well.casingTopHeightM ?? null,
    casingDiameterMm: well.casingDiameterMm ?? null,
    totalDepthM: well.totalDepthM ?? null,
    screenTopM: well.screenTopM ?? null,
    screenBottomM: well.screenBottomM ?? null,
    pumpIntakeM: well.pumpIntakeM ?? null,
    pumpRatedFlowM3h: well.pumpRatedFlowM3h ?? null,
    passportStaticLevelM: well.passportStaticLevelM ?? null,
    passportDynamicLevelM: well.passportDynamicLevelM ?? null,
    passportFlowM3h: well.passportFlowM3h ?? null,
    drilledOn: well.drilledOn ?? null,
    lat: lat ?? null,
    lon: lon ?? null,
    gpsFix: hasGpsFix ? { lat, lon } : null,
    excludeFromMap: well.excludeFromMap ?? false,
    notes: well.notes ?? '',
  };
}

/** Returns what must be added to a depth field to measure it from the casing top. */
export function getDepthOffsetM(
  values: Pick<WellFormValues, 'depthReference' | 'casingTopHeightM'>,
): number {
  return values.depthReference === 'ground' ? (toOptionalNumber(values.casingTopHeightM) ?? 0) : 0;
}

export function getDepthsFromCasingTop(values: WellFormValues): WellDepths {
  const offsetM = getDepthOffsetM(values);
  const depths: WellDepths = {};
  for (const field of DEPTH_FIELDS) {
    const depthM = toOptionalNumber(values[field]);
    depths[field] =
      depthM === undefined || offsetM === 0 ? depthM : removeFloatError(depthM + offsetM);
  }
  return depths;
}

/** Returns the GPS fix, unless the user has typed other coordinates since. */
export function getAppliedGpsFix({
  gpsFix,
  lat,
  lon,
}: Pick<WellFormValues, 'gpsFix' | 'lat' | 'lon'>) {
  return gpsFix?.lat === lat && gpsFix.lon === lon ? gpsFix : undefined;
}

/** Converts validated values. A blank field becomes undefined, which clears it in an update. */
export function convertToWellContent(
  values: WellFormValues,
): Omit<RecordContent<Well>, 'createdAt'> {
  const { totalDepthM, ...optionalDepths } = getDepthsFromCasingTop(values);
  if (totalDepthM === undefined) throw new TypeError('totalDepthM is required');
  const locationSource = getAppliedGpsFix(values) ? 'gps' : 'manual';
  return {
    ...optionalDepths,
    totalDepthM,
    name: values.name.trim(),
    type: values.type,
    clientLabel: toOptionalText(values.clientLabel),
    casingTopHeightM: toOptionalNumber(values.casingTopHeightM),
    casingDiameterMm: toOptionalNumber(values.casingDiameterMm),
    pumpRatedFlowM3h: toOptionalNumber(values.pumpRatedFlowM3h),
    passportFlowM3h: toOptionalNumber(values.passportFlowM3h),
    drilledOn: values.drilledOn ?? undefined,
    lat: toOptionalNumber(values.lat),
    lon: toOptionalNumber(values.lon),
    locationSource: values.lat === null ? undefined : locationSource,
    excludeFromMap: values.excludeFromMap ? true : undefined,
    notes: toOptionalText(values.notes),
  };
}
