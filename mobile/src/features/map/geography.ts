import type { Bounds, MapCell } from '@well/domain/map';
import type { Well } from '@well/domain/records';
import { sortBy } from 'es-toolkit';
import type { Coordinates } from '../../platform/map/types.ts';
import { MIN_TOUCH_TARGET_SIZE } from '../../ui/theme/metrics.ts';

const TILE_SIZE_DP = 512;
const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type LocatedWell = Well & Coordinates;

export function hasLocation(well: Well): well is LocatedWell {
  return well.lat !== undefined && well.lon !== undefined;
}

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Requires west <= east. */
export function getCenter([west, south, east, north]: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns the great-circle distance, by the haversine formula. */
function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getCellKey({ cellSizeM, cellId }: MapCell): string {
  return `${cellSizeM}/${cellId}`;
}

export function isWideCell(cell: MapCell): boolean {
  return cell.cellSizeM === 8000;
}

function containsPoint(
  { bounds: [west, south, east, north] }: MapCell,
  point: Coordinates,
): boolean {
  const lon = wrapLongitude(point.lon);
  return lon >= west && lon < east && point.lat >= south && point.lat < north;
}

/** Returns the distance to the cell's centre, or 0 when the cell contains point. */
export function computeCellDistanceM(cell: MapCell, point: Coordinates): number {
  return containsPoint(cell, point) ? 0 : computeDistanceM(point, getCenter(cell.bounds));
}

/** Gives each cell a full touch target, and prefers a 500 m cell to the 8 km cell around it. */
export function findPressedCell(
  cells: MapCell[],
  point: Coordinates,
  zoom: number,
): MapCell | undefined {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(point.lat * RADIANS_PER_DEGREE);
  const metersPerDp = parallelLengthM / (TILE_SIZE_DP * 2 ** zoom);
  const getDistanceM = (cell: MapCell) => computeCellDistanceM(cell, point);
  const candidates = cells.filter(
    (cell) => getDistanceM(cell) <= (metersPerDp * MIN_TOUCH_TARGET_SIZE) / 2,
  );
  return sortBy(candidates, ['cellSizeM', getDistanceM])[0];
}
