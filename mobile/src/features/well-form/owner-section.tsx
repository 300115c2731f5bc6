import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type Well } from '@well/domain/records';
import { WELL_TYPE_LABELS } from '@well/domain/text';
import { Section } from '../../ui/section.tsx';
import { FormChoiceField } from '../forms/form-choice-fields.tsx';
import { FormTextField } from '../forms/form-text-field.tsx';
import { MapExclusionSwitch } from './map-exclusion-switch.tsx';
import type { WellForm } from './well-form-values.ts';

const TYPE_OPTIONS = (['private', 'industrial'] as const).map((value) => ({
  value,
  label: WELL_TYPE_LABELS[value],
}));

export function OwnerSection({ form, well }: { form: WellForm; well: Well | undefined }) {
  const { control } = form;
  return (
    <Section title="About">
      <FormChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <FormTextField
        control={control}
        name="clientLabel"
        label="Client"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        hint="If you look after this well for someone else"
      />
      <MapExclusionSwitch form={form} well={well} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </Section>
  );
}
