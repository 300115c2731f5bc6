import {
  DEPTH_FIELDS,
  findGeometryError,
  type DepthField as DepthFieldName,
} from '@well/domain/geometry';
import { LIMITS, type Range } from '@well/domain/records';
import { useFormState } from 'react-hook-form';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { useDepthOffsetM } from './use-stored-depth-conversion.ts';
import { getDepthsFromCasingTop, type WellForm, type WellFormValues } from './well-form-values.ts';

const GEOMETRY_MESSAGES = {
  below_bottom: 'This is below the bottom of the well.',
  above_screen_top: 'This must be deeper than the screen top.',
  above_static_level: 'This cannot be above the static level.',
};

type DepthFieldProps = {
  form: WellForm;
  name: DepthFieldName;
  label: string;
  /** Relative to the casing top. */
  range?: Range;
  hint?: string;
  requiredMessage?: string;
};

/** A depth in the form's chosen reference, checked against the well's other depths. */
export function DepthField({ form, range = LIMITS.depthM, ...props }: DepthFieldProps) {
  const offsetM = useDepthOffsetM(form);
  const { errors } = useFormState({ control: form.control, name: DEPTH_FIELDS });

  function findConflict(values: WellFormValues): string | undefined {
    const error = findGeometryError(props.name, getDepthsFromCasingTop(values));
    return error && GEOMETRY_MESSAGES[error];
  }

  return (
    <FormNumberField
      control={form.control}
      quantity="length"
      range={{ min: range.min - offsetM, max: range.max - offsetM }}
      findConflict={findConflict}
      dependentNames={DEPTH_FIELDS.filter((field) => errors[field])}
      {...props}
    />
  );
}
