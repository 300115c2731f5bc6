import type { PhotoReader, ProgressListener } from '@well/domain/export';
import { COLLECTION_NAMES, type CollectionName } from '@well/domain/sync';
import { getRecordStore } from '../collections.ts';
import { createRecordDocument, getWellId } from '../record-document.ts';
import type { Replica } from '../replica.ts';
import { BATCH_SIZE, writeInBatches } from '../write-in-batches.ts';
import type { RestoreStep } from './restore-plan.ts';

/**
 * Stores files before their records and wells before theirs, so the log is consistent wherever it
 * is interrupted. Must run in a task of the write queue.
 */
export async function applyRestore(
  { stores, photoFiles, summaryCache }: Replica,
  steps: RestoreStep[],
  readPhoto: PhotoReader,
  onProgress?: ProgressListener,
): Promise<{ photoFileCount: number }> {
  const fileIds = new Set(await photoFiles.listPhotoIds());
  const fileSteps = steps.filter(
    ({ collectionName, record }) => collectionName === 'photos' && !fileIds.has(record.id),
  );
  const writeSteps = steps.filter(({ action }) => action !== 'skip');
  // For the progress, a file counts as much as a full batch.
  const totalWork = fileSteps.length * BATCH_SIZE + writeSteps.length;
  let completedWork = 0;

  function reportWork(work: number): void {
    completedWork += work;
    onProgress?.(completedWork / totalWork);
  }

  function writeCollection(name: CollectionName): Promise<void> {
    const collectionSteps = writeSteps.filter(({ collectionName }) => collectionName === name);
    return writeInBatches(getRecordStore(stores, name), collectionSteps, {
      buildWrite: ({ record, previous }) => ({
        previous,
        document: { ...createRecordDocument(record, 'pending', previous), isRestored: true },
      }),
      onBatchWritten: (ids) => reportWork(ids.length),
    });
  }

  let photoFileCount = 0;
  for (const { sourceId, record } of fileSteps) {
    const bytes = await readPhoto(sourceId);
    if (bytes !== undefined) {
      await photoFiles.writeBytes(record.id, bytes);
      photoFileCount += 1;
    }
    reportWork(BATCH_SIZE);
  }

  const wellIds = writeSteps
    .filter(({ collectionName }) => collectionName !== 'settings')
    .map(({ record }) => getWellId(record));
  await summaryCache.writeAndRefresh(wellIds, async () => {
    for (const name of COLLECTION_NAMES) await writeCollection(name);
  });
  return { photoFileCount };
}
