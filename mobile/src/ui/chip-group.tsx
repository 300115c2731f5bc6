import { StyleSheet } from 'react-native';
import { Column, Row } from './layout.tsx';
import type { SelectionProps } from './segmented-control.tsx';
import { Text } from './text.tsx';
import { MIN_TOUCH_TARGET_SIZE, RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { Touchable } from './touchable.tsx';

export function ChipGroup<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  const colors = useColors();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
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
            <Column align="center" style={[styles.chip, { backgroundColor }]}>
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
  group: { flexShrink: 1, columnGap: SPACING.sm },
  target: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  chip: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.pill },
});
