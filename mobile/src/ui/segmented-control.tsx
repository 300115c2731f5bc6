import { StyleSheet } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TOUCH_TARGET_SIZE, RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { Touchable } from './touchable.tsx';
import { useIsNarrowWindow } from './use-is-narrow-window.ts';

export type Option<Value> = { value: Value; label: string };

export type SelectionProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type SegmentedControlProps<Value> = SelectionProps<Value> & { role?: 'radio' | 'tab' };

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const textVariant = useIsNarrowWindow() ? 'captionStrong' : 'label';
  return (
    <Row
      wrap
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      align="stretch"
      style={{ borderRadius: RADII.field, backgroundColor: colors.surfaceVariant }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.border };
        return (
          <Touchable
            key={option.label}
            role={role}
            label={option.label}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Column justify="center" style={[styles.segment, isSelected && selectedStyle]}>
              <Text variant={textVariant} color={isSelected ? 'text' : 'textMuted'} align="center">
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_TARGET_SIZE, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
