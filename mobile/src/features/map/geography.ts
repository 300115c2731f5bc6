import type { Bounds, MapCell } from '@well/domain/map';
import type { Well } from '@well/domain/records';
import { minBy } from 'es-toolkit';
import type { Coordinates } from '../../platform/map/types.ts';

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
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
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

/** Returns the smallest cell that contains the point, since 500 m cells lie inside 8 km cells. */
export function findCellAt(cells: MapCell[], point: Coordinates): MapCell | undefined {
  const lon = wrapLongitude(point.lon);
  const containingCells = cells.filter(
    ({ bounds: [west, south, east, north] }) =>
      lon >= west && lon < east && point.lat >= south && point.lat < north,
  );
  return minBy(containingCells, (cell) => cell.cellSizeM);
}
