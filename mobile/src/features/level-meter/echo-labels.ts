import type { Echo } from '@well/domain/acoustics';

export const ECHO_LABEL_SIZE = { width: 54, height: 22 };

export type EchoLabel = { kind: Echo['kind']; text: string; x: number; y: number };

function hasOverlap(first: EchoLabel, second: EchoLabel): boolean {
  return (
    Math.abs(first.x - second.x) < ECHO_LABEL_SIZE.width &&
    Math.abs(first.y - second.y) < ECHO_LABEL_SIZE.height
  );
}

/** Drops each label that would cover a more important one: water first, then the taller echo. */
export function removeOverlappingLabels(labels: readonly EchoLabel[]): EchoLabel[] {
  const rankedLabels = [...labels].sort(
    (first, second) =>
      Number(second.kind === 'water') - Number(first.kind === 'water') || first.y - second.y,
  );
  const visibleLabels: EchoLabel[] = [];
  for (const label of rankedLabels) {
    if (!visibleLabels.some((visible) => hasOverlap(visible, label))) visibleLabels.push(label);
  }
  return visibleLabels;
}
