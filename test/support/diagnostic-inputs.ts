import { evaluateDiagnostics } from '@well/domain/diagnostics';
import { buildMeasurement, buildWell } from './factories.ts';

const START_MS = Date.parse('2020-01-01T08:00:00Z');
export const ONE_SECOND_IN_DAYS = 1 / 86_400;

/** day counts from the start of the log and may be fractional. */
function getTimestamp(day: number): string {
  return new Date(Math.round(START_MS + day * 86_400_000)).toISOString();
}

export function buildLevel(day: number, valueM: number | undefined, overrides = {}) {
  return buildMeasurement({ takenAt: getTimestamp(day), valueM, ...overrides });
}

export function buildYield(day: number, flowM3h: number, valueM?: number, overrides = {}) {
  return buildLevel(day, valueM, { kind: 'yield', flowM3h, ...overrides });
}

export function buildEvent(day: number, kind: string, overrides = {}) {
  return { kind, occurredAt: getTimestamp(day), ...overrides };
}

export function evaluateRule(
  rule: string,
  measurements,
  { well = {}, serviceEvents = [], day = 4000 } = {},
) {
  const input = {
    well: buildWell(well),
    measurements,
    serviceEvents,
    evaluatedAt: getTimestamp(day),
  };
  return evaluateDiagnostics(input).find((diagnosis) => diagnosis.rule === rule);
}
