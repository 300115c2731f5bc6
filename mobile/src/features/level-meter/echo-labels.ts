import type { Echo } from '@well/domain/acoustics';
import { clampToRange } from '@well/domain/records';

export const ECHO_LABEL_SIZE = { width: 54, height: 22 };
const HALF_WIDTH = ECHO_LABEL_SIZE.width / 2;

export type EchoLabel = { kind: Echo['kind']; text: string; x: number; y: number };

function hasOverlap(first: EchoLabel, second: EchoLabel): boolean {
  return (
    Math.abs(first.x - second.x) < ECHO_LABEL_SIZE.width &&
    Math.abs(first.y - second.y) < ECHO_LABEL_SIZE.height
  );
}

/** Returns an x at which the peak of a taller neighbouring echo does not cross the label. */
function findClearX(label: EchoLabel, labels: readonly EchoLabel[]): number {
  const neighbour = labels.find(({ x, y }) => y < label.y && Math.abs(x - label.x) < HALF_WIDTH);
  return neighbour ? neighbour.x + Math.sign(label.x - neighbour.x) * HALF_WIDTH : label.x;
}

/** Fits labels into the plot. Of two that overlap, it keeps the water label, or else the taller echo. */
export function arrangeLabels(labels: readonly EchoLabel[], plotWidth: number): EchoLabel[] {
  const xRange = { min: HALF_WIDTH, max: plotWidth - HALF_WIDTH };
  const rankedLabels = labels
    .map((label) => ({ ...label, x: clampToRange(findClearX(label, labels), xRange) }))
    .sort(
      (first, second) =>
        Number(second.kind === 'water') - Number(first.kind === 'water') || first.y - second.y,
    );
  const visibleLabels: EchoLabel[] = [];
  for (const label of rankedLabels) {
    if (!visibleLabels.some((visible) => hasOverlap(visible, label))) visibleLabels.push(label);
  }
  return visibleLabels;
}
