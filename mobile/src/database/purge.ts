import type { RecordMetadata } from '@well/domain/records';
import { millisecondsInDay } from 'date-fns/constants';
import type { PhotoFileStore } from '../platform/services.ts';
import type { RecordStore, Stores } from './collections.ts';

const RETENTION_MS = 30 * millisecondsInDay;

/** A deleted record accepts no update, so its updatedAt is the time of its deletion. */
async function findExpiredDocuments<StoredRecord extends RecordMetadata>(
  store: RecordStore<StoredRecord>,
  cutoffTimeMs: number,
) {
  const documents = await store.findByFields({ isDeleted: true });
  return documents.filter(({ record }) => Date.parse(record.updatedAt) <= cutoffTimeMs);
}

async function purgeWellRecords<StoredRecord extends RecordMetadata>(
  store: RecordStore<StoredRecord>,
  expiredWellIds: string[],
  cutoffTimeMs: number,
): Promise<void> {
  for (const wellId of expiredWellIds) {
    // Two queries, because the index starts with isDeleted.
    await store.purgeDocuments([
      ...(await store.findByFields({ isDeleted: false, wellId })),
      ...(await store.findByFields({ isDeleted: true, wellId })),
    ]);
  }
  await store.purgeDocuments(await findExpiredDocuments(store, cutoffTimeMs));
}

/** Permanently removes records deleted at least 30 days ago, and all records of such wells. */
export async function purgeExpiredRecords(stores: Stores, currentTime: Date): Promise<void> {
  const cutoffTimeMs = currentTime.getTime() - RETENTION_MS;
  const expiredWells = await findExpiredDocuments(stores.wells, cutoffTimeMs);
  const expiredWellIds = expiredWells.map(({ id }) => id);

  await stores.summaries.purgeDocuments(await stores.summaries.findByIds(expiredWellIds));
  await purgeWellRecords(stores.measurements, expiredWellIds, cutoffTimeMs);
  await purgeWellRecords(stores.serviceEvents, expiredWellIds, cutoffTimeMs);
  await purgeWellRecords(stores.photos, expiredWellIds, cutoffTimeMs);
  // Wells are last, so an interrupted purge leaves no orphan and the next one completes it.
  await stores.wells.purgeDocuments(expiredWells);
}

/**
 * Deletes the files that have no record: those of purged photos and of interrupted imports. It
 * must run in the write queue, because an import stores the file before the record.
 */
export async function purgeOrphanedPhotoFiles(
  stores: Stores,
  photoFiles: PhotoFileStore,
): Promise<void> {
  const photoIds = await photoFiles.listPhotoIds();
  const recordIds = new Set((await stores.photos.findByIds(photoIds)).map(({ id }) => id));
  for (const photoId of photoIds) {
    if (!recordIds.has(photoId)) await photoFiles.deleteFile(photoId);
  }
}
