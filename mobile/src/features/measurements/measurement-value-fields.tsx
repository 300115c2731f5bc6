import { getValueRange, hasWaterSurface, LIMITS } from '@well/domain/records';
import { useWatch, type Control } from 'react-hook-form';
import { FieldRow } from '../../ui/field.tsx';
import { FormChoiceField } from '../forms/form-choice-fields.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { getLevelStatus, type MeasurementFormValues } from './measurement-form-values.ts';
import { YIELD_FIELD_PROPS } from './yield-field-props.ts';

const STATUS_OPTIONS = [
  { value: 'settled', label: 'Settled' },
  { value: 'recovering', label: 'Recovering' },
  { value: 'dry', label: 'Dry' },
  { value: 'flowing', label: 'Flowing' },
] as const;

const STATUS_HINTS = {
  settled: 'The level has stopped moving.',
  recovering: 'The pump ran shortly before, so the water is still rising.',
  dry: 'There is no water in the well.',
  flowing: 'Water runs over the top of the casing by itself.',
};

type FieldsProps = { control: Control<MeasurementFormValues>; isCalculated: boolean };

function YieldFields({ control, isCalculated }: FieldsProps) {
  return (
    <>
      {isCalculated ? (
        <FieldRow>
          <FormNumberField control={control} {...YIELD_FIELD_PROPS.containerL} />
          <FormNumberField control={control} {...YIELD_FIELD_PROPS.fillTimeS} />
        </FieldRow>
      ) : (
        <FormNumberField
          control={control}
          name="flowM3h"
          label="Flow"
          quantity="flow"
          range={LIMITS.flowM3h}
          requiredMessage="Enter the flow."
        />
      )}
      <FieldRow>
        <FormNumberField control={control} {...YIELD_FIELD_PROPS.valueM} />
        <FormNumberField control={control} {...YIELD_FIELD_PROPS.pumpRunMin} />
      </FieldRow>
    </>
  );
}

/** The fields that depend on the chosen kind of measurement. */
export function MeasurementValueFields({ control, isCalculated }: FieldsProps) {
  const [kind, levelStatus] = useWatch({ control, name: ['kind', 'levelStatus'] });
  if (kind === 'yield') return <YieldFields control={control} isCalculated={isCalculated} />;

  const label = kind === 'depth' ? 'Depth to bottom' : 'Depth to water';
  return (
    <>
      {kind === 'static_level' && (
        <FormChoiceField
          control={control}
          name="levelStatus"
          label="State of the water"
          appearance="chips"
          options={STATUS_OPTIONS}
          hint={STATUS_HINTS[levelStatus]}
        />
      )}
      {hasWaterSurface(getLevelStatus({ kind, levelStatus })) && (
        <FormNumberField
          control={control}
          name="valueM"
          label={label}
          quantity="length"
          range={getValueRange(kind)}
          requiredMessage={`Enter the ${label.toLowerCase()}.`}
          hint="Down from the top of the casing"
        />
      )}
    </>
  );
}
