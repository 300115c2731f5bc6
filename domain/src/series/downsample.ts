import { greatest, groups, least } from 'd3-array';

type Point = { timeMs: number; value: number };

/**
 * Reduces points, ordered by time, to at most maxCount. It keeps the first and the last point, and
 * the minimum and the maximum of each period of equal length.
 */
export function downsampleSeries<Item extends Point>(
  points: readonly Item[],
  maxCount: number,
): Item[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || points.length <= maxCount) return [...points];

  const periodMs = (last.timeMs - first.timeMs + 1) / Math.floor((maxCount - 2) / 2);
  const extremes = groups(points, ({ timeMs }) =>
    Math.floor((timeMs - first.timeMs) / periodMs),
  ).flatMap(([, period]) => [
    least(period, ({ value }) => value),
    greatest(period, ({ value }) => value),
  ]);
  const keptPoints = new Set([first, ...extremes, last]);
  return points.filter((point) => keptPoints.has(point));
}
