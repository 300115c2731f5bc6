import {
  hasWaterSurface,
  isLevelKind,
  type LevelStatus,
  type Measurement,
  type MeasurementKind,
} from '@well/domain/records';
import { computeFlowM3h } from '@well/domain/yield';
import { toOptionalNumber, toOptionalText, type NumberValue } from '../forms/form-values.ts';
import type { MeasurementDraft } from './use-save-measurement.tsx';

export type MeasurementFormValues = {
  kind: MeasurementKind;
  takenAt: string;
  valueM: NumberValue;
  levelStatus: LevelStatus | 'settled';
  flowM3h: NumberValue;
  containerL: NumberValue;
  fillTimeS: NumberValue;
  pumpRunMin: NumberValue;
  turbid: boolean;
  note: string;
};

const MANUAL_ORIGIN = {
  method: 'manual',
  confidence: 'high',
  airTempC: undefined,
  soundSpeedFactor: undefined,
  chirpResultsM: undefined,
  spreadM: undefined,
} as const;

const NO_YIELD = {
  flowM3h: undefined,
  containerL: undefined,
  fillTimeS: undefined,
  pumpRunMin: undefined,
};

export function createMeasurementFormValues(
  measurement: Pick<Measurement, 'kind' | 'takenAt'> & Partial<Measurement>,
): MeasurementFormValues {
  return {
    kind: measurement.kind,
    takenAt: measurement.takenAt,
    valueM: measurement.valueM ?? null,
    levelStatus: measurement.levelStatus ?? 'settled',
    flowM3h: measurement.flowM3h ?? null,
    containerL: measurement.containerL ?? null,
    fillTimeS: measurement.fillTimeS ?? null,
    pumpRunMin: measurement.pumpRunMin ?? null,
    turbid: measurement.turbid ?? false,
    note: measurement.note ?? '',
  };
}

export function getLevelStatus({
  kind,
  levelStatus,
}: Pick<MeasurementFormValues, 'kind' | 'levelStatus'>): LevelStatus | undefined {
  return kind === 'static_level' && levelStatus !== 'settled' ? levelStatus : undefined;
}

function getYieldFields({
  kind,
  flowM3h,
  containerL,
  fillTimeS,
  pumpRunMin,
}: MeasurementFormValues) {
  if (kind !== 'yield') return NO_YIELD;
  const fields = { ...NO_YIELD, pumpRunMin: toOptionalNumber(pumpRunMin) };
  if (containerL === null || fillTimeS === null)
    return { ...fields, flowM3h: toOptionalNumber(flowM3h) };
  const calculation = { containerL, fillTimeS, flowM3h: computeFlowM3h(containerL, fillTimeS) };
  return { ...fields, ...calculation, method: 'calculated' as const };
}

/** An acoustic level stays acoustic only while its value is the measured one. */
function getOriginFields(
  kind: MeasurementKind,
  valueM: number | undefined,
  original?: Measurement,
) {
  const isAcoustic =
    original?.method === 'acoustic' && isLevelKind(kind) && valueM === original.valueM;
  return isAcoustic ? { method: original.method, confidence: original.confidence } : MANUAL_ORIGIN;
}

/** Converts validated values. Fields of other kinds become undefined, which clears them. */
export function convertToMeasurementDraft(
  values: MeasurementFormValues,
  original?: Measurement,
): MeasurementDraft {
  const levelStatus = getLevelStatus(values);
  const valueM = hasWaterSurface(levelStatus) ? toOptionalNumber(values.valueM) : undefined;
  return {
    ...getOriginFields(values.kind, valueM, original),
    ...getYieldFields(values),
    kind: values.kind,
    takenAt: values.takenAt,
    valueM,
    levelStatus,
    turbid: values.turbid,
    note: toOptionalText(values.note),
  };
}
