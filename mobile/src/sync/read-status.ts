import { COLLECTION_NAMES } from '@well/domain/sync';
import {
  countRecordsAfterDeletion,
  findDeletedWellIds,
  findOrphanedWells,
} from './deleted-wells.ts';
import type { SyncContext } from './sync-context.ts';
import type { OrphanedWell, RejectedRecord, SyncStatus } from './types.ts';
import {
  countUnsyncedRecords,
  findPendingUploads,
  findUnsyncedDocuments,
} from './unsynced-records.ts';

export type StoredStatus = Omit<SyncStatus, 'activity'>;

async function describeOrphanedWells(context: SyncContext): Promise<OrphanedWell[]> {
  const wells = [...(await findOrphanedWells(context)).values()];
  if (wells.length === 0) return [];
  const counts = await countUnsyncedRecords(context);
  return Promise.all(
    wells.map(async (well) => ({
      wellId: well.id,
      name: well.record.name,
      // The minimum of 1 stands for the well itself, when none of its records counts.
      recordCount:
        counts.get(well.id) ?? Math.max(1, await countRecordsAfterDeletion(context, well)),
    })),
  );
}

/** Must run in a task of the write queue, so that all queries see the same state. */
export async function readStatus(context: SyncContext): Promise<StoredStatus> {
  const pendingIds = new Set<string>();
  const rejectedRecords: RejectedRecord[] = [];
  for (const collection of COLLECTION_NAMES) {
    for (const document of await findUnsyncedDocuments(context, collection)) {
      const { id, syncState, rejectionMessage: message = '' } = document;
      const wellId = collection === 'settings' ? undefined : document.wellId;
      pendingIds.add(id);
      if (syncState === 'rejected') rejectedRecords.push({ collection, id, wellId, message });
    }
  }

  const failedUploads = new Map<string, 'quota_exceeded' | 'other'>();
  const deletedWellIds = await findDeletedWellIds(context);
  for (const { id, wellId, uploadState } of await findPendingUploads(context)) {
    if (deletedWellIds.has(wellId)) continue;
    pendingIds.add(id);
    if (uploadState === 'quota_exceeded' || uploadState === 'other') {
      failedUploads.set(id, uploadState);
    }
  }

  return {
    pendingIds,
    failedUploads,
    rejectedRecords,
    orphanedWells: await describeOrphanedWells(context),
    lastSyncedAt: context.syncProgress.getProgress().lastSyncedAt,
  };
}
