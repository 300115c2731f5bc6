import { LIMITS } from '@well/domain/records';
import { FieldRow } from '../../ui/field.tsx';
import { Section } from '../../ui/section.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { DepthField } from './depth-field.tsx';
import type { WellForm } from './well-form-values.ts';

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
