import { LIMITS } from '@well/domain/records';
import { FormNumberField } from '../forms/form-number-field.tsx';
import type { MeterController } from './meter-controller.ts';
import type { MeterFormValues } from './meter-form.ts';

/** A dug well is rarely deeper. Measured as a narrow casing, it can read a metre too deep. */
const MAX_DUG_WELL_DEPTH_M = 30;

function findMissingDiameter({
  totalDepthM,
  casingDiameterMm,
}: MeterFormValues): string | undefined {
  const canBeDugWell = totalDepthM !== null && totalDepthM <= MAX_DUG_WELL_DEPTH_M;
  return canBeDugWell && casingDiameterMm === null
    ? 'Enter about how wide the well is.'
    : undefined;
}

/** Asks for the dimensions that the estimator needs and the well's record lacks. */
export function WellSizeFields({ meter: { control, log } }: { meter: MeterController }) {
  return (
    <>
      {!log && (
        <FormNumberField
          control={control}
          name="totalDepthM"
          label="Approximate depth"
          quantity="length"
          range={LIMITS.totalDepthM}
          requiredMessage="Enter about how deep the well is."
          hint="If unsure, guess a little deeper."
        />
      )}
      {log?.well.casingDiameterMm === undefined && (
        <FormNumberField
          control={control}
          name="casingDiameterMm"
          label="Width of the opening"
          quantity="diameter"
          range={LIMITS.casingDiameterMm}
          findConflict={findMissingDiameter}
          hint="Roughly. A wide dug well echoes differently from a pipe."
        />
      )}
    </>
  );
}
