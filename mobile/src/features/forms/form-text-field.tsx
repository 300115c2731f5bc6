import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field } from '../../ui/field.tsx';
import { TextInput, type TextInputProps } from '../../ui/text-input.tsx';

type FormTextFieldProps<Values extends FieldValues> = Pick<
  TextInputProps,
  'label' | 'placeholder' | 'multiline' | 'autoCapitalize'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Longer text is an error. The input does not truncate it, so pasted text is never cut. */
  maxLength: number;
  hint?: string;
  /** Makes the field required. */
  requiredMessage?: string;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  hint,
  requiredMessage,
  ...inputProps
}: FormTextFieldProps<Values>) {
  function findError(text: string): string | undefined {
    const { length } = text.trim();
    if (length === 0) return requiredMessage;
    return length > maxLength
      ? `Use at most ${maxLength} characters. This has ${length}.`
      : undefined;
  }
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: findError } });

  return (
    <Field label={inputProps.label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
