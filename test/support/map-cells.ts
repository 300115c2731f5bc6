import type { MapCell } from '@well/domain/map';

/** The corner of the cell that contains the simulated GPS fix. */
const ORIGIN = { lat: 52.203, lon: 0.118 };
const CELL_HEIGHT_DEG = 0.0045;
const CELL_WIDTH_DEG = 0.0073;

/** columnOffset and rowOffset count 500 m steps east and north of the simulated GPS fix. */
export function buildMapCell({
  columnOffset = 0,
  rowOffset = 0,
  cellSizeM = 500,
  ...overrides
}: Partial<MapCell> & { columnOffset?: number; rowOffset?: number } = {}): MapCell {
  const west = ORIGIN.lon + columnOffset * CELL_WIDTH_DEG;
  const south = ORIGIN.lat + rowOffset * CELL_HEIGHT_DEG;
  const scale = cellSizeM / 500;
  return {
    cellId: `${columnOffset}_${rowOffset}`,
    cellSizeM,
    bounds: [west, south, west + scale * CELL_WIDTH_DEG, south + scale * CELL_HEIGHT_DEG],
    count: 7,
    medianStaticM: 18,
    medianDepthM: 45,
    trendMPerYear: 0.6,
    warningShare: 0.5,
    updatedAt: '2027-01-08T03:00:00.000Z',
    ...overrides,
  };
}
