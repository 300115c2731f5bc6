import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors.ts';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from './theme/typography.ts';
import { useColors } from './theme/use-colors.ts';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
