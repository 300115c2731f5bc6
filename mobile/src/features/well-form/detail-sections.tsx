import { LIMITS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@well/domain/records';
import { WELL_TYPE_LABELS } from '@well/domain/text';
import { FieldRow } from '../../ui/field.tsx';
import { Section } from '../../ui/section.tsx';
import { FormChoiceField } from '../forms/form-choice-fields.tsx';
import { FormDateField } from '../forms/form-date-field.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { FormTextField } from '../forms/form-text-field.tsx';
import { DepthField } from './depth-field.tsx';
import type { WellForm } from './well-form-values.ts';

const TYPE_OPTIONS = (['private', 'industrial'] as const).map((value) => ({
  value,
  label: WELL_TYPE_LABELS[value],
}));

export function EquipmentSection({ form }: { form: WellForm }) {
  return (
    <Section title="Pump and screen">
      <FieldRow>
        <DepthField
          form={form}
          name="pumpIntakeM"
          label="Pump intake"
          hint="Depth where the pump draws water"
        />
        <FormNumberField
          control={form.control}
          name="pumpRatedFlowM3h"
          label="Pump rated flow"
          quantity="flow"
          range={LIMITS.expectedFlowM3h}
          hint="Expected as installed, not the catalogue maximum"
        />
      </FieldRow>
      <FieldRow>
        <DepthField
          form={form}
          name="screenTopM"
          label="Screen top"
          hint="Where the filter starts"
        />
        <DepthField
          form={form}
          name="screenBottomM"
          label="Screen bottom"
          hint="Where the filter ends"
        />
      </FieldRow>
    </Section>
  );
}

export function PassportSection({ form }: { form: WellForm }) {
  return (
    <Section title="Passport" description="The driller’s record of the well when it was new.">
      <FieldRow>
        <DepthField
          form={form}
          name="passportStaticLevelM"
          label="Static level"
          range={LIMITS.levelM}
          hint="Depth to water, pump off"
        />
        <DepthField
          form={form}
          name="passportDynamicLevelM"
          label="Dynamic level"
          range={LIMITS.levelM}
          hint="Depth to water, pump on"
        />
      </FieldRow>
      <FormNumberField
        control={form.control}
        name="passportFlowM3h"
        label="Tested yield"
        quantity="flow"
        range={LIMITS.expectedFlowM3h}
        hint="The flow at that dynamic level"
      />
      <FormDateField control={form.control} name="drilledOn" label="Drilling date" />
    </Section>
  );
}

export function OwnerSection({ form: { control } }: { form: WellForm }) {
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
