import { COLLECTION_NAMES, type CollectionName, type PullResponse } from '@well/domain/sync';
import { getRecordStore } from '../database/collections.ts';
import type { RecordDocument } from '../database/schemas.ts';
import { applyPurges } from './apply-purges.ts';
import { correctClock } from './clock-correction.ts';
import { adoptEpoch } from './epoch.ts';
import { mergeRecords } from './merge-records.ts';
import type { SyncContext } from './sync-context.ts';

/** Pulls every collection. Returns false if the epoch changed, so that the pull must start over. */
export async function pullRecords(context: SyncContext): Promise<boolean> {
  const { api, stores, syncProgress, writeQueue, getCurrentTime } = context;
  let isClockCorrected = false;

  async function fetchPage(collection: CollectionName): Promise<PullResponse> {
    const since = syncProgress.getProgress().cursors?.[collection] ?? 0;
    const page = await api.requestJson<PullResponse>(
      `/sync/pull?collection=${collection}&since=${since}`,
    );
    if (!isClockCorrected) {
      // Precedes the first merge, which compares the updatedAt of pending writes.
      const receivedAt = getCurrentTime();
      await writeQueue.runTask(() => correctClock(context, page.serverTime, receivedAt));
      isClockCorrected = true;
    }
    return page;
  }

  async function storeCursor(collection: CollectionName, since: number): Promise<void> {
    const { cursors } = syncProgress.getProgress();
    if (since === (cursors?.[collection] ?? 0)) return;
    await syncProgress.updateProgress({ cursors: { ...cursors, [collection]: since } });
  }

  async function pullCollection(collection: CollectionName): Promise<boolean> {
    const changedDocuments: RecordDocument[] = [];
    try {
      for (let hasMore = true; hasMore;) {
        const page = await fetchPage(collection);
        if (await writeQueue.runTask(() => adoptEpoch(context, page.epoch))) return false;
        // These ids may belong to a well that the server purged after this round pulled the wells.
        const hasPurgedRecords = collection !== 'wells' && page.purgedIds.length > 0;
        if (hasPurgedRecords && !(await pullCollection('wells'))) return false;
        await writeQueue.runTask(async () => {
          changedDocuments.push(...(await mergeRecords(context, collection, page.records)));
          await applyPurges(context, collection, page.purgedIds);
          // The cursor is last, so a page that was not stored completely is pulled again.
          await storeCursor(collection, page.nextSince);
        });
        hasMore = page.hasMore;
      }
      return true;
    } finally {
      // One event for all pages: a live query that reloaded for each would do quadratic work.
      if (changedDocuments.length > 0) {
        getRecordStore(stores, collection).emitChanges(changedDocuments);
      }
    }
  }

  for (const collection of COLLECTION_NAMES) {
    if (!(await pullCollection(collection))) return false;
  }
  return true;
}
