import type { RxDatabase } from 'rxdb';
import { connect, exhaustMap, merge, ReplaySubject, share, takeUntil } from 'rxjs';
import type { Services } from '../platform/services.ts';
import { createDeviceSettingsRepository, moveGuestDeviceSettings } from './device-settings.ts';
import { moveGuestData } from './guest-data.ts';
import { createPhotoImportQueue } from './photo-import-queue.ts';
import { purgeExpiredRecords, purgeOrphanedPhotoFiles } from './purge.ts';
import {
  MEASUREMENT_TYPE,
  PHOTO_TYPE,
  PUMPING_TEST_TYPE,
  SERVICE_EVENT_TYPE,
} from './record-types.ts';
import { openReplica, type Replica } from './replica.ts';
import { createWellRecordRepository, createWellRepository } from './repositories.ts';
import { openRxDatabase } from './rx-database.ts';
import { createSettingsRepository } from './settings-repository.ts';
import { pollStaleSummaries } from './summary-refresh.ts';
import type { Database } from './types.ts';
import { observeCachedWellList } from './well-list.ts';

/** Keeps the purge from competing with the queries of the first screen. */
const PURGE_DELAY_MS = 5000;

export type DatabaseServices = Pick<
  Services,
  'storage' | 'hashFunction' | 'getCurrentTime' | 'generateId' | 'logError' | 'photoFiles'
>;

function createDatabase(
  rxDatabase: RxDatabase,
  replica: Replica,
  services: DatabaseServices,
  isGuest: boolean,
): Database {
  const { getCurrentTime, logError } = services;
  const { stores, writeQueue, summaryCache, photoFiles } = replica;
  // Shared, so that two subscribers of the well list do not each refresh every stale summary.
  const summaryPolling = pollStaleSummaries(summaryCache, writeQueue, logError).pipe(share());
  const context = { ...replica, wellStore: stores.wells };
  const photos = createWellRecordRepository(stores.photos, PHOTO_TYPE, context);
  const closeSignal = new ReplaySubject<void>(1);
  const purgeTimer = setTimeout(() => {
    if (isGuest) {
      writeQueue.runTask(() => purgeExpiredRecords(stores, getCurrentTime())).catch(logError);
    }
    writeQueue.runTask(() => purgeOrphanedPhotoFiles(stores, photoFiles)).catch(logError);
  }, PURGE_DELAY_MS);

  return {
    wells: createWellRepository(context),
    measurements: createWellRecordRepository(stores.measurements, MEASUREMENT_TYPE, context),
    serviceEvents: createWellRecordRepository(stores.serviceEvents, SERVICE_EVENT_TYPE, context),
    pumpingTests: createWellRecordRepository(stores.pumpingTests, PUMPING_TEST_TYPE, context),
    photos,
    photoImports: createPhotoImportQueue(photos, photoFiles, services),
    photoFiles,
    replica,
    settings: createSettingsRepository(replica),
    deviceSettings: createDeviceSettingsRepository(replica),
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

/** Opens the guest's database, or that of userId after moving the guest's data into it. */
export async function openDatabase(services: DatabaseServices, userId?: string): Promise<Database> {
  const isGuest = userId === undefined;
  // Opened first: it closes a guest instance that still counts toward RxDB's collection limit.
  const guestDatabase = isGuest ? undefined : await openRxDatabase(services);
  let rxDatabase: RxDatabase | undefined;
  try {
    rxDatabase = await openRxDatabase(services, userId);
    const replica = await openReplica(rxDatabase, services, userId);
    if (guestDatabase) {
      await moveGuestData(guestDatabase, services.photoFiles.getDirectory(), replica);
      await moveGuestDeviceSettings(guestDatabase, replica);
    }
    return createDatabase(rxDatabase, replica, services, isGuest);
  } catch (error) {
    await rxDatabase?.close();
    throw error;
  } finally {
    await guestDatabase?.close();
  }
}
