import { Column, type LayoutProps } from './layout.tsx';
import { RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';

type CardProps = LayoutProps & {
  /** For ListRow children, which bring their own vertical padding. */
  isList?: boolean;
};

export function Card({ isList = false, style, ...props }: CardProps) {
  const colors = useColors();
  const cardStyle = {
    paddingHorizontal: SPACING.lg,
    paddingVertical: isList ? SPACING.xs : SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
  return <Column gap={isList ? undefined : 'md'} style={[cardStyle, style]} {...props} />;
}

type CardSegmentProps = LayoutProps & { isFirst: boolean; isLast: boolean };

/** One item of a virtualized list whose items together look like a single Card. */
export function CardSegment({ isFirst, isLast, ...props }: CardSegmentProps) {
  const topRadius = isFirst ? RADII.card : 0;
  const bottomRadius = isLast ? RADII.card : 0;
  const segmentStyle = {
    paddingVertical: 0,
    borderTopWidth: isFirst ? 1 : 0,
    borderBottomWidth: isLast ? 1 : 0,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return <Card isList style={segmentStyle} {...props} />;
}
