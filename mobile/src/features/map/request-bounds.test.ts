import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertToRegion, getRequestBounds } from './request-bounds.ts';

function getLocalBounds(lat: number, lon: number, spanDeg = 0.02) {
  return getRequestBounds({ center: { lat, lon }, latSpanDeg: spanDeg, lonSpanDeg: spanDeg });
}

describe('getRequestBounds', () => {
  it('contains the region', () => {
    const toleranceDeg = 1e-9;
    const coordinate = fc.double({ min: -70, max: 70, noNaN: true });
    const span = fc.double({ min: 0.001, max: 30, noNaN: true });
    fc.assert(
      fc.property(coordinate, coordinate, span, (lat, lon, spanDeg) => {
        const [west, south, east, north] = getLocalBounds(lat, lon, spanDeg);

        const marginDeg = Math.min(lon - west, east - lon, lat - south, north - lat);
        expect(marginDeg).toBeGreaterThan(spanDeg / 2 - toleranceDeg);
      }),
    );
  });

  it('is the same for every centre within a 0.1° square', () => {
    const offset = fc.integer({ min: -499, max: 499 }).map((value) => value / 10_000);
    fc.assert(
      fc.property(offset, offset, (latOffset, lonOffset) => {
        expect(getLocalBounds(52.2 + latOffset, 4.3 + lonOffset)).toEqual([4.2, 52.1, 4.4, 52.3]);
      }),
    );
  });

  it.each([180.04, -179.96])('crosses the antimeridian for east = %d', (east) => {
    const region = convertToRegion([179.96, -17.02, east, -16.98]);

    expect(getRequestBounds(region)).toEqual([179.9, -17.1, -179.9, -16.9]);
  });

  it('limits a region wider than the world', () => {
    expect(getRequestBounds(convertToRegion([-250, -90, 250, 90]))).toEqual([-180, -90, 180, 90]);
  });
});
