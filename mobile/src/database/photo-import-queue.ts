import { formatLocalTimestamp, type Photo } from '@well/domain/records';
import { BehaviorSubject, map, type Observable } from 'rxjs';
import type { PhotoDirectory } from '../platform/photos/types.ts';
import type { PickedImage, Services } from '../platform/services.ts';
import type { RecordWriter } from './types.ts';

type PhotoImport = { wellId: string; uri: string; takenAt: string; status: 'pending' | 'failed' };

export type PhotoImportCounts = { pendingCount: number; failedCount: number };

/** Turns picked images into photos. A failed image stays in memory until retried or discarded. */
export type PhotoImportQueue = {
  /** Resolves once each image is stored or counted as failed. It never rejects. */
  addImages: (wellId: string, images: PickedImage[]) => Promise<void>;
  retryFailed: (wellId: string) => Promise<void>;
  discardFailed: (wellId: string) => void;
  observeCounts: (wellId: string) => Observable<PhotoImportCounts>;
};

export function createPhotoImportQueue(
  photos: RecordWriter<Photo>,
  photoFiles: PhotoDirectory,
  { getCurrentTime, logError }: Pick<Services, 'getCurrentTime' | 'logError'>,
): PhotoImportQueue {
  const queue = new BehaviorSubject<PhotoImport[]>([]);

  function findImports(wellId: string, status: PhotoImport['status']): PhotoImport[] {
    return queue.value.filter((entry) => entry.wellId === wellId && entry.status === status);
  }

  function replaceImports(removed: PhotoImport[], added: PhotoImport[]): void {
    queue.next([...queue.value.filter((entry) => !removed.includes(entry)), ...added]);
  }

  async function runImport(entry: PhotoImport): Promise<void> {
    const { wellId, takenAt, uri } = entry;
    try {
      // The file is stored first, so a crash cannot leave a record without its file.
      await photos.insert({ wellId, takenAt }, (id) => photoFiles.importImage(id, uri));
      replaceImports([entry], []);
    } catch (error) {
      logError(error);
      replaceImports([entry], [{ ...entry, status: 'failed' }]);
    }
  }

  async function addImages(wellId: string, images: PickedImage[]): Promise<void> {
    const currentTimestamp = formatLocalTimestamp(getCurrentTime());
    const entries = images.map(({ uri, takenAt = currentTimestamp }): PhotoImport => ({
      wellId,
      uri,
      takenAt,
      status: 'pending',
    }));
    replaceImports([], entries);
    // One at a time, so that other writes wait for one image instead of the whole selection.
    for (const entry of entries) await runImport(entry);
  }

  function removeFailed(wellId: string): PhotoImport[] {
    const entries = findImports(wellId, 'failed');
    replaceImports(entries, []);
    return entries;
  }

  return {
    addImages,
    retryFailed: (wellId) => addImages(wellId, removeFailed(wellId)),
    discardFailed: removeFailed,
    observeCounts: (wellId) =>
      queue.pipe(
        map(() => ({
          pendingCount: findImports(wellId, 'pending').length,
          failedCount: findImports(wellId, 'failed').length,
        })),
      ),
  };
}
