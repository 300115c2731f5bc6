import { COLLECTION_NAMES, PULL_PAGE_SIZE } from '@well/domain/sync';
import { batchArray } from 'rxdb';
import { getRecordStore, type Stores } from '../database/collections.ts';
import type { SyncContext } from './sync-context.ts';

async function markAllPending(stores: Stores): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const store = getRecordStore(stores, collection);
    for (const batch of batchArray(await store.findByFields({}), PULL_PAGE_SIZE)) {
      await store.writeSilently(
        batch.map((previous) => ({
          previous,
          document: { ...previous, syncState: 'pending', uploadState: undefined },
        })),
      );
    }
  }
}

/**
 * Returns true if the server has restored a backup, which voids every acknowledgement and cursor.
 * The epoch is stored last, so an interrupted reset repeats. Must run in a task of the write queue.
 */
export async function adoptEpoch(
  { stores, syncProgress }: SyncContext,
  epoch: string,
): Promise<boolean> {
  const storedEpoch = syncProgress.getProgress().epoch;
  if (storedEpoch === epoch) return false;
  const isRestored = storedEpoch !== undefined;
  if (isRestored) await markAllPending(stores);
  await syncProgress.updateProgress({ epoch, cursors: {} });
  return isRestored;
}
