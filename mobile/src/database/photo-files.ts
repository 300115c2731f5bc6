import { filter, startWith, Subject, switchMap, type Observable } from 'rxjs';
import type { PhotoDirectory } from '../platform/photos/types.ts';

export type PhotoFiles = PhotoDirectory & {
  /** Emits undefined for a missing file, and emits again once writeBytes has stored it. */
  observeUri: (photoId: string) => Observable<string | undefined>;
};

export function createPhotoFiles(directory: PhotoDirectory): PhotoFiles {
  const writtenIds = new Subject<string>();
  return {
    ...directory,
    async writeBytes(photoId, bytes) {
      await directory.writeBytes(photoId, bytes);
      writtenIds.next(photoId);
    },
    observeUri: (photoId) =>
      writtenIds.pipe(
        filter((id) => id === photoId),
        startWith(photoId),
        switchMap((id) => directory.findUri(id)),
      ),
  };
}
