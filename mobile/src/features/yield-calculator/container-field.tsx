import type { UnitSystem } from '@well/domain/records';
import { convertToStorage } from '@well/domain/units';
import { useWatch, type Control } from 'react-hook-form';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { Column } from '../../ui/layout.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import type { NumberValue } from '../forms/form-values.ts';
import { YIELD_FIELD_PROPS } from '../measurements/yield-field-props.ts';
import { usePreferences } from '../preferences/preferences-provider.tsx';
import type { YieldFormValues } from './yield-form-values.ts';

/** Common bucket and drum sizes, in litres and in US gallons. */
const PRESET_VOLUMES: Record<UnitSystem, number[]> = {
  metric: [10, 20, 100, 200],
  us: [1, 5, 30, 55],
};

type ContainerFieldProps = {
  control: Control<YieldFormValues>;
  onSelectPreset: (containerL: NumberValue) => void;
};

export function ContainerField({ control, onSelectPreset }: ContainerFieldProps) {
  const { units, formatter } = usePreferences();
  const containerL = useWatch({ control, name: 'containerL' });
  const options = PRESET_VOLUMES[units.unitSystem]
    .map((volume) => convertToStorage(volume, formatter.units.volume))
    .map((value) => ({ value, label: formatter.formatShortQuantity(value, 'volume') }));
  return (
    <Column>
      <FormNumberField control={control} {...YIELD_FIELD_PROPS.containerL} />
      <ChipGroup
        label="Common containers"
        options={options}
        value={containerL}
        onChange={onSelectPreset}
      />
    </Column>
  );
}
