import { LIMITS, MAX_NAME_LENGTH } from '@well/domain/records';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../ui/field.tsx';
import { FormChoiceField } from '../forms/form-choice-fields.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { FormTextField } from '../forms/form-text-field.tsx';
import { DepthField } from './depth-field.tsx';
import type { WellForm } from './well-form-values.ts';

const REFERENCE_OPTIONS = [
  { value: 'casing_top', label: 'Top of casing' },
  { value: 'ground', label: 'Ground' },
] as const;

export function BasicFields({ form }: { form: WellForm }) {
  const { control } = form;
  const isFromGround = useWatch({ control, name: 'depthReference' }) === 'ground';
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        requiredMessage="Enter a name for this well."
        hint="Only the name and the total depth are required."
      />
      <FieldRow>
        <DepthField
          form={form}
          name="totalDepthM"
          label="Total depth"
          range={LIMITS.totalDepthM}
          requiredMessage="Enter the depth of the well."
          hint="As drilled"
        />
        <FormNumberField
          control={control}
          name="casingDiameterMm"
          label="Casing diameter"
          quantity="diameter"
          range={LIMITS.casingDiameterMm}
          hint="Inside the well pipe"
        />
      </FieldRow>
      <FormChoiceField
        control={control}
        name="depthReference"
        label="Depths on this form start at"
        options={REFERENCE_OPTIONS}
        hint="A driller’s passport usually measures from the ground."
      />
      <FormNumberField
        control={control}
        name="casingTopHeightM"
        label="Casing top above ground"
        quantity="length"
        range={LIMITS.casingTopHeightM}
        requiredMessage={
          isFromGround
            ? 'Enter this height to convert depths from the ground. It may be 0.'
            : undefined
        }
        hint="Negative if the casing ends in a pit"
      />
    </>
  );
}
