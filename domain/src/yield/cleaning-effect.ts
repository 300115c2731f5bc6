import type { ServiceEvent, TimedValue } from '../records/index.ts';

type TimedEvent = Pick<ServiceEvent, 'kind' | 'occurredAt'>;

/** Specific yields in m³/h per m. Each is absent while no test qualifies. */
export type CleaningEffect = { before?: number; after?: number };

/** Returns the tests next to a cleaning, unless another cleaning or a deepening lies between. */
export function findCleaningEffect(
  cleaning: TimedEvent,
  events: readonly TimedEvent[],
  specificYields: readonly TimedValue[],
): CleaningEffect {
  const cleaningMs = Date.parse(cleaning.occurredAt);
  const boundariesMs = events
    .filter(({ kind }) => kind === 'cleaning' || kind === 'deepening')
    .map(({ occurredAt }) => Date.parse(occurredAt));
  const startMs = Math.max(...boundariesMs.filter((timeMs) => timeMs < cleaningMs));
  const endMs = Math.min(...boundariesMs.filter((timeMs) => timeMs > cleaningMs));
  return {
    before: specificYields.filter(({ timeMs }) => timeMs >= startMs && timeMs < cleaningMs).at(-1)
      ?.value,
    after: specificYields.find(({ timeMs }) => timeMs >= cleaningMs && timeMs < endMs)?.value,
  };
}
