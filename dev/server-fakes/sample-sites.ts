import type { CellSizeM } from '@well/domain/map';
import { getGridCell, type Coordinates } from '../../server/src/map/grid.ts';

/** A site whose trendMPerYear is null gets too few readings for a trend. */
export type SampleSite = Coordinates & { levelM: number; trendMPerYear: number | null };

/** The GPS fix of dev/fakes/fake-location.ts. */
const VILLAGE_CENTER = { lat: 52.20534, lon: 0.12181 };

const VILLAGE_CELLS: [columnOffset: number, rowOffset: number, trendMPerYear: number | null][] = [
  [-2, 2, -0.4],
  [-1, 2, 0],
  [2, 2, 0],
  [-2, 1, -0.3],
  [-1, 1, 0],
  [0, 1, 0.3],
  [-3, 0, -0.5],
  [-1, 0, 0],
  [0, 0, 0.6],
  [1, 0, 0.3],
  [0, -1, 0.4],
  [1, -1, 0.9],
  [2, -1, null],
  [-2, -2, -0.3],
  [2, -2, 0],
];

/** The first two lie at the second and third sample well. */
const WIDER_AREAS: SampleSite[] = [
  { lat: 52.2941, lon: 0.3127, levelM: 40, trendMPerYear: 0.7 },
  { lat: 52.3518, lon: 0.0842, levelM: 5, trendMPerYear: 0 },
  { lat: 52.12, lon: 0.02, levelM: 26, trendMPerYear: -0.3 },
];

/** A 500 m cell at the first sample well. */
const HAMLET: SampleSite = { lat: 52.1872, lon: 0.1593, levelM: 20, trendMPerYear: 0.3 };

/** Spreads wellCount sites along the diagonal of the cell, with the values of site as medians. */
function fillCell(site: SampleSite, cellSizeM: CellSizeM, wellCount: number): SampleSite[] {
  const { west, south, east, north } = getGridCell(site, cellSizeM);
  return Array.from({ length: wellCount }, (_, index) => {
    const fraction = (index + 0.5) / wellCount;
    return {
      lat: south + fraction * (north - south),
      lon: west + fraction * (east - west),
      levelM: site.levelM + 2 * (fraction - 0.5),
      trendMPerYear: site.trendMPerYear === null ? null : site.trendMPerYear * (fraction + 0.5),
    };
  });
}

export function listSampleSites(): SampleSite[] {
  const { west, south, east, north } = getGridCell(VILLAGE_CENTER, 500);
  const villageSites = VILLAGE_CELLS.flatMap(([columnOffset, rowOffset, trendMPerYear], index) => {
    const lat = VILLAGE_CENTER.lat + rowOffset * (north - south);
    const lon = VILLAGE_CENTER.lon + columnOffset * (east - west);
    const levelM = 18 + 2 * columnOffset - rowOffset;
    return fillCell({ lat, lon, levelM, trendMPerYear }, 500, 4 + (index % 5));
  });
  return [
    ...villageSites,
    ...fillCell(HAMLET, 500, 4),
    ...WIDER_AREAS.flatMap((site) => fillCell(site, 8000, 5)),
  ];
}
