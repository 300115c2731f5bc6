import type { TimedValue, TimeRange } from '../../records/index.ts';

/**
 * Returns a function that finds the point with the greatest value in an inclusive range. Neither
 * end of the range may decrease between calls. All calls together take linear time.
 */
export function createSlidingMaximum(points: readonly TimedValue[]) {
  // From headIndex on, the queue holds the points that can still be a maximum, greatest first.
  const queue: TimedValue[] = [];
  let headIndex = 0;
  let nextIndex = 0;

  return function findMaximum({ startMs, endMs }: TimeRange): TimedValue | undefined {
    let point = points[nextIndex];
    while (point && point.timeMs <= endMs) {
      while (queue.length > headIndex && (queue.at(-1)?.value ?? Infinity) <= point.value) {
        queue.pop();
      }
      queue.push(point);
      nextIndex += 1;
      point = points[nextIndex];
    }
    while ((queue[headIndex]?.timeMs ?? Infinity) < startMs) headIndex += 1;
    return queue[headIndex];
  };
}
