import { isInRange, type Range } from '@well/domain/records';
import type { Quantity } from '@well/domain/units';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform } from 'react-native';
import { Field } from '../../ui/field.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { Text } from '../../ui/text.tsx';
import { FONT_FAMILIES } from '../../ui/theme/typography.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { NumberValue } from './form-values.ts';

// The decimal keypad has no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type FormNumberFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, NumberValue>;
  label: string;
  quantity: Quantity;
  /** In storage units. */
  range: Range;
  hint?: string;
  /** Makes the field required. */
  requiredMessage?: string;
  /** Checks a blank or in-range value against the other fields, and returns the message. */
  findConflict?: (values: Values) => string | undefined;
  /** The fields whose findConflict reads this one. */
  dependentNames?: FieldPath<Values>[];
};

/**
 * Shows and accepts the user's units, while the form holds storage units. Only typing changes the
 * form's value, so display rounding never alters an unedited field.
 */
export function FormNumberField<Values extends FieldValues>(props: FormNumberFieldProps<Values>) {
  const { control, name, label, quantity, range } = props;
  const formatter = useFormatter();
  const [draft, setDraft] = useState<{ text: string; value: NumberValue }>();

  function findError(value: NumberValue, values: Values): string | undefined {
    if (value === null) return props.requiredMessage ?? props.findConflict?.(values);
    if (Number.isNaN(value))
      return `Enter one number, such as ${formatter.formatDecimal(12.5, 1)}.`;
    if (isInRange(value, range)) return props.findConflict?.(values);
    const valueText = formatter.formatShortQuantity(value, quantity, 3);
    return `${valueText} is out of range. Enter ${formatter.formatRange(range, quantity)}.`;
  }

  const {
    field: { ref, value: fieldValue, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: findError, deps: props.dependentNames } });

  function getText(value: NumberValue): string {
    if (draft && Object.is(draft.value, value)) return draft.text;
    return value === null || Number.isNaN(value) ? '' : formatter.formatShortValue(value, quantity);
  }

  function handleTextChange(text: string) {
    const value = formatter.parseValue(text, quantity);
    setDraft({ text, value });
    onChange(value);
  }

  return (
    <Field label={label} hint={props.hint} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        label={label}
        accessibilityHint={`In ${formatter.getSymbol(quantity)}`}
        value={getText(fieldValue)}
        onChangeText={handleTextChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        keyboardType={range.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        autoCorrect={false}
        style={{ fontFamily: FONT_FAMILIES.semibold, fontVariant: ['tabular-nums'] }}
        suffix={
          <Text aria-hidden color="textMuted" style={{ flexShrink: 0 }}>
            {formatter.getSymbol(quantity)}
          </Text>
        }
      />
    </Field>
  );
}
