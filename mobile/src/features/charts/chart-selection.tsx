import type { ChartLayout } from '@well/domain/charts';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { ChartTarget } from './chart-targets.ts';

/** The cursor and the tooltip of the selected target. */
export function ChartSelection({ target, layout }: { target: ChartTarget; layout: ChartLayout }) {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const { width, height, top, bottom } = layout;
  const { x, y } = target;
  // The tooltip is above the finger wherever it fits.
  const offset = y > height / 3 ? { bottom: height - y + SPACING.lg } : { top: y + SPACING.lg };
  return (
    <Column style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.text} />
        {!target.markKind && (
          <Circle
            cx={x}
            cy={y}
            r={5}
            fill={colors.surface}
            stroke={colors[target.color]}
            strokeWidth={2.5}
          />
        )}
      </Svg>
      {/* The spacers divide the free width in the ratio of x, which keeps the tooltip in the plot. */}
      <Row style={[styles.track, offset]}>
        <Column style={{ flexGrow: x }} />
        <Column style={[styles.tooltip, { backgroundColor: colors.text }]}>
          <Text variant="captionStrong" color="background">
            {`${formatDate(target.timestamp)} · ${target.text}`}
          </Text>
        </Column>
        <Column style={{ flexGrow: width - x }} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0 },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
