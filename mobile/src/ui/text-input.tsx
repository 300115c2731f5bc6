import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { FieldBox } from './field.tsx';
import { SPACING } from './theme/metrics.ts';
import { TEXT_VARIANTS } from './theme/typography.ts';
import { useColors } from './theme/use-colors.ts';

export type TextInputProps = Omit<NativeTextInputProps, 'onBlur' | 'onFocus'> & {
  label: string;
  isInvalid?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
};

export function TextInput({
  label,
  isInvalid,
  prefix,
  suffix,
  onBlur,
  style,
  ...props
}: TextInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
      {prefix}
      <NativeTextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        {...props}
      />
      {suffix}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    // FieldBox draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
