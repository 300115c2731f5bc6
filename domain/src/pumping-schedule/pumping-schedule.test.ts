import { describe, expect, it } from 'vitest';
import {
  findIntakeWarning,
  findLatestGap,
  getNextReadingS,
  getRecoveryStatus,
  insertReading,
  isPlausibleLevel,
  type TestProgress,
} from './index.ts';

/** The static level is 20 m. */
function buildProgress(
  levelByElapsedS: Record<number, number>,
  overrides: Partial<TestProgress> = {},
): TestProgress {
  return {
    staticLevelM: 20,
    flowM3h: 3,
    casingDiameterMm: 150,
    plannedDurationS: 7200,
    readings: Object.entries(levelByElapsedS).map(([elapsedS, levelM]) => ({
      elapsedS: Number(elapsedS),
      levelM,
      method: 'manual',
      isExcluded: false,
    })),
    ...overrides,
  };
}

describe('getNextReadingS', () => {
  it.each([
    [33, 60],
    [603, 720],
    [3603, 4500],
    [14_403, 18_000],
  ])('follows a reading at %d s with one at %d s', (elapsedS, expectedS) => {
    expect(getNextReadingS(buildProgress({ [elapsedS]: 21 }))).toBe(expectedS);
  });

  it('restarts the schedule when the pump stops', () => {
    expect(getNextReadingS(buildProgress({ 7203: 23 }, { pumpingDurationS: 7209.6 }))).toBe(7240);
  });

  it('skips a failed reading', () => {
    expect(getNextReadingS(buildProgress({ 603: 22 }), 740)).toBe(900);
  });

  it('schedules a confirmation one minute after 90 % recovery', () => {
    expect(getNextReadingS(buildProgress({ 600: 23, 4200: 20.2 }, { pumpingDurationS: 600 }))).toBe(
      4260,
    );
  });
});

describe('isPlausibleLevel', () => {
  it.each([
    ['a continued fall', 22.1, true],
    ['scatter', 21.95, true],
    ['a rise during pumping', 21, false],
    ['an accelerating fall', 24, false],
    ['a fitting above the static level', 12, false],
    ['a level below the bottom', 44, false],
  ])('classifies %s to %d m as %s', (_, levelM, expected) => {
    const test = buildProgress({ 480: 21.9, 600: 22 });
    expect(isPlausibleLevel(test, { elapsedS: 720, levelM }, 40)).toBe(expected);
  });

  it('rejects a first reading that the flow cannot explain', () => {
    expect(isPlausibleLevel(buildProgress({}), { elapsedS: 30, levelM: 30 }, 40)).toBe(false);
  });

  it.each([20, 32])('accepts the true level after a stored outlier of %d m', (outlierM) => {
    const test = buildProgress({ 480: 21.9, 600: outlierM });
    expect(isPlausibleLevel(test, { elapsedS: 720, levelM: 22.1 }, 40)).toBe(true);
  });

  it('accepts a recovery that starts below a final reading taken long before the stop', () => {
    const test = buildProgress({ 600: 21 }, { pumpingDurationS: 1800 });
    expect(isPlausibleLevel(test, { elapsedS: 1830, levelM: 22 }, 40)).toBe(true);
  });

  it('rejects a fall during recovery', () => {
    const test = buildProgress({ 600: 23, 630: 22, 660: 21.5 }, { pumpingDurationS: 600 });
    expect(isPlausibleLevel(test, { elapsedS: 690, levelM: 22.6 }, 40)).toBe(false);
  });
});

describe('findLatestGap', () => {
  it('ignores slightly late readings', () => {
    expect(findLatestGap(buildProgress({ 45: 21, 70: 21.2 }), 100)).toBeUndefined();
  });

  it('reports an interval that is still open', () => {
    expect(findLatestGap(buildProgress({ 33: 21 }), 900)).toEqual({ startS: 33, endS: 900 });
  });

  it('keeps the gap after the readings resume', () => {
    expect(findLatestGap(buildProgress({ 33: 21, 903: 22 }), 950)).toEqual({
      startS: 33,
      endS: 903,
    });
  });
});

describe('findIntakeWarning', () => {
  it('predicts the arrival of a falling level', () => {
    expect(findIntakeWarning(buildProgress({ 480: 24, 600: 25 }), 29)).toEqual({
      type: 'approaching',
      arrivalS: 1080,
    });
  });

  it.each([
    [26, { type: 'near' }],
    [27, undefined],
  ])('evaluates a steady level of 25 m against an intake at %d m', (intakeM, expected) => {
    expect(findIntakeWarning(buildProgress({ 480: 25, 600: 25 }), intakeM)).toEqual(expected);
  });

  it('ignores scatter between two close readings', () => {
    expect(findIntakeWarning(buildProgress({ 480: 25, 600: 25, 606: 25.04 }), 28)).toBeUndefined();
  });

  it('ends when the pump stops', () => {
    expect(
      findIntakeWarning(buildProgress({ 600: 25 }, { pumpingDurationS: 610 }), 25.5),
    ).toBeUndefined();
  });
});

describe('getRecoveryStatus', () => {
  it.each([
    [21, 20.3, 'unconfirmed'],
    [20.1, 20.9, 'incomplete'],
    [20.3, 20.3, 'complete'],
  ])('classifies %d m then %d m after 3 m of drawdown as %s', (firstM, secondM, expected) => {
    const test = buildProgress({ 600: 23, 900: firstM, 960: secondM }, { pumpingDurationS: 600 });
    expect(getRecoveryStatus(test)).toBe(expected);
  });
});

describe('insertReading', () => {
  it('keeps a correction when the original write is repeated', () => {
    const { readings } = buildProgress({ 30: 21 });
    const original = { elapsedS: 30, levelM: 12, method: 'manual', isExcluded: false } as const;
    expect(insertReading(readings, original)).toEqual(readings);
  });
});
