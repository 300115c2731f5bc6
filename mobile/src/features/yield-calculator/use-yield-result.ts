import { createTimelines, formatLocalTimestamp, isInRange } from '@well/domain/records';
import {
  computeSpecificYield,
  type MissingSpecificYield,
  type SpecificYield,
} from '@well/domain/yield';
import { useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useServices } from '../../platform/services-context.ts';
import { YIELD_FIELD_PROPS } from '../measurements/yield-field-props.ts';
import type { WellLog } from '../wells/well-loader.tsx';
import { findFlowM3h, type YieldFormValues } from './yield-form-values.ts';

export type MissingReason = MissingSpecificYield['reason'] | 'no_well' | 'invalid_dynamic_level';

export type YieldResult = {
  flowM3h: number;
  specificYield: SpecificYield | { reason: MissingReason };
};

/** Returns undefined while containerL or fillTimeS is blank or invalid. */
export function useYieldResult(
  control: Control<YieldFormValues>,
  log: WellLog | undefined,
): YieldResult | undefined {
  const { getCurrentTime } = useServices();
  const [containerL, fillTimeS, valueM] = useWatch({
    control,
    name: ['containerL', 'fillTimeS', 'valueM'],
  });
  const timelines = useMemo(
    () =>
      log &&
      createTimelines(log.measurements, { startMs: -Infinity, endMs: getCurrentTime().getTime() }),
    [log, getCurrentTime],
  );

  const flowM3h = findFlowM3h({ containerL, fillTimeS });
  if (flowM3h === undefined) return undefined;
  if (!timelines) return { flowM3h, specificYield: { reason: 'no_well' } };
  if (valueM !== null && !isInRange(valueM, YIELD_FIELD_PROPS.valueM.range)) {
    return { flowM3h, specificYield: { reason: 'invalid_dynamic_level' } };
  }
  const currentTime = getCurrentTime();
  const yieldTest = {
    takenAt: formatLocalTimestamp(currentTime),
    timeMs: currentTime.getTime(),
    value: flowM3h,
    dynamicLevelM: valueM ?? undefined,
  };
  return { flowM3h, specificYield: computeSpecificYield(yieldTest, timelines) };
}
