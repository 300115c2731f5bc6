import { Text } from './text.tsx';
import type { ColorName } from './theme/colors.ts';

const UNIT_VARIANTS = {
  display: 'heading',
  figure: 'label',
  title: 'captionStrong',
  heading: 'captionStrong',
  subheading: 'captionStrong',
} as const;

export type FigureProps = {
  value: string;
  unit?: string;
  variant?: keyof typeof UNIT_VARIANTS;
  /** Applies to both value and unit. */
  color?: ColorName;
};

/** A reading in tabular digits, followed by a small unit. */
export function Figure({ value, unit, variant = 'heading', color }: FigureProps) {
  return (
    <Text variant={variant} color={color} style={{ fontVariant: ['tabular-nums'] }}>
      {value}
      {unit !== undefined && (
        <Text
          variant={UNIT_VARIANTS[variant]}
          color={color ?? 'textMuted'}
          // The unit inherits the value's limit, since its own would scale the inherited lineHeight.
          maxFontSizeMultiplier={undefined}
          // Android applies a nested lineHeight to the whole line, which would clip the digits.
          style={{ letterSpacing: 0, lineHeight: undefined }}
        >
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}
