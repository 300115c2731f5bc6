import type { RxDatabase } from 'rxdb';
import type { Services } from '../platform/services.ts';
import { openStores } from './collections.ts';
import { createPhotoFiles } from './photo-files.ts';
import { createRecordClock } from './record-clock.ts';
import { createSummaryCache } from './summary-cache.ts';
import { loadSyncProgress } from './sync-progress.ts';
import { createTaskQueue } from './task-queue.ts';

/** One user's data on this device. The repositories and the sync engine share it. */
export type Replica = Awaited<ReturnType<typeof openReplica>>;

export async function openReplica(
  rxDatabase: RxDatabase,
  services: Pick<Services, 'getCurrentTime' | 'generateId' | 'logError' | 'photoFiles'>,
  userId?: string,
) {
  const stores = await openStores(rxDatabase);
  const syncProgress = await loadSyncProgress(stores.syncProgress);
  return {
    stores,
    syncProgress,
    // Every write runs in this queue, so no read-modify-write sequence interleaves with another.
    writeQueue: createTaskQueue(),
    summaryCache: createSummaryCache(stores, services),
    recordClock: createRecordClock(syncProgress, services),
    photoFiles: createPhotoFiles(services.photoFiles.getDirectory(userId)),
    generateId: services.generateId,
  };
}
