import { computeWellValues } from '@well/domain/map';
import type { Measurement } from '@well/domain/records';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildWell } from '../../support/factories.ts';
import { START_TIME_MS } from '../support/sync-context.ts';
import { buildLevel } from './map-context.ts';

const well = buildWell();

function computeValues(measurements: Measurement[]) {
  return computeWellValues({
    well,
    measurements,
    evaluatedAt: new Date(START_TIME_MS).toISOString(),
  });
}

/** Returns a level every 30 days, with a seasonal range of 2 m. */
function buildSeasonalLog(durationDays: number, phaseDays: number, trendMPerYear: number) {
  return range(0, durationDays, 30).map((ageDays) => {
    const seasonM = Math.sin((2 * Math.PI * (ageDays + phaseDays)) / 365.25);
    return buildLevel(well.id, ageDays, 20 + seasonM - (trendMPerYear * ageDays) / 365.25);
  });
}

it('finds the trend within 0.1 m a year under a season of any phase', () => {
  const property = fc.property(
    fc.integer({ min: 430, max: 1800 }),
    fc.nat(365),
    fc.constantFrom(-0.5, 0, 0.3, 1),
    (durationDays, phaseDays, expectedTrend) => {
      const { trendMPerYear = NaN } = computeValues(
        buildSeasonalLog(durationDays, phaseDays, expectedTrend),
      );

      expect(Math.abs(trendMPerYear - expectedTrend)).toBeLessThan(0.1);
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([100, 200, 340])('reports no trend for a log of %i days', (durationDays) => {
  expect(computeValues(buildSeasonalLog(durationDays, 0, 0)).trendMPerYear).toBeUndefined();
});

it('takes only the depth from a log that ended more than a year ago', () => {
  const levels = [30, 25, 20, 15].map((valueM, index) =>
    buildLevel(well.id, 400 + 365 * index, valueM),
  );

  expect(computeValues(levels)).toEqual({ depthM: 40, hasWarning: false });
});

it.each<Partial<Measurement>>([
  { confidence: 'low' },
  { levelStatus: 'recovering' },
  { kind: 'dynamic_level' },
  { deleted: true },
])('ignores a level with %j', (overrides) => {
  const levels = [buildLevel(well.id, 1, 12), { ...buildLevel(well.id, 0, 30), ...overrides }];

  expect(computeValues(levels).staticM).toBe(12);
});
