import type { CollectionName } from '@well/domain/sync';
import { getRecordStore, WELL_RECORD_COLLECTIONS } from '../database/collections.ts';
import type { RecordDocument } from '../database/schemas.ts';
import type { SyncContext } from './sync-context.ts';

export async function findUnsyncedDocuments(
  { stores }: SyncContext,
  collection: CollectionName,
): Promise<RecordDocument[]> {
  const store = getRecordStore(stores, collection);
  return [
    ...(await store.findByFields({ syncState: 'pending' })),
    ...(await store.findByFields({ syncState: 'rejected' })),
  ];
}

/** Returns the photos, other than deleted ones, whose file exists only on this device. */
export async function findPendingUploads({
  stores,
  photoFiles,
}: SyncContext): Promise<RecordDocument[]> {
  const photos = await stores.photos.findByIds(await photoFiles.listPhotoIds());
  return photos.filter(({ isDeleted, uploadState }) => !isDeleted && uploadState !== 'uploaded');
}

/** Counts, per well id, the records that the server lacks. Deleted records do not count. */
export async function countUnsyncedRecords(context: SyncContext): Promise<Map<string, number>> {
  const wellIdByRecordId = new Map<string, string>();
  for (const collection of WELL_RECORD_COLLECTIONS) {
    for (const { id, wellId, isDeleted } of await findUnsyncedDocuments(context, collection)) {
      if (!isDeleted) wellIdByRecordId.set(id, wellId);
    }
  }
  for (const { id, wellId } of await findPendingUploads(context)) wellIdByRecordId.set(id, wellId);

  const counts = new Map<string, number>();
  for (const wellId of wellIdByRecordId.values()) counts.set(wellId, (counts.get(wellId) ?? 0) + 1);
  return counts;
}
