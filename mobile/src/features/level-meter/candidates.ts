import type { LevelReading, SuccessfulEstimate } from '@well/domain/acoustics';
import type { PlottedEcho } from './echo-plot.tsx';

/** A candidate's median level and its peak in the trace differ by less than this. */
const SAME_ECHO_TOLERANCE_M = 0.3;

export function getCandidateName(index: number): string {
  return `Echo ${index === 0 ? 'A' : 'B'}`;
}

/** The previous level only orders the candidates. The user still has to pick one. */
export function orderCandidates(
  candidates: LevelReading[],
  previousLevelM: number | undefined,
): LevelReading[] {
  if (previousLevelM === undefined) return candidates;
  return [...candidates].sort(
    (first, second) =>
      Math.abs(first.levelM - previousLevelM) - Math.abs(second.levelM - previousLevelM),
  );
}

/** Returns the estimate's echoes, with each candidate's name in place of "Water" or "Fitting". */
export function nameCandidateEchoes(
  { echoes }: SuccessfulEstimate,
  candidates: LevelReading[],
): PlottedEcho[] {
  return echoes.map((echo) => {
    const index = candidates.findIndex(
      ({ levelM }) => Math.abs(levelM - echo.depthM) < SAME_ECHO_TOLERANCE_M,
    );
    return index < 0 ? echo : { ...echo, kind: 'water', name: getCandidateName(index) };
  });
}
