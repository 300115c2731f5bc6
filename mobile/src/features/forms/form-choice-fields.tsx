import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { Field } from '../../ui/field.tsx';
import { SwitchRow } from '../../ui/list-row.tsx';
import { SegmentedControl, type Option } from '../../ui/segmented-control.tsx';

type FormChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = {
  control: Control<Values>;
  name: Name;
  label: string;
  hint?: string;
  options: readonly Option<FieldPathValue<Values, Name>>[];
  appearance?: 'segments' | 'chips';
};

export function FormChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  hint,
  options,
  appearance = 'segments',
}: FormChoiceFieldProps<Values, Name>) {
  const { value, onChange } = useController({ control, name }).field;
  const Selector = appearance === 'chips' ? ChipGroup : SegmentedControl;
  return (
    <Field label={label} hint={hint}>
      <Selector label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

type FormSwitchRowProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
  title: string;
  description?: string;
};

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}
