import { median } from 'simple-statistics';

export type TrackedLevel = { timeMs: number; levelM: number };

const MAX_POINT_COUNT = 240;
/** The latest points, which give the rate and are never thinned. */
const RECENT_POINT_COUNT = 8;
const MIN_SLOPE_COUNT = 3;
/** After a gap in the readings, older points no longer describe the present rate. */
const MAX_RATE_WINDOW_MS = 180_000;

/** Returns the index of the older point whose removal leaves the shortest gap. */
function findDensestIndex(points: readonly TrackedLevel[]): number {
  const gapsMs = points
    .slice(0, -RECENT_POINT_COUNT - 1)
    .map((point, index) => (points[index + 2]?.timeMs ?? Infinity) - point.timeMs);
  return gapsMs.indexOf(Math.min(...gapsMs)) + 1;
}

/** Appends a point. The series keeps its whole time span, but never exceeds MAX_POINT_COUNT. */
export function appendTrackedLevel(
  points: readonly TrackedLevel[],
  point: TrackedLevel,
): TrackedLevel[] {
  const newPoints = [...points, point];
  if (newPoints.length > MAX_POINT_COUNT) newPoints.splice(findDensestIndex(newPoints), 1);
  return newPoints;
}

/**
 * Returns the present rate, positive while the level deepens. It is the median slope between all
 * pairs of recent points (Theil-Sen), so that one wrong echo does not change it.
 */
export function computeLevelRateMPerMin(points: readonly TrackedLevel[]): number | undefined {
  const startTimeMs = (points.at(-1)?.timeMs ?? 0) - MAX_RATE_WINDOW_MS;
  const recentPoints = points
    .slice(-RECENT_POINT_COUNT)
    .filter(({ timeMs }) => timeMs >= startTimeMs);
  const slopes = recentPoints.flatMap((first) =>
    recentPoints
      .filter((second) => second.timeMs > first.timeMs)
      .map((second) => (60_000 * (second.levelM - first.levelM)) / (second.timeMs - first.timeMs)),
  );
  return slopes.length < MIN_SLOPE_COUNT ? undefined : median(slopes);
}
