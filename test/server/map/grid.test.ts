import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getGridCell } from '../../../server/src/map/grid.ts';

const METERS_PER_DEGREE = (6_371_000 * Math.PI) / 180;
const TOLERANCE_DEG = 1e-9;

const createPointArbitrary = (maxLat: number) =>
  fc.record({
    lat: fc.integer({ min: -maxLat * 1e6, max: maxLat * 1e6 }).map((value) => value / 1e6),
    lon: fc.oneof(
      fc.integer({ min: -180e6, max: 180e6 }).map((value) => value / 1e6),
      fc.constantFrom(-180, -179.9999, 179.9999, 180),
    ),
  });

describe.each([500, 8000] as const)('the %i m grid', (cellSizeM) => {
  it('keeps every side within 1 % up to 85° latitude', () => {
    const property = fc.property(createPointArbitrary(85), (point) => {
      const { west, south, east, north } = getGridCell(point, cellSizeM);
      const widthsDeg = [south, north].map(
        (lat) => (east - west) * Math.cos((lat * Math.PI) / 180),
      );

      for (const sideDeg of [north - south, ...widthsDeg]) {
        expect(Math.abs((sideDeg * METERS_PER_DEGREE) / cellSizeM - 1)).toBeLessThan(0.01);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it('returns a cell that contains the point', () => {
    const property = fc.property(createPointArbitrary(90), (point) => {
      const { west, south, east, north } = getGridCell(point, cellSizeM);
      const lon = point.lon === 180 ? -180 : point.lon;

      expect(Math.max(west - lon, lon - east, south - point.lat, point.lat - north)).toBeLessThan(
        TOLERANCE_DEG,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
