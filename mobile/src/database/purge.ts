import type { RecordMetadata } from '@well/domain/records';
import { millisecondsInDay } from 'date-fns/constants';
import type { PhotoDirectory } from '../platform/photos/types.ts';
import {
  getRecordStore,
  WELL_RECORD_COLLECTIONS,
  type RecordStore,
  type Stores,
} from './collections.ts';
import { findDocumentsByWell } from './record-queries.ts';

const RETENTION_MS = 30 * millisecondsInDay;

/** A deleted record accepts no update, so its updatedAt is the time of its deletion. */
async function findExpiredDocuments<StoredRecord extends RecordMetadata>(
  store: RecordStore<StoredRecord>,
  cutoffTimeMs: number,
) {
  const documents = await store.findByFields({ isDeleted: true });
  return documents.filter(({ record }) => Date.parse(record.updatedAt) <= cutoffTimeMs);
}

/** Permanently removes a well with all its records. */
export async function purgeWell(stores: Stores, wellId: string): Promise<void> {
  await stores.summaries.purgeDocuments(await stores.summaries.findByIds([wellId]));
  for (const name of WELL_RECORD_COLLECTIONS) {
    const store = getRecordStore(stores, name);
    await store.purgeDocuments(await findDocumentsByWell(store, wellId));
  }
  // The well is last, so an interrupted purge leaves no orphan and the next one completes it.
  await stores.wells.purgeDocuments(await stores.wells.findByIds([wellId]));
}

/**
 * Permanently removes records deleted at least 30 days ago, and all records of such wells. It is
 * for the guest only: an account purges what the server has purged, whatever the device clock says.
 */
export async function purgeExpiredRecords(stores: Stores, currentTime: Date): Promise<void> {
  const cutoffTimeMs = currentTime.getTime() - RETENTION_MS;
  for (const { id } of await findExpiredDocuments(stores.wells, cutoffTimeMs)) {
    await purgeWell(stores, id);
  }
  for (const name of WELL_RECORD_COLLECTIONS) {
    const store = getRecordStore(stores, name);
    await store.purgeDocuments(await findExpiredDocuments(store, cutoffTimeMs));
  }
}

/**
 * Deletes the files that have no record: those of purged photos and of interrupted imports. It
 * must run in the write queue, because an import stores the file before the record.
 */
export async function purgeOrphanedPhotoFiles(
  stores: Stores,
  photoFiles: PhotoDirectory,
): Promise<void> {
  const photoIds = await photoFiles.listPhotoIds();
  const recordIds = new Set((await stores.photos.findByIds(photoIds)).map(({ id }) => id));
  for (const photoId of photoIds) {
    if (!recordIds.has(photoId)) await photoFiles.deleteFile(photoId);
  }
}
