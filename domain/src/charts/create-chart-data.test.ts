import { expect, it } from 'vitest';
import type { DiagnosticInput } from '../diagnostics/index.ts';
import type { Reading } from '../records/index.ts';
import { createChartData, type ChartSeries } from './index.ts';

const getTimeMs = (day: number) => Date.UTC(2020, 0, 1 + day);
const getTimestamp = (day: number) => new Date(getTimeMs(day)).toISOString();
const listValues = (series?: ChartSeries) => series?.points.map(({ value }) => value);

function buildReading(day: number, valueM?: number, overrides: Partial<Reading> = {}): Reading {
  return {
    kind: 'static_level',
    takenAt: getTimestamp(day),
    valueM,
    confidence: 'high',
    turbid: false,
    deleted: false,
    ...overrides,
  };
}

function buildCharts(
  measurements: Reading[],
  { startMs = -Infinity, ...overrides }: Partial<DiagnosticInput> & { startMs?: number } = {},
) {
  const input = {
    well: { totalDepthM: 40 },
    measurements,
    evaluatedAt: getTimestamp(2000),
    ...overrides,
  };
  return createChartData(input, { startMs, endMs: Infinity });
}

it('resolves an unbounded range to the first reading and evaluatedAt', () => {
  const { levels } = buildCharts([
    buildReading(9, 20),
    buildReading(5, 20),
    buildReading(3000, 20),
  ]);

  expect(levels.range).toEqual({ startMs: getTimeMs(5), endMs: getTimeMs(2000) });
});

it('includes the level of a yield test in the dynamic series', () => {
  const { levels } = buildCharts([
    buildReading(2, 25, { kind: 'dynamic_level' }),
    buildReading(1, 24, { kind: 'yield', flowM3h: 2 }),
  ]);

  expect(listValues(levels.series[1])).toEqual([24, 25]);
});

it('computes a specific yield from a static level before the range', () => {
  const measurements = [buildReading(0, 20), buildReading(2, 24, { kind: 'yield', flowM3h: 2 })];

  const { specificYield } = buildCharts(measurements, { startMs: getTimeMs(1) });

  expect(listValues(specificYield.series[0])).toEqual([0.5]);
});

it.each([
  ['static_level', true],
  ['dynamic_level', false],
] as const)('after a dry %s, sets isAfterGap of the static series to %s', (kind, expected) => {
  const { levels } = buildCharts([
    buildReading(0, 20),
    buildReading(1, undefined, { kind, levelStatus: 'dry' }),
    buildReading(2, 21),
  ]);

  expect(levels.series[0]?.points[1]?.isAfterGap).toBe(expected);
});

it.each([
  ['levels', [20.5, 21]],
  ['specificYield', [0.4]],
  ['totalDepth', [39.2, 39]],
] as const)('positions the thresholds of %s at %j', (kind, expected) => {
  const well = {
    totalDepthM: 40,
    passportStaticLevelM: 20,
    passportDynamicLevelM: 24,
    passportFlowM3h: 2,
  };
  const measurements = [
    ...[0, 1, 2].map((day) => buildReading(day, 20.1)),
    buildReading(3, 25, { kind: 'yield', flowM3h: 2 }),
    buildReading(3, 39.5, { kind: 'depth' }),
  ];

  const { thresholds } = buildCharts(measurements, { well })[kind];

  expect(thresholds.map(({ value }) => value)).toEqual(expected);
});

it('omits service events that are deleted or outside the range', () => {
  const serviceEvents = [
    { kind: 'deepening', occurredAt: getTimestamp(0) },
    { kind: 'cleaning', occurredAt: getTimestamp(2) },
    { kind: 'casing_repair', occurredAt: getTimestamp(3), deleted: true },
  ] as const;

  const { totalDepth } = buildCharts([], { serviceEvents, startMs: getTimeMs(1) });

  expect(totalDepth.events.map(({ kind }) => kind)).toEqual(['cleaning']);
});
