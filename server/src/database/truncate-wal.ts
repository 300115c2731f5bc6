import { sql } from 'kysely';
import type { Database } from './open-database.ts';

/**
 * Removes the old page images, which secure_delete does not overwrite, from the write-ahead log.
 * A running backup prevents the truncation, so a scheduled job repeats it.
 */
export async function truncateWal(database: Database): Promise<void> {
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database);
}
