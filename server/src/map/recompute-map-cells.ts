import { sql } from 'kysely';
import type { Database } from '../database/open-database.ts';
import type { Services } from '../services.ts';
import { aggregateCells } from './aggregate-cells.ts';
import { publishCells } from './publish-cells.ts';
import { readContributions } from './read-contributions.ts';
import type { CellRow } from './tables.ts';
import { runWorker } from './workers/run-worker.ts';

const AGGREGATION_WORKER_URL = new URL('./workers/aggregation-worker.ts', import.meta.url);
/** Leaves one of four cores to the request thread. */
const MAX_SHARD_COUNT = 3;
/** Fewer wells are evaluated in the time that another thread takes to start. */
const WELLS_PER_SHARD = 10_000;

export type MapServices = Pick<Services, 'database' | 'getCurrentTime'>;

async function getShardCount(database: Database): Promise<number> {
  const { wellCount } = await database
    .selectFrom('wells')
    .select((builder) => builder.fn.countAll<number>().as('wellCount'))
    .executeTakeFirstOrThrow();
  return Math.min(Math.ceil(wellCount / WELLS_PER_SHARD), MAX_SHARD_COUNT);
}

async function computeCells(
  database: Database,
  evaluatedAt: string,
  signal?: AbortSignal,
): Promise<CellRow[]> {
  const shardCount = await getShardCount(database);
  if (shardCount === 0) return [];

  const { rows } = await sql<{ file: string }>`PRAGMA database_list`.execute(database);
  const databasePath = rows[0]?.file;
  // Another thread cannot open an in-memory database.
  if (!databasePath) return aggregateCells(await readContributions(database, evaluatedAt));
  return runWorker(AGGREGATION_WORKER_URL, { databasePath, evaluatedAt, shardCount }, signal);
}

export async function recomputeMapCells(
  { database, getCurrentTime }: MapServices,
  signal?: AbortSignal,
): Promise<void> {
  const evaluatedAt = getCurrentTime().toISOString();
  await publishCells(database, await computeCells(database, evaluatedAt, signal), evaluatedAt);
}

/** Publishes once per UTC date: more frequent results would expose individual changes. */
export async function recomputeMapCellsIfDue(
  services: MapServices,
  signal?: AbortSignal,
): Promise<void> {
  const currentDate = services.getCurrentTime().toISOString().slice(0, 10);
  const publication = await services.database
    .selectFrom('mapPublication')
    .select('publishedAt')
    .executeTakeFirst();
  if (publication?.publishedAt.startsWith(currentDate)) return;
  try {
    await recomputeMapCells(services, signal);
  } catch (error) {
    // An aborted run is still due, so the next start repeats it.
    if (!signal?.aborted) throw error;
  }
}
