import {
  SERIES_STYLES,
  type ChartLayout,
  type ChartPoint,
  type ChartSeries,
} from '@well/domain/charts';
import { memo } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { useColors } from '../../ui/theme/use-colors.ts';

/** More dots than this merge into a thick line. */
const MAX_DOT_COUNT = 40;
/** With this yAxisExtraHeight, LineChart draws maxValue exactly at its top edge. */
const TOP_ALIGNMENT_OFFSET = 1;

function isIsolatedPoint(points: ChartPoint[], index: number): boolean {
  const hasLineBefore = index > 0 && points[index]?.isAfterGap === false;
  const hasLineAfter = points[index + 1]?.isAfterGap === false;
  return !hasLineBefore && !hasLineAfter;
}

type SeriesLinesProps = { series: ChartSeries[]; layout: ChartLayout };

/**
 * LineChart receives positions in dp, because its value axis cannot point downward. Its pointer
 * stays off, because it pairs the points of different series by index and not by time.
 */
export const SeriesLines = memo(function SeriesLines({ series, layout }: SeriesLinesProps) {
  const colors = useColors();
  const { width, height, getX, getY } = layout;
  const dataSet = series
    .filter(({ points }) => points.length > 0)
    .map(({ kind, points }) => {
      const color = colors[SERIES_STYLES[kind].color];
      const isDense = points.length > MAX_DOT_COUNT;
      return {
        color,
        thickness: isDense ? 1.5 : 2.5,
        dataPointsColor: color,
        dataPointsRadius: 3,
        data: points.map(({ timeMs, value }, index) => ({
          x: getX(timeMs),
          value: height - getY(value),
          hideDataPoint: isDense && !isIsolatedPoint(points, index),
        })),
        lineSegments: points.flatMap(({ isAfterGap }, index) =>
          isAfterGap ? [{ startIndex: index - 1, endIndex: index, color: 'transparent' }] : [],
        ),
      };
    });
  return (
    <LineChart
      dataSet={dataSet}
      width={width}
      height={height}
      maxValue={height}
      xOffset={0}
      xScale={1}
      // LineChart sizes its canvas as spacing times the point count, even when points have an x.
      spacing={width / Math.max(...dataSet.map(({ data }) => data.length))}
      initialSpacing={0}
      endSpacing={0}
      yAxisExtraHeight={TOP_ALIGNMENT_OFFSET}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      hideAxesAndRules
      disableScroll
    />
  );
});
