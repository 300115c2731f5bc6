import { isInRange } from '@well/domain/records';
import { computeFlowM3h } from '@well/domain/yield';
import { toOptionalNumber, type NumberValue } from '../forms/form-values.ts';
import type { MeasurementDraft } from '../measurements/use-save-measurement.tsx';
import { YIELD_FIELD_PROPS } from '../measurements/yield-field-props.ts';

export type YieldFormValues = Record<keyof typeof YIELD_FIELD_PROPS, NumberValue> & {
  turbid: boolean;
};

export const EMPTY_YIELD_FORM_VALUES: YieldFormValues = {
  containerL: null,
  fillTimeS: null,
  valueM: null,
  pumpRunMin: null,
  turbid: false,
};

/** Returns undefined unless containerL and fillTimeS are both in range. */
export function findFlowM3h({
  containerL,
  fillTimeS,
}: Pick<YieldFormValues, 'containerL' | 'fillTimeS'>): number | undefined {
  if (containerL === null || !isInRange(containerL, YIELD_FIELD_PROPS.containerL.range))
    return undefined;
  if (fillTimeS === null || !isInRange(fillTimeS, YIELD_FIELD_PROPS.fillTimeS.range))
    return undefined;
  return computeFlowM3h(containerL, fillTimeS);
}

/** Converts validated values. */
export function createYieldDraft(values: YieldFormValues, takenAt: string): MeasurementDraft {
  return {
    kind: 'yield',
    takenAt,
    flowM3h: findFlowM3h(values),
    containerL: toOptionalNumber(values.containerL),
    fillTimeS: toOptionalNumber(values.fillTimeS),
    valueM: toOptionalNumber(values.valueM),
    pumpRunMin: toOptionalNumber(values.pumpRunMin),
    method: 'calculated',
    confidence: 'high',
    turbid: values.turbid,
  };
}
