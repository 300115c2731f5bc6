import type { PumpingTest, ReadingMethod, RecordContent, Well } from '@well/domain/records';
import type { NumberValue } from '../forms/form-values.ts';
import type { AcousticLevel } from '../level-meter/embedded-level-meter.tsx';
import { DEFAULT_AIR_TEMP_C } from '../level-meter/meter-form.ts';

const DEFAULT_DURATION_S = 7200;

export type SetupFormValues = {
  staticLevelM: NumberValue;
  flowM3h: NumberValue;
  casingDiameterMm: NumberValue;
  airTempC: NumberValue;
  method: ReadingMethod;
  plannedDurationS: number;
};

export type TestDraft = Omit<RecordContent<PumpingTest>, 'wellId' | 'startedAt'>;

export function createSetupFormValues(well: Well): SetupFormValues {
  return {
    staticLevelM: null,
    flowM3h: null,
    casingDiameterMm: well.casingDiameterMm ?? null,
    airTempC: well.airTempC ?? DEFAULT_AIR_TEMP_C,
    method: 'acoustic',
    plannedDurationS: DEFAULT_DURATION_S,
  };
}

/** Converts validated values. acousticLevel is the meter's result, which the user may have overwritten. */
export function createTestDraft(values: SetupFormValues, acousticLevel?: AcousticLevel): TestDraft {
  const { staticLevelM, flowM3h, casingDiameterMm, airTempC, method, plannedDurationS } = values;
  if (staticLevelM === null || flowM3h === null || casingDiameterMm === null || airTempC === null) {
    throw new TypeError('staticLevelM, flowM3h, casingDiameterMm and airTempC are required');
  }
  const isAcoustic = acousticLevel?.levelM === staticLevelM;
  return {
    staticLevelM,
    pendingStaticLevel: {
      method: isAcoustic ? 'acoustic' : 'manual',
      confidence: isAcoustic && acousticLevel.confidence !== 'high' ? 'medium' : 'high',
    },
    flowM3h,
    isFlowEstimated: true,
    casingDiameterMm,
    airTempC,
    method,
    plannedDurationS,
    isFinished: false,
    readings: [],
  };
}
