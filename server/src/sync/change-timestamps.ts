import type { CollectionName } from '@well/domain/sync';
import type { Transaction } from 'kysely';
import type { DatabaseSchema } from '../database/schema.ts';

/**
 * Returns currentTimeMs, or the owner's latest change timestamp plus 1 if that is greater. The purge
 * keeps every row, so the result increases even when the clock goes back.
 */
export async function getNextChangeTimestamp(
  transaction: Transaction<DatabaseSchema>,
  collection: CollectionName,
  ownerId: string,
  currentTimeMs: number,
): Promise<number> {
  const latestRow = await transaction
    .selectFrom(collection)
    .select('changeTimestamp')
    .where('ownerId', '=', ownerId)
    .orderBy('changeTimestamp', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Math.max(currentTimeMs, (latestRow?.changeTimestamp ?? 0) + 1);
}
