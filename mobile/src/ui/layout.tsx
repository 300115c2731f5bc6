import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';

export type LayoutProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
};

export function Column({ gap, align, justify, fill = false, style, ...props }: LayoutProps) {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap = false, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
