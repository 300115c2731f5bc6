import { DEPTH_FIELDS } from '@well/domain/geometry';
import type { Well } from '@well/domain/records';
import { removeFloatError } from '@well/domain/units';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { getDepthOffsetM, type WellForm } from './well-form-values.ts';

export function useDepthOffsetM({ control }: WellForm): number {
  return useWatch({ control, compute: getDepthOffsetM });
}

/**
 * When the depth reference changes, converts the depths that still equal the stored well's, so
 * that saving leaves them unchanged. A typed depth stays as typed and takes the new reference.
 */
export function useStoredDepthConversion(form: WellForm, well: Well | undefined) {
  const offsetM = useDepthOffsetM(form);
  const previousOffsetRef = useRef(offsetM);

  useEffect(() => {
    const previousOffsetM = previousOffsetRef.current;
    previousOffsetRef.current = offsetM;
    if (previousOffsetM === offsetM) return;
    for (const field of DEPTH_FIELDS) {
      const storedDepthM = well?.[field];
      const shownDepthM = form.getValues(field);
      if (storedDepthM === undefined || shownDepthM === null) continue;
      if (removeFloatError(shownDepthM + previousOffsetM - storedDepthM) === 0) {
        form.setValue(field, removeFloatError(storedDepthM - offsetM));
      }
    }
  }, [form, well, offsetM]);
}
