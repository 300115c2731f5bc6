import { sortByTimestamp, type Measurement, type Well } from '../records/index.ts';
import { removeFloatError } from '../units/index.ts';

/** A larger change is more often a typing error, a wrong unit or a wrong echo than real. */
const MAX_PLAUSIBLE_CHANGE_M = 3;

type Reading = Pick<Measurement, 'kind' | 'takenAt' | 'valueM'>;
type PreviousReading = { takenAt: string; valueM: number };

export type PlausibilityWarning = { valueM: number } & (
  | { reason: 'below_bottom'; totalDepthM: number }
  | { reason: 'far_from_previous'; previous: PreviousReading }
);

/** Returns the latest value of the same kind that is not later than the reading. */
export function findPreviousReading(
  reading: Pick<Reading, 'kind' | 'takenAt'>,
  history: readonly Reading[],
): PreviousReading | undefined {
  const timeMs = Date.parse(reading.takenAt);
  const earlierReadings = history.flatMap(({ kind, takenAt, valueM }) =>
    kind === reading.kind && valueM !== undefined && Date.parse(takenAt) <= timeMs
      ? [{ takenAt, valueM }]
      : [],
  );
  return sortByTimestamp(earlierReadings, ({ takenAt }) => takenAt).at(-1);
}

/** Returns why the user must confirm a reading. history must not contain the reading itself. */
export function findPlausibilityWarning(
  reading: Reading,
  { totalDepthM }: Pick<Well, 'totalDepthM'>,
  history: readonly Reading[],
): PlausibilityWarning | undefined {
  const { valueM } = reading;
  if (valueM === undefined) return undefined;
  if (valueM > totalDepthM) return { reason: 'below_bottom', valueM, totalDepthM };
  const previous = findPreviousReading(reading, history);
  if (previous && removeFloatError(Math.abs(valueM - previous.valueM)) > MAX_PLAUSIBLE_CHANGE_M) {
    return { reason: 'far_from_previous', valueM, previous };
  }
  return undefined;
}
