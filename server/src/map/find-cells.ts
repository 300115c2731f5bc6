import type { Bounds, MapCellsResponse } from '@well/domain/map';
import { sql } from 'kysely';
import type { Database } from '../database/open-database.ts';

export const MAX_RESPONSE_CELL_COUNT = 500;
const MAX_CANDIDATES_PER_DIRECTION = 1500;
/** Slightly more than the height of an 8 km cell. It bounds the scan of the primary key. */
const MAX_CELL_HEIGHT_DEG = 0.072;

/** Returns an expression that increases with a cell's distance from the centre of the bounds. */
function createDistanceExpression([west, south, east, north]: Bounds) {
  const centerLat = (south + north) / 2;
  const centerLon = (west + east) / 2 + (west > east ? 180 : 0);
  const lonScale = Math.cos((centerLat * Math.PI) / 180);
  const latOffset = sql`((south + north) / 2 - ${centerLat})`;
  // The offset takes the shorter way around the globe.
  const lonOffset = sql`((180 - abs(abs((west + east) / 2 - ${centerLon}) - 180)) * ${lonScale})`;
  return sql`${latOffset} * ${latOffset} + ${lonOffset} * ${lonOffset}`;
}

/** Scans north and south from the centre's latitude, so the cost of sorting stays bounded. */
function selectCandidates(database: Database, [west, south, east, north]: Bounds) {
  const centerLat = (south + north) / 2;
  const cells = database
    .selectFrom('mapCells')
    .selectAll()
    .where('generation', '=', database.selectFrom('mapPublication').select('generation'))
    .where((builder) => {
      const conditions = [builder('east', '>=', west), builder('west', '<=', east)];
      return west > east ? builder.or(conditions) : builder.and(conditions);
    })
    .limit(MAX_CANDIDATES_PER_DIRECTION);
  const northernCells = cells
    .where('south', '>', centerLat)
    .where('south', '<=', north)
    .orderBy('south');
  const southernCells = cells
    .where('south', '<=', centerLat)
    .where('south', '>=', south - MAX_CELL_HEIGHT_DEG)
    .where('north', '>=', south)
    .orderBy('south', 'desc');
  return database
    .selectFrom(northernCells.as('northernCells'))
    .selectAll()
    .unionAll(database.selectFrom(southernCells.as('southernCells')).selectAll());
}

/** Returns the published cells that intersect bounds. Truncation keeps those around the centre. */
export async function findCells(database: Database, bounds: Bounds): Promise<MapCellsResponse> {
  const publishedAt = database.selectFrom('mapPublication').select('publishedAt').$asScalar();
  const rows = await database
    .selectFrom(selectCandidates(database, bounds).as('candidates'))
    .selectAll()
    .select(publishedAt.$notNull().as('updatedAt'))
    .orderBy(createDistanceExpression(bounds))
    .limit(MAX_RESPONSE_CELL_COUNT + 1)
    .execute();

  return {
    cells: rows.slice(0, MAX_RESPONSE_CELL_COUNT).map((row) => ({
      cellId: row.cellId,
      cellSizeM: row.cellSizeM,
      bounds: [row.west, row.south, row.east, row.north],
      count: row.count,
      medianStaticM: row.medianStaticM,
      medianDepthM: row.medianDepthM,
      trendMPerYear: row.trendMPerYear,
      warningShare: row.warningShare,
      updatedAt: row.updatedAt,
    })),
    isTruncated: rows.length > MAX_RESPONSE_CELL_COUNT,
  };
}
