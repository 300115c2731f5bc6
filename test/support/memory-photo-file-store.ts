import type { PhotoDirectory, PhotoFileStore } from '../../mobile/src/platform/photos/types.ts';

/** One grey pixel, since the server decodes each upload. */
const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

/**
 * findUri returns the sourceUri of the import, which identifies the image in an assertion.
 * overrides replaces methods of every directory.
 */
export function createMemoryPhotoFileStore(overrides?: Partial<PhotoDirectory>): PhotoFileStore {
  const directoryByUserId = new Map<string | undefined, PhotoDirectory>();
  const sourceUriByBytes = new WeakMap<Uint8Array, string>();

  function createDirectory(): PhotoDirectory {
    const bytesByPhotoId = new Map<string, Uint8Array<ArrayBuffer>>();
    return {
      async importImage(photoId, sourceUri) {
        const bytes = new Uint8Array(Buffer.from(JPEG_BASE64, 'base64'));
        sourceUriByBytes.set(bytes, sourceUri);
        bytesByPhotoId.set(photoId, bytes);
      },
      async findUri(photoId) {
        const bytes = bytesByPhotoId.get(photoId);
        return bytes && (sourceUriByBytes.get(bytes) ?? `file:///photos/${photoId}.jpg`);
      },
      async readBytes(photoId) {
        const bytes = bytesByPhotoId.get(photoId);
        if (bytes === undefined) throw new Error(`No file has photoId ${photoId}`);
        return bytes;
      },
      async writeBytes(photoId, bytes) {
        bytesByPhotoId.set(photoId, bytes);
      },
      listPhotoIds: async () => [...bytesByPhotoId.keys()],
      async deleteFile(photoId) {
        bytesByPhotoId.delete(photoId);
      },
      deleteAllFiles: async () => bytesByPhotoId.clear(),
      ...overrides,
    };
  }

  return {
    getDirectory(userId) {
      const directory = directoryByUserId.get(userId) ?? createDirectory();
      directoryByUserId.set(userId, directory);
      return directory;
    },
  };
}
