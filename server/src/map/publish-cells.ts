import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { Database } from '../database/open-database.ts';
import type { CellRow } from './tables.ts';

/** SQLite calls are synchronous, so requests are served between batches of this size. */
const BATCH_SIZE = 250;

async function deleteOtherGenerations(database: Database, generation: number): Promise<void> {
  // Unlike !=, the two comparisons use the primary key.
  const deleteBatch = sql`
    DELETE FROM mapCells WHERE (generation, south, west, cellSizeM) IN (
      SELECT generation, south, west, cellSizeM FROM mapCells
      WHERE generation < ${generation} OR generation > ${generation}
      LIMIT ${BATCH_SIZE}
    )`;
  while ((await deleteBatch.execute(database)).numAffectedRows) await setImmediate();
}

/** Writes cells as a new generation, then switches to it atomically. Calls must not overlap. */
export async function publishCells(
  database: Database,
  cells: CellRow[],
  publishedAt: string,
): Promise<void> {
  const previous = await database.selectFrom('mapPublication').selectAll().executeTakeFirst();
  const previousGeneration = previous?.generation ?? 0;
  // An interrupted run leaves a partial generation.
  await deleteOtherGenerations(database, previousGeneration);

  const generation = previousGeneration + 1;
  for (const batch of chunk(cells, BATCH_SIZE)) {
    const rows = batch.map((cell) => ({ ...cell, generation }));
    await database.insertInto('mapCells').values(rows).execute();
    await setImmediate();
  }
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('mapPublication').execute();
    await transaction.insertInto('mapPublication').values({ generation, publishedAt }).execute();
  });
  await deleteOtherGenerations(database, generation);
}
