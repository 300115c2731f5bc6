import type { WellSummary } from '@well/domain/summary';
import { scaleLinear } from 'd3-scale';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';

const HEIGHT = 48;
const DOT_RADIUS = 3.5;
/** Keeps a change of centimetres from looking like a trend. */
const LEVEL_PADDING_M = 0.25;

/** The static level over time, with depth pointing down. */
export function Sparkline({ points }: { points: WellSummary['sparkline'] }) {
  const colors = useColors();
  const width = useIsNarrowWindow() ? 72 : 116;
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first.timeMs === last.timeMs) return null;

  const levelsM = points.map(({ value }) => value);
  const endX = width - DOT_RADIUS;
  const getX = scaleLinear([first.timeMs, last.timeMs], [0, endX]);
  const getY = scaleLinear(
    [Math.min(...levelsM) - LEVEL_PADDING_M, Math.max(...levelsM) + LEVEL_PADDING_M],
    [DOT_RADIUS, HEIGHT - 2 * DOT_RADIUS],
  );
  const line = points.map(({ timeMs, value }) => `${getX(timeMs)},${getY(value)}`).join(' ');
  return (
    <Svg width={width} height={HEIGHT} style={{ flexShrink: 0 }}>
      <Polygon
        points={`0,${HEIGHT} ${line} ${endX},${HEIGHT}`}
        fill={colors.water}
        fillOpacity={0.15}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.water}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={endX} cy={getY(last.value)} r={DOT_RADIUS} fill={colors.water} />
    </Svg>
  );
}
