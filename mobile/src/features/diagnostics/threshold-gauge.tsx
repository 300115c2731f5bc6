import type { Gauge } from '@well/domain/diagnostics';
import { clampToRange } from '@well/domain/records';
import { scaleLinear } from 'd3-scale';
import { Circle, Line } from 'react-native-svg';
import { Plot, PlotLabel } from '../../ui/plot.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';

const HEIGHT = 38;
const TRACK_Y = 28;
const TRACK_WIDTH = 8;
/** Makes room for the round caps of two zones and a gap between them. */
const ZONE_INSET = 5;
const MARKER_RADIUS = 7.5;
const LABEL_MARGIN = 26;
const ZONE_COLORS = { ok: 'okFill', watch: 'watchFill', warning: 'warningFill' } as const;

export function ThresholdGauge({ gauge: { value, valueText, max, zones } }: { gauge: Gauge }) {
  const colors = useColors();
  return (
    <Plot height={HEIGHT} summary={`Scale showing ${valueText}`}>
      {(width) => {
        const getX = scaleLinear([0, max], [0, width]);
        function getClampedX(margin: number): number {
          return clampToRange(getX(value), { min: margin, max: width - margin });
        }
        return (
          <>
            {zones.map(({ state, start }, index) => (
              <Line
                key={state}
                x1={getX(start) + ZONE_INSET}
                x2={Math.max(
                  getX(start) + ZONE_INSET,
                  getX(zones[index + 1]?.start ?? max) - ZONE_INSET,
                )}
                y1={TRACK_Y}
                y2={TRACK_Y}
                stroke={colors[ZONE_COLORS[state]]}
                strokeWidth={TRACK_WIDTH}
                strokeLinecap="round"
              />
            ))}
            <Circle
              cx={getClampedX(MARKER_RADIUS + 2)}
              cy={TRACK_Y}
              r={MARKER_RADIUS}
              fill={colors.surface}
              stroke={colors.text}
              strokeWidth={3}
            />
            <PlotLabel
              isStrong
              x={getClampedX(LABEL_MARGIN)}
              y={12}
              text={valueText}
              color="text"
            />
          </>
        );
      }}
    </Plot>
  );
}
