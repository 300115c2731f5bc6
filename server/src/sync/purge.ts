import { setImmediate } from 'node:timers/promises';
import { belongsToWell, COLLECTION_NAMES, type CollectionName } from '@well/domain/sync';
import type { Transaction } from 'kysely';
import type { DatabaseSchema } from '../database/schema.ts';
import { truncateWal } from '../database/truncate-wal.ts';
import { DAY_MS } from '../durations.ts';
import { deletePhotoFile } from '../photos/storage.ts';
import type { Services } from '../services.ts';
import { getNextChangeTimestamp } from './change-timestamps.ts';
import type { RecordKey } from './tables.ts';

const RETENTION_MS = 30 * DAY_MS;

async function eraseRecord(
  services: Services,
  transaction: Transaction<DatabaseSchema>,
  collection: CollectionName,
  key: RecordKey,
): Promise<void> {
  const timeMs = services.getCurrentTime().getTime();
  const changeTimestamp = await getNextChangeTimestamp(
    transaction,
    collection,
    key.ownerId,
    timeMs,
  );
  await transaction
    .updateTable(collection)
    .set({ content: null, deletedAtMs: null, changeTimestamp })
    .where((builder) => builder.and(key))
    .execute();

  if (collection === 'wells') await eraseWellChildren(services, transaction, key);
  if (collection === 'photos') {
    await transaction
      .deleteFrom('photoFiles')
      .where((builder) => builder.and(key))
      .execute();
    // Precedes the commit, so that the next purge retries after a failure.
    await deletePhotoFile(services, key);
  }
}

async function eraseWellChildren(
  services: Services,
  transaction: Transaction<DatabaseSchema>,
  wellKey: RecordKey,
): Promise<void> {
  for (const collection of COLLECTION_NAMES.filter(belongsToWell)) {
    const keys = await transaction
      .selectFrom(collection)
      .select(['ownerId', 'id'])
      .where('ownerId', '=', wellKey.ownerId)
      .where('wellId', '=', wellKey.id)
      .where('content', 'is not', null)
      .execute();
    for (const key of keys) await eraseRecord(services, transaction, collection, key);
  }
}

/**
 * Returns false if no record is due. The selection is part of the transaction, so a record that a
 * concurrent push has restored is never erased.
 */
function purgeNextRecord(
  services: Services,
  collection: CollectionName,
  cutoffTimeMs: number,
): Promise<boolean> {
  return services.database.transaction().execute(async (transaction) => {
    const key = await transaction
      .selectFrom(collection)
      .select(['ownerId', 'id'])
      .where('deletedAtMs', '<=', cutoffTimeMs)
      .limit(1)
      .executeTakeFirst();
    if (key) await eraseRecord(services, transaction, collection, key);
    return key !== undefined;
  });
}

/**
 * Erases each record whose deletion the server received at least 30 days ago, with a well's children
 * and the photo files. The keys stay, so a stale device cannot write the records again.
 */
export async function purgeDeletedRecords(services: Services): Promise<void> {
  const cutoffTimeMs = services.getCurrentTime().getTime() - RETENTION_MS;
  for (const collection of COLLECTION_NAMES) {
    // SQLite calls are synchronous, so requests are served only if this loop yields.
    while (await purgeNextRecord(services, collection, cutoffTimeMs)) await setImmediate();
  }
  await truncateWal(services.database);
}
