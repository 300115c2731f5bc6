import type { TrackedLevel } from '@well/domain/tracking';
import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import { Circle, Line, Polyline } from 'react-native-svg';
import { Plot, PlotLabel } from '../../ui/plot.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';

const HEIGHT = 190;
const MARGIN = { top: 10, right: 20, bottom: 28, left: 44 };
/** Keeps the scatter of a steady level from filling the plot. */
const LEVEL_PADDING_M = 0.1;

export function TrackingPlot({ points }: { points: TrackedLevel[] }) {
  const colors = useColors();
  const formatter = useFormatter();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const unitScale = formatter.units.length.scale;
  const levelsM = points.map(({ levelM }) => levelM);
  const depthDomain = [
    Math.min(...levelsM) - LEVEL_PADDING_M,
    Math.max(...levelsM) + LEVEL_PADDING_M,
  ];
  const getY = scaleLinear(
    depthDomain.map((depthM) => depthM * unitScale),
    [MARGIN.top, HEIGHT - MARGIN.bottom],
  ).nice(3);
  const samples = points.map(({ timeMs, levelM }) => ({
    elapsedMin: (timeMs - first.timeMs) / 60_000,
    y: getY(levelM * unitScale),
  }));
  const durationMin = (last.timeMs - first.timeMs) / 60_000;
  const firstText = formatter.formatQuantity(first.levelM, 'length');
  const lastText = formatter.formatQuantity(last.levelM, 'length');
  const durationText = formatter.formatShortQuantity(durationMin, 'minutes');
  const summary = `Depth to water went from ${firstText} to ${lastText} in ${durationText}`;

  return (
    <Plot height={HEIGHT} summary={summary}>
      {(width) => {
        const getX = scaleLinear(
          [0, Math.max(1, durationMin)],
          [MARGIN.left, width - MARGIN.right],
        ).nice(2);
        return (
          <>
            {getY.ticks(3).map((depth) => (
              <Fragment key={depth}>
                <Line
                  x1={MARGIN.left}
                  x2={width}
                  y1={getY(depth)}
                  y2={getY(depth)}
                  stroke={colors.border}
                />
                <PlotLabel
                  x={0}
                  y={getY(depth) + 4}
                  anchor="start"
                  text={formatter.formatShortValue(depth / unitScale, 'length')}
                />
              </Fragment>
            ))}
            {getX.ticks(2).map((minutes) => (
              <PlotLabel
                key={minutes}
                x={getX(minutes)}
                y={HEIGHT - 4}
                text={formatter.formatShortQuantity(minutes, 'minutes')}
              />
            ))}
            <Polyline
              points={samples.map(({ elapsedMin, y }) => `${getX(elapsedMin)},${y}`).join(' ')}
              fill="none"
              stroke={colors.water}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Circle
              cx={getX(durationMin)}
              cy={getY(last.levelM * unitScale)}
              r={5}
              fill={colors.water}
            />
          </>
        );
      }}
    </Plot>
  );
}
