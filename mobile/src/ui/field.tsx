import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';

const MIN_FIELD_WIDTH = 140;

export type FieldProps = { label: string; hint?: string; error?: string };

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" style={{ paddingBottom: SPACING.xs }}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="captionStrong" color="warning">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

type FieldBoxProps = { isFocused?: boolean; isInvalid?: boolean; children: ReactNode };

export function FieldBox({ isFocused = false, isInvalid = false, children }: FieldBoxProps) {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = isInvalid ? colors.warning : validBorderColor;
  return (
    <Row gap="sm" style={[styles.box, { borderColor, backgroundColor: colors.surface }]}>
      {children}
    </Row>
  );
}

/** Lays fields out side by side, or stacked when large text needs the width. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.field,
  },
});
