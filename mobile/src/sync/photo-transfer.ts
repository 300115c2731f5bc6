import type { RecordDocument } from '../database/schemas.ts';
import { hasStatus } from './api-client.ts';
import { findDeletedWellIds } from './deleted-wells.ts';
import type { SyncContext } from './sync-context.ts';

/** The statuses that concern one file. After any other, the remaining requests would fail too. */
const FILE_ERROR_STATUSES = [400, 404, 413, 415, 422];

type UploadState = RecordDocument['uploadState'];

function setUploadState(
  { stores, writeQueue }: SyncContext,
  photoId: string,
  uploadState: UploadState,
): Promise<void> {
  return writeQueue.runTask(async () => {
    const [previous] = await stores.photos.findByIds([photoId]);
    if (previous === undefined || previous.uploadState === uploadState) return;
    await stores.photos.writeSilently([{ previous, document: { ...previous, uploadState } }]);
  });
}

/** Rejects only if the failure also affects the other photos. */
async function sendPhotoFile(context: SyncContext, photoId: string): Promise<UploadState> {
  const jpeg = await context.photoFiles.readBytes(photoId).catch(context.logError);
  if (!jpeg) return 'other';
  try {
    await context.api.requestBytes(`/photos/${photoId}`, { method: 'PUT', jpeg });
    return 'uploaded';
  } catch (error) {
    if (hasStatus(error, 403)) return 'quota_exceeded';
    if (!FILE_ERROR_STATUSES.some((status) => hasStatus(error, status))) throw error;
    context.logError(error);
    return 'other';
  }
}

/** Stores the new uploadState, also when the upload rejects. */
async function uploadPhoto(context: SyncContext, photoId: string): Promise<UploadState> {
  let uploadState: UploadState = 'other';
  try {
    uploadState = await sendPhotoFile(context, photoId);
    return uploadState;
  } finally {
    await setUploadState(context, photoId, uploadState);
  }
}

async function downloadPhoto(context: SyncContext, photoId: string): Promise<void> {
  try {
    const bytes = await context.api.requestBytes(`/photos/${photoId}`);
    // The state is first: a file without it would count as one that awaits its upload.
    await setUploadState(context, photoId, 'uploaded');
    await context.photoFiles.writeBytes(photoId, bytes);
  } catch (error) {
    // 404 means that the other device has not uploaded the file yet.
    if (!hasStatus(error, 404)) throw error;
  }
}

/**
 * Uploads and downloads the files of visible photos, one at a time, and calls beforeTransfer ahead
 * of each. A full quota is no failure of the sync, since a timed retry would not help.
 */
export async function transferPhotos(
  context: SyncContext,
  beforeTransfer: () => Promise<void>,
): Promise<void> {
  const deletedWellIds = await findDeletedWellIds(context);
  const documents = await context.stores.photos.findByFields({ isDeleted: false });
  const photos = documents.filter(
    ({ wellId, syncState }) => syncState === 'synced' && !deletedWellIds.has(wellId),
  );
  const fileIds = new Set(await context.photoFiles.listPhotoIds());
  const uploads = photos.filter(
    ({ id, uploadState }) => fileIds.has(id) && uploadState !== 'uploaded',
  );
  const downloads = photos.filter(({ id }) => !fileIds.has(id));

  let failureCount = 0;
  for (const { id } of uploads) {
    await beforeTransfer();
    const uploadState = await uploadPhoto(context, id);
    if (uploadState === 'other') failureCount += 1;
    // Each further attempt would send a whole file only to have it refused.
    if (uploadState === 'quota_exceeded') break;
  }
  for (const { id } of downloads) {
    await beforeTransfer();
    await downloadPhoto(context, id);
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${uploads.length} photo uploads failed`);
  }
}
