import { LIMITS } from '@well/domain/records';
import { FieldRow } from '../../ui/field.tsx';
import { Section } from '../../ui/section.tsx';
import { FormDateField } from '../forms/form-date-field.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { DepthField } from './depth-field.tsx';
import type { WellForm } from './well-form-values.ts';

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
