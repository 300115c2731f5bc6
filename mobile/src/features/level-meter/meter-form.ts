import type { LevelReading } from '@well/domain/acoustics';
import { LIMITS, type LevelKind, type Well } from '@well/domain/records';
import { toOptionalNumber, type NumberValue } from '../forms/form-values.ts';
import type { MeasurementDraft } from '../measurements/use-save-measurement.tsx';
import type { WellAcoustics } from './level-recorder.ts';

export const DEFAULT_AIR_TEMP_C = 10;

export const AIR_TEMP_FIELD_PROPS = {
  name: 'airTempC',
  label: 'Air temperature inside the well',
  quantity: 'temperature',
  range: LIMITS.airTempC,
  requiredMessage: 'Enter the air temperature inside the well.',
  hint: 'About as cool as the well’s water, whatever the weather.',
} as const;

export type MeterFormValues = {
  kind: LevelKind;
  airTempC: NumberValue;
  totalDepthM: NumberValue;
  casingDiameterMm: NumberValue;
  turbid: boolean;
  isRecovering: boolean;
};

export function createMeterFormValues(well: Well | undefined, kind: LevelKind): MeterFormValues {
  return {
    kind,
    airTempC: well?.airTempC ?? DEFAULT_AIR_TEMP_C,
    totalDepthM: well?.totalDepthM ?? null,
    casingDiameterMm: well?.casingDiameterMm ?? null,
    turbid: false,
    isRecovering: false,
  };
}

/** Converts validated values. */
export function getWellAcoustics(values: MeterFormValues, well: Well | undefined): WellAcoustics {
  const { airTempC, totalDepthM } = values;
  if (airTempC === null || totalDepthM === null) {
    throw new TypeError('airTempC and totalDepthM are required');
  }
  const casingDiameterMm = toOptionalNumber(values.casingDiameterMm);
  return { airTempC, totalDepthM, casingDiameterMm, soundSpeedFactor: well?.soundSpeedFactor };
}

function roundToMillimetres(lengthM: number): number {
  return Math.round(lengthM * 1000) / 1000;
}

export type TimedReading = { reading: LevelReading; takenAt: string };

export function createAcousticDraft(
  { reading, takenAt }: TimedReading,
  values: MeterFormValues,
  well: Well | undefined,
): MeasurementDraft {
  const { airTempC, soundSpeedFactor } = getWellAcoustics(values, well);
  return {
    kind: values.kind,
    takenAt,
    // Rounding could change the last displayed digit between the result and the log.
    valueM: reading.levelM,
    levelStatus: values.kind === 'static_level' && values.isRecovering ? 'recovering' : undefined,
    method: 'acoustic',
    airTempC,
    soundSpeedFactor,
    chirpResultsM: reading.chirpResultsM.map(roundToMillimetres),
    spreadM: roundToMillimetres(reading.spreadM),
    confidence: reading.confidence,
    turbid: values.turbid,
  };
}
