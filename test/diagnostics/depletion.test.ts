import { describe, expect, it } from 'vitest';
import { buildLevel, evaluateRule } from '../support/diagnostic-inputs.ts';

const DAYS_PER_MONTH = 365.25 / 12;

function buildMonthlyLevels(levelsM) {
  return levelsM.map((levelM, index) => buildLevel(Math.round(index * DAYS_PER_MONTH), levelM));
}

/** A seasonal swing of 4 m, plus one offset per month. */
function buildSeasonalLevels(offsetsM) {
  return buildMonthlyLevels(
    offsetsM.map((offsetM, index) => 12 + 2 * Math.sin((index * Math.PI) / 6) + offsetM),
  );
}

describe('short history', () => {
  it.each([
    [[10, 12], 'insufficient_data'],
    [[10, 10, 10, 10.5, 10.5], 'ok'],
    [[10, 10, 10, 10.6, 10.51], 'watch'],
    [[10, 10, 10, 11.2, 11], 'watch'],
    [[10, 10, 10, 11.2, 11.01], 'warning'],
    [[10, 10, 10, 12], 'insufficient_data'],
    [[10, 10, 10, 10.1, 12], 'warning'],
    [[20, 20.5, 20.9, 21.1], 'warning'],
    [[5, 20, 20.1, 20.2], 'ok'],
  ])('rates the levels %j as %s', (levelsM, expected) => {
    expect(evaluateRule('depletion', buildMonthlyLevels(levelsM)).state).toBe(expected);
  });

  it('counts the readings of one local date once', () => {
    const measurements = [
      '2021-03-01T00:10:00+09:00',
      '2021-03-01T23:50:00+09:00',
      '2021-03-05T12:00:00+09:00',
    ].map((takenAt) => buildLevel(0, 10, { takenAt }));

    expect(evaluateRule('depletion', measurements).reason).toBe('too_few_dates');
  });

  it('prefers the passport level as baseline', () => {
    const diagnosis = evaluateRule('depletion', buildMonthlyLevels([10, 10, 10]), {
      well: { passportStaticLevelM: 8 },
    });

    expect(diagnosis.state).toBe('warning');
  });
});

describe('seasonal history', () => {
  const STABLE_OFFSETS_M = Array(36).fill(0);

  it.each([
    ['a normal dry season', [0, 0, 0, 0], 'ok', 'long_term'],
    ['a year that is 0.7 m deeper', Array(12).fill(0.7), 'watch', 'long_term'],
    ['a year that is 1.5 m deeper', Array(12).fill(1.5), 'warning', 'long_term'],
    ['one deep reading', [0.2, 0, 3], 'ok', 'long_term'],
    ['two deep readings', [3, 2], 'watch', 'sudden_drop'],
    ['an accelerating drop', [0.6, 2], 'warning', 'sudden_drop'],
  ])('rates %s', (_description, offsetsM, state, reason) => {
    const measurements = buildSeasonalLevels([...STABLE_OFFSETS_M, ...offsetsM]);

    expect(evaluateRule('depletion', measurements)).toMatchObject({ state, reason });
  });

  it('detects a slow decline against the first three years', () => {
    const offsetsM = Array.from({ length: 120 }, (_, index) => (0.15 * index) / 12);

    expect(evaluateRule('depletion', buildSeasonalLevels(offsetsM)).state).toBe('warning');
  });
});

describe('dry well', () => {
  const dryReading = buildLevel(0, undefined, { levelStatus: 'dry' });

  it('is a warning from the first reading', () => {
    expect(evaluateRule('depletion', [dryReading]).state).toBe('warning');
  });

  it('ends with a later level', () => {
    expect(evaluateRule('depletion', [dryReading, buildLevel(1, 10)]).reason).toBe('too_few_dates');
  });

  it('does not end with a later level of low confidence', () => {
    const measurements = [dryReading, buildLevel(1, 10, { confidence: 'low' })];

    expect(evaluateRule('depletion', measurements).reason).toBe('dry');
  });
});
