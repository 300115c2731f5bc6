import { createRxDatabase, type RxDatabase } from 'rxdb';
import { connect, exhaustMap, merge, ReplaySubject, takeUntil } from 'rxjs';
import type { Services } from '../platform/services.ts';
import { openStores, type Stores } from './collections.ts';
import { createPhotoImportQueue } from './photo-import-queue.ts';
import { purgeExpiredRecords, purgeOrphanedPhotoFiles } from './purge.ts';
import { MEASUREMENT_TYPE, PHOTO_TYPE, SERVICE_EVENT_TYPE } from './record-types.ts';
import { createWellRecordRepository, createWellRepository } from './repositories.ts';
import { createSettingsRepository } from './settings-repository.ts';
import { createSummaryCache } from './summary-cache.ts';
import { pollStaleSummaries } from './summary-refresh.ts';
import { createTaskQueue } from './task-queue.ts';
import type { Database } from './types.ts';
import { observeCachedWellList } from './well-list.ts';

const DATABASE_NAME = 'well-water-diagnostics';
/** Keeps the purge from competing with the queries of the first screen. */
const PURGE_DELAY_MS = 5000;

export type DatabaseServices = Pick<
  Services,
  'storage' | 'hashFunction' | 'getCurrentTime' | 'generateId' | 'logError' | 'photoFiles'
>;

function createDatabase(
  rxDatabase: RxDatabase,
  stores: Stores,
  services: DatabaseServices,
): Database {
  const { getCurrentTime, generateId, logError } = services;
  // Every write runs in this queue, so no read-modify-write sequence interleaves with another.
  const writeQueue = createTaskQueue();
  const summaryCache = createSummaryCache(stores, services);
  const summaryPolling = pollStaleSummaries(summaryCache, writeQueue, logError);
  const context = { getCurrentTime, generateId, writeQueue, summaryCache, wellStore: stores.wells };
  const photos = createWellRecordRepository(stores.photos, PHOTO_TYPE, context);
  const closeSignal = new ReplaySubject<void>(1);
  const purgeTimer = setTimeout(() => {
    writeQueue.runTask(() => purgeExpiredRecords(stores, getCurrentTime())).catch(logError);
    writeQueue.runTask(() => purgeOrphanedPhotoFiles(stores, services.photoFiles)).catch(logError);
  }, PURGE_DELAY_MS);

  return {
    wells: createWellRepository(context),
    measurements: createWellRecordRepository(stores.measurements, MEASUREMENT_TYPE, context),
    serviceEvents: createWellRecordRepository(stores.serviceEvents, SERVICE_EVENT_TYPE, context),
    photos,
    photoImports: createPhotoImportQueue(photos, services),
    settings: createSettingsRepository(stores.settings, writeQueue),
    observeWellList: () =>
      observeCachedWellList(stores, summaryCache).pipe(
        // Polling starts at the first emission, so it never delays that emission.
        connect((list) => merge(list, list.pipe(exhaustMap(() => summaryPolling)))),
        takeUntil(closeSignal),
      ),
    async close() {
      clearTimeout(purgeTimer);
      closeSignal.next();
      await writeQueue.runTask(() => rxDatabase.close());
    },
  };
}

export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const rxDatabase = await createRxDatabase({
    name: DATABASE_NAME,
    storage: services.storage,
    hashFunction: services.hashFunction,
    multiInstance: false,
    // A remounted root component can open the database before the previous instance has closed.
    closeDuplicates: true,
  });
  try {
    return createDatabase(rxDatabase, await openStores(rxDatabase), services);
  } catch (error) {
    await rxDatabase.close();
    throw error;
  }
}
