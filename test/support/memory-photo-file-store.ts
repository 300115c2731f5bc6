import type { PhotoFileStore } from '../../mobile/src/platform/services.ts';

/** findUri returns the sourceUri of the import, which identifies the image in an assertion. */
export function createMemoryPhotoFileStore(): PhotoFileStore {
  const uriByPhotoId = new Map<string, string>();
  return {
    async importImage(photoId, sourceUri) {
      uriByPhotoId.set(photoId, sourceUri);
    },
    findUri: async (photoId) => uriByPhotoId.get(photoId),
    listPhotoIds: async () => [...uriByPhotoId.keys()],
    async deleteFile(photoId) {
      uriByPhotoId.delete(photoId);
    },
  };
}
