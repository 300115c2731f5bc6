import {
  createTimelines,
  isLevelKind,
  sortByTime,
  type Measurement,
  type PumpingTest,
  type ServiceEvent,
} from '@well/domain/records';
import { findCleaningEffect, listSpecificYields, type CleaningEffect } from '@well/domain/yield';
import type { WellLog } from '../wells/well-loader.tsx';

export type LogEntry = { id: string; timeMs: number } & (
  | { category: 'level' | 'depth' | 'yield'; measurement: Measurement }
  | { category: 'yield'; test: PumpingTest }
  | { category: 'service'; event: ServiceEvent; cleaningEffect: CleaningEffect }
);

function createMeasurementEntry(measurement: Measurement): LogEntry {
  const { id, kind, takenAt } = measurement;
  return {
    id,
    timeMs: Date.parse(takenAt),
    category: isLevelKind(kind) ? 'level' : kind,
    measurement,
  };
}

function createPumpingTestEntry(test: PumpingTest): LogEntry {
  return { id: test.id, timeMs: Date.parse(test.startedAt), category: 'yield', test };
}

function createServiceEntries({ measurements, serviceEvents }: WellLog): LogEntry[] {
  const specificYields = listSpecificYields(
    createTimelines(measurements, { startMs: -Infinity, endMs: Infinity }),
  );
  return serviceEvents.map((event) => ({
    id: event.id,
    timeMs: Date.parse(event.occurredAt),
    category: 'service',
    event,
    cleaningEffect:
      event.kind === 'cleaning' ? findCleaningEffect(event, serviceEvents, specificYields) : {},
  }));
}

/** Returns all records of the log, newest first. */
export function listLogEntries(log: WellLog): LogEntry[] {
  return sortByTime([
    ...createServiceEntries(log),
    ...log.measurements.map(createMeasurementEntry),
    ...log.pumpingTests.map(createPumpingTestEntry),
  ]).reverse();
}
