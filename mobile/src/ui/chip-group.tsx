import { StyleSheet } from 'react-native';
import { Column, Row } from './layout.tsx';
import type { SelectionProps } from './segmented-control.tsx';
import { Text } from './text.tsx';
import { MIN_TOUCH_TARGET_SIZE, RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { Touchable } from './touchable.tsx';
import { useIsNarrowWindow } from './use-is-narrow-window.ts';

export function ChipGroup<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  const columnGap = isNarrow ? SPACING.xs : SPACING.sm;
  const paddingHorizontal = isNarrow ? SPACING.sm : SPACING.md;
  return (
    <Row wrap role="radiogroup" aria-label={label} style={{ flexShrink: 1, columnGap }}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.text : colors.surfaceVariant;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Column align="center" style={[styles.chip, { backgroundColor, paddingHorizontal }]}>
              <Text variant="captionStrong" color={isSelected ? 'background' : 'textMuted'}>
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
  target: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  chip: { paddingVertical: SPACING.sm, borderRadius: RADII.card },
});
