import { COLLECTION_NAMES } from '@well/domain/sync';
import { filter, merge, ReplaySubject, type Observable } from 'rxjs';
import { getRecordStore, type Stores } from '../database/collections.ts';
import type { Database } from '../database/types.ts';
import type { Services } from '../platform/services.ts';
import { createAbortableApi } from './abortable-api.ts';
import type { ApiClient } from './api-client.ts';
import { resolveOrphanedWell } from './orphaned-wells.ts';
import { transferPhotos } from './photo-transfer.ts';
import { readStatus, type StoredStatus } from './read-status.ts';
import { replicateRecords } from './replicate-records.ts';
import { createScheduler, type AttemptResult } from './scheduler.ts';
import type { SyncContext } from './sync-context.ts';
import type { SyncEngine, SyncStatus } from './types.ts';

type SyncEngineOptions = Pick<Services, 'network' | 'getCurrentTime' | 'logError'> & {
  database: Database;
  api: ApiClient;
};

function observeLocalWrites(stores: Stores): Observable<unknown> {
  const changes = COLLECTION_NAMES.map((collection) =>
    getRecordStore(stores, collection).observeChanges(),
  );
  return merge(...changes).pipe(
    filter((documents) => documents.some(({ syncState }) => syncState === 'pending')),
  );
}

/** Syncs at once, shortly after each local write, on reconnect and on syncNow. */
export function createSyncEngine({
  database,
  api,
  network,
  getCurrentTime,
  logError,
}: SyncEngineOptions): SyncEngine {
  const closeController = new AbortController();
  const context: SyncContext = {
    ...database.replica,
    api: createAbortableApi(api, closeController.signal),
    getCurrentTime,
    logError,
  };
  const { stores, writeQueue, syncProgress } = context;
  const statuses = new ReplaySubject<SyncStatus>(1);
  const scheduler = createScheduler(runAttempt);
  let activity: SyncStatus['activity'] = 'syncing';
  let storedStatus: StoredStatus | undefined;
  let hasNewWrites = false;

  async function publishStatus(): Promise<void> {
    if (closeController.signal.aborted) return;
    try {
      storedStatus = await writeQueue.runTask(() => readStatus(context));
    } catch (error) {
      logError(error);
      activity = 'failed';
    }
    if (storedStatus) statuses.next({ ...storedStatus, activity });
  }

  async function syncRecords(): Promise<void> {
    hasNewWrites = false;
    await replicateRecords(context);
    await publishStatus();
  }

  async function syncRecordsAndPhotos(): Promise<AttemptResult> {
    activity = 'syncing';
    await publishStatus();
    try {
      await syncRecords();
      await transferPhotos(context, async () => {
        // A new measurement does not wait for a long series of photo transfers.
        if (hasNewWrites) await syncRecords();
      });
      const lastSyncedAt = getCurrentTime().toISOString();
      await writeQueue.runTask(() => syncProgress.updateProgress({ lastSyncedAt }));
      return 'idle';
    } catch (error) {
      if (!closeController.signal.aborted) logError(error);
      return network.isOnline() ? 'failed' : 'offline';
    }
  }

  async function runAttempt(): Promise<AttemptResult> {
    const result = network.isOnline() ? await syncRecordsAndPhotos() : 'offline';
    activity = result;
    await publishStatus();
    return result;
  }

  const writeSubscription = observeLocalWrites(stores).subscribe(() => {
    hasNewWrites = true;
    scheduler.scheduleAfterWrite();
    void publishStatus();
  });
  const removeNetworkListener = network.addListener(() => void scheduler.requestAttempt());
  void scheduler.requestAttempt();

  return {
    observeStatus: () => statuses.asObservable(),
    syncNow: scheduler.requestAttempt,
    async resolveOrphanedWell(wellId, choice) {
      await writeQueue.runTask(() => resolveOrphanedWell(context, wellId, choice));
      await publishStatus();
      void scheduler.requestAttempt();
    },
    async close() {
      closeController.abort();
      writeSubscription.unsubscribe();
      removeNetworkListener();
      await scheduler.close();
      // Waits for a status query or an orphan resolution that is still in the queue.
      await writeQueue.runTask(() => Promise.resolve());
      statuses.complete();
    },
  };
}
