import type { Bounds } from '@well/domain/map';
import { round } from 'es-toolkit';
import type { Coordinates } from '../../platform/map/types.ts';
import { getCenter, wrapLongitude } from './geography.ts';

/** About 11 km of latitude: the finest position that a request reveals. */
const GRID_STEP_DEG = 0.1;

export type Region = { center: Coordinates; latSpanDeg: number; lonSpanDeg: number };

export function convertToRegion([west, south, east, north]: Bounds): Region {
  const unwrappedEast = east < west ? east + 360 : east;
  return {
    center: getCenter([west, south, unwrappedEast, north]),
    latSpanDeg: north - south,
    lonSpanDeg: unwrappedEast - west,
  };
}

export function expandRegion(
  { center, latSpanDeg, lonSpanDeg }: Region,
  minSpanDeg: number,
): Region {
  return {
    center,
    latSpanDeg: Math.max(latSpanDeg, minSpanDeg),
    lonSpanDeg: Math.max(lonSpanDeg, minSpanDeg),
  };
}

/**
 * Rounds the centre and the span separately. Rounding each edge would reveal that the centre of
 * a small region is close to a grid line whenever the region crosses one.
 */
function roundOutward(centerDeg: number, spanDeg: number): [minDeg: number, maxDeg: number] {
  const centerIndex = Math.round(centerDeg / GRID_STEP_DEG);
  const stepCount = Math.ceil((spanDeg / GRID_STEP_DEG + 1) / 2);
  return [(centerIndex - stepCount) * GRID_STEP_DEG, (centerIndex + stepCount) * GRID_STEP_DEG];
}

/** Returns a bbox that contains region and hides its centre, which is often a well or a GPS fix. */
export function getRequestBounds({ center, latSpanDeg, lonSpanDeg }: Region): Bounds {
  const [south, north] = roundOutward(center.lat, latSpanDeg);
  const [west, east] = roundOutward(center.lon, lonSpanDeg);
  const hasAllLongitudes = round(east - west, 1) >= 360;
  return [
    hasAllLongitudes ? -180 : round(wrapLongitude(west), 1),
    Math.max(-90, round(south, 1)),
    hasAllLongitudes ? 180 : round(wrapLongitude(east), 1),
    Math.min(90, round(north, 1)),
  ];
}
