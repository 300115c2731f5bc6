import type { CollectionName } from '@well/domain/sync';
import { reassignPurgedIds } from '../database/archive/reassign-ids.ts';
import { getRecordStore } from '../database/collections.ts';
import { purgeOrphanedPhotoFiles, purgeWell } from '../database/purge.ts';
import { findOrphanedWells } from './deleted-wells.ts';
import type { SyncContext } from './sync-context.ts';
import { countUnsyncedRecords } from './unsynced-records.ts';

async function purgeWells(context: SyncContext, ids: string[]): Promise<void> {
  const { stores } = context;
  const unsyncedCounts = await countUnsyncedRecords(context);
  for (const well of await stores.wells.findByIds(ids)) {
    const hasUnsyncedData = well.syncState !== 'synced' || unsyncedCounts.has(well.id);
    if (well.orphanState !== undefined || (!well.isDeleted && hasUnsyncedData)) {
      await stores.wells.writeDocuments([
        { previous: well, document: { ...well, isDeleted: true, orphanState: 'purged' } },
      ]);
    } else {
      await purgeWell(stores, well.id);
    }
  }
}

async function purgeRecords(context: SyncContext, collection: CollectionName, ids: string[]) {
  const store = getRecordStore(context.stores, collection);
  const orphanedWells = await findOrphanedWells(context);
  const documents = (await store.findByIds(ids)).filter(
    ({ wellId }) => orphanedWells.get(wellId)?.orphanState !== 'purged',
  );
  await context.summaryCache.invalidateSummaries([
    ...new Set(documents.map(({ wellId }) => wellId)),
  ]);
  await store.purgeDocuments(documents);
}

/**
 * Erases what the server has erased, except for an orphaned well and the records purged with it.
 * Must run in a task of the write queue.
 */
export async function applyPurges(
  context: SyncContext,
  collection: CollectionName,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await reassignPurgedIds(context, collection, ids);
  if (collection === 'wells') await purgeWells(context, ids);
  else await purgeRecords(context, collection, ids);
  await purgeOrphanedPhotoFiles(context.stores, context.photoFiles);
}
