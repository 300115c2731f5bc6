import type { CellSizeM } from '@well/domain/map';

const POLE_TO_POLE_DISTANCE_M = 20_015_000;

export type Coordinates = { lat: number; lon: number };

export type GridCell = {
  cellId: string;
  cellSizeM: CellSizeM;
  west: number;
  south: number;
  east: number;
  north: number;
};

/** Each latitude row has its own column count, so cells stay square and none crosses ±180°. */
export function getGridCell({ lat, lon }: Coordinates, cellSizeM: CellSizeM): GridCell {
  const rowCount = Math.round(POLE_TO_POLE_DISTANCE_M / cellSizeM);
  const rowIndex = Math.min(Math.floor(((lat + 90) / 180) * rowCount), rowCount - 1);
  const centerLatRad = ((rowIndex + 0.5) / rowCount - 0.5) * Math.PI;
  const columnCount = Math.round(2 * rowCount * Math.cos(centerLatRad));
  const columnIndex = Math.floor(((lon + 180) / 360) * columnCount) % columnCount;
  return {
    cellId: `${columnIndex}_${rowIndex}`,
    cellSizeM,
    west: (columnIndex / columnCount) * 360 - 180,
    south: (rowIndex / rowCount) * 180 - 90,
    east: ((columnIndex + 1) / columnCount) * 360 - 180,
    north: ((rowIndex + 1) / rowCount) * 180 - 90,
  };
}
