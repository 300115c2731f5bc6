/** West, south, east and north, in degrees. west exceeds east across the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export type CellSizeM = 500 | 8000;

/** The published, rounded values of one grid cell. */
export type MapCell = {
  /** "x_y". It is unique together with cellSizeM. */
  cellId: string;
  cellSizeM: CellSizeM;
  bounds: Bounds;
  count: number;
  /** Null when fewer than three owners have a level. */
  medianStaticM: number | null;
  medianDepthM: number;
  /** Positive when the level deepens. Null when fewer than three owners have a trend. */
  trendMPerYear: number | null;
  warningShare: 0.25 | 0.5 | 0.75;
  updatedAt: string;
};

/** The response of GET /map/cells?bbox=west,south,east,north. */
export type MapCellsResponse = {
  cells: MapCell[];
  /** True when the area holds more cells than one response may. */
  isTruncated: boolean;
};
