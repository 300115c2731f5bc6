import { computeWellValues, type WellValues } from '@well/domain/map';
import type { Measurement, ServiceEvent, Well } from '@well/domain/records';
import { sql } from 'kysely';
import type { Database } from '../database/open-database.ts';
import type { Coordinates } from './grid.ts';
import { getOwnerKey } from './owner-key.ts';

/** Each page is its own read transaction, because a long one blocks the log's checkpoints. */
const WELLS_PER_PAGE = 500;
/** Bounds the memory that one well can take. A well with more records is omitted. */
const MAX_RECORDS_PER_WELL = 50_000;

const WELL_ROW_ID = sql<number>`wells.rowid`;

export type Contribution = Coordinates & { ownerKey: string; values: WellValues };

/** Selects the wells whose rowid modulo count equals index. */
export type Shard = { index: number; count: number };

type WellRow = { ownerId: string; well: string; measurements: string; serviceEvents: string };

function selectRecordsAsJson(table: 'measurements' | 'serviceEvents') {
  return sql<string>`(
    SELECT concat('[', group_concat(content), ']') FROM (
      SELECT content FROM ${sql.table(table)}
      WHERE ownerId = wells.ownerId AND wellId = wells.id
        AND deletedAtMs IS NULL AND content IS NOT NULL
      LIMIT ${MAX_RECORDS_PER_WELL + 1}
    )
  )`;
}

function selectSharedWells(database: Database) {
  return database
    .selectFrom('wells')
    .select([
      WELL_ROW_ID.as('rowId'),
      'ownerId',
      'content as well',
      selectRecordsAsJson('measurements').as('measurements'),
      selectRecordsAsJson('serviceEvents').as('serviceEvents'),
    ])
    .where('deletedAtMs', 'is', null)
    .where('content', 'is not', null)
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('settings')
          .select('settings.id')
          .whereRef('settings.ownerId', '=', 'wells.ownerId')
          .where('settings.id', '=', 'shareToMap')
          .where(sql`json_type(settings.content, '$.value')`, '=', 'true'),
      ),
    )
    .$narrowType<{ well: string }>();
}

function createContribution(row: WellRow, evaluatedAt: string): Contribution | undefined {
  const well = JSON.parse(row.well) as Well;
  const { lat, lon } = well;
  if (well.excludeFromMap || lat === undefined || lon === undefined) return undefined;

  const measurements = JSON.parse(row.measurements) as Measurement[];
  const serviceEvents = JSON.parse(row.serviceEvents) as ServiceEvent[];
  if (Math.max(measurements.length, serviceEvents.length) > MAX_RECORDS_PER_WELL) return undefined;
  const values = computeWellValues({ well, measurements, serviceEvents, evaluatedAt });
  return { lat, lon, ownerKey: getOwnerKey(row.ownerId, well.clientLabel), values };
}

/** Evaluates each well that is shared, located, and neither deleted nor excluded. */
export async function readContributions(
  database: Database,
  evaluatedAt: string,
  shard: Shard = { index: 0, count: 1 },
): Promise<Contribution[]> {
  const pageQuery = selectSharedWells(database)
    .where(sql`${WELL_ROW_ID} % ${shard.count}`, '=', shard.index)
    .orderBy(WELL_ROW_ID)
    .limit(WELLS_PER_PAGE);

  const contributions: Contribution[] = [];
  let lastRowId = 0;
  let previousRowId: number;
  do {
    previousRowId = lastRowId;
    for await (const row of pageQuery.where(WELL_ROW_ID, '>', previousRowId).stream()) {
      lastRowId = row.rowId;
      const contribution = createContribution(row, evaluatedAt);
      if (contribution) contributions.push(contribution);
    }
  } while (lastRowId > previousRowId);
  return contributions;
}
