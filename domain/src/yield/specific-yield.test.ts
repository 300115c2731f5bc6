import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createTimelines, type Reading } from '../records/index.ts';
import { computeSpecificYield, listSpecificYields } from './specific-yield.ts';

const YIELD_TIME = new Date('2026-06-10T10:00:00Z');
const UNBOUNDED_RANGE = { startMs: -Infinity, endMs: Infinity };
const WEEK_MIN = 7 * 24 * 60;

function buildReading(
  kind: Reading['kind'],
  valueM: number | undefined,
  offsetMin: number,
): Reading {
  const takenAt = addMinutes(YIELD_TIME, offsetMin).toISOString();
  return { kind, valueM, takenAt, confidence: 'high', turbid: false, deleted: false };
}

function buildYield(dynamicLevelM?: number, offsetMin = 0): Reading {
  return { ...buildReading('yield', dynamicLevelM, offsetMin), flowM3h: 6 };
}

function computeFromReadings(...readings: Reading[]) {
  const timelines = createTimelines(readings, UNBOUNDED_RANGE);
  return computeSpecificYield(timelines.yield[0]!, timelines);
}

const STATIC_LEVEL = buildReading('static_level', 20, -60);

describe('drawdown', () => {
  it('divides the flow', () => {
    expect(computeFromReadings(STATIC_LEVEL, buildYield(28))).toMatchObject({ value: 0.75 });
  });

  it.each([19, 20, 20.05])('is too small at a dynamic level of %d m', (dynamicLevelM) => {
    expect(computeFromReadings(STATIC_LEVEL, buildYield(dynamicLevelM))).toEqual({
      reason: 'no_drawdown',
    });
  });

  it('is sufficient above 0.05 m', () => {
    expect(computeFromReadings(STATIC_LEVEL, buildYield(20.06))).toMatchObject({
      value: expect.closeTo(100),
    });
  });
});

describe('static level', () => {
  it.each([
    [-WEEK_MIN - 1, { reason: 'no_static_level' }],
    [-WEEK_MIN, { staticLevelM: 20 }],
    [0, { staticLevelM: 20 }],
    [1, { reason: 'no_static_level' }],
  ])('at an offset of %d min gives %o', (offsetMin, expected) => {
    const staticLevel = buildReading('static_level', 20, offsetMin);

    expect(computeFromReadings(staticLevel, buildYield(28))).toMatchObject(expected);
  });

  it('is the latest one before the yield', () => {
    const laterLevel = buildReading('static_level', 22, -40);

    expect(computeFromReadings(laterLevel, STATIC_LEVEL, buildYield(28))).toMatchObject({
      staticLevelM: 22,
    });
  });

  it.each<Partial<Reading>>([
    { confidence: 'low' },
    { levelStatus: 'recovering' },
    { deleted: true },
  ])('is ignored with %o', (overrides) => {
    expect(computeFromReadings({ ...STATIC_LEVEL, ...overrides }, buildYield(28))).toEqual({
      reason: 'no_static_level',
    });
  });
});

describe('dynamic level', () => {
  it('is the valueM of the yield when present', () => {
    const loggedLevel = buildReading('dynamic_level', 25, 0);

    expect(computeFromReadings(STATIC_LEVEL, loggedLevel, buildYield(28))).toMatchObject({
      dynamicLevelM: 28,
    });
  });

  it.each([
    [-31, { reason: 'no_dynamic_level' }],
    [-30, { dynamicLevelM: 25 }],
    [30, { dynamicLevelM: 25 }],
    [31, { reason: 'no_dynamic_level' }],
  ])('at an offset of %d min gives %o', (offsetMin, expected) => {
    const loggedLevel = buildReading('dynamic_level', 25, offsetMin);

    expect(computeFromReadings(STATIC_LEVEL, loggedLevel, buildYield())).toMatchObject(expected);
  });

  it('is the nearer of two logged levels', () => {
    const loggedLevels = [
      buildReading('dynamic_level', 25, -20),
      buildReading('dynamic_level', 26, 5),
    ];

    expect(computeFromReadings(STATIC_LEVEL, ...loggedLevels, buildYield())).toMatchObject({
      dynamicLevelM: 26,
    });
  });
});

it('lists only the yields that have a specific yield', () => {
  const readings = [STATIC_LEVEL, buildYield(28), buildYield(undefined, 10), buildYield(30, 20)];

  const specificYields = listSpecificYields(createTimelines(readings, UNBOUNDED_RANGE));

  expect(specificYields.map(({ value }) => value)).toEqual([0.75, 0.6]);
});
