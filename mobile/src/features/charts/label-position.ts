import type { ChartLayout, ChartSeries } from '@well/domain/charts';
import { range } from 'es-toolkit';

export const LABEL_SIZE = { width: 52, height: 16 };
const SEARCH_STEP = 8;

function overlapsInterval(coordinates: number[], start: number, length: number): boolean {
  return Math.max(...coordinates) > start && Math.min(...coordinates) < start + length;
}

/** Returns the least x at which a label avoids the bounding box of every line segment, if any. */
export function findLabelX(
  labelY: number,
  series: ChartSeries[],
  { left, width, getX, getY }: ChartLayout,
): number | undefined {
  const occupiedIntervals = series.flatMap(({ points }) =>
    points
      .map((point, index) => [points[index - 1] ?? point, point])
      .filter((segment) =>
        overlapsInterval(
          segment.map(({ value }) => getY(value)),
          labelY,
          LABEL_SIZE.height,
        ),
      )
      .map((segment) => segment.map(({ timeMs }) => getX(timeMs))),
  );
  return range(left, width - LABEL_SIZE.width, SEARCH_STEP).find(
    (x) => !occupiedIntervals.some((interval) => overlapsInterval(interval, x, LABEL_SIZE.width)),
  );
}
