import { MAX_PHOTO_SIDE_PX } from '@well/domain/records';
import type { PhotoDirectory, PhotoFileStore } from '../../mobile/src/platform/photos/types.ts';
import { createImageDataUri } from './encode-image.ts';

const PATH_PREFIX = '/photos/';

function getDirectory(userId = 'guest'): PhotoDirectory {
  const cacheName = `photos-${userId}`;
  const objectUrls = new Map<string, string>();
  const openCache = () => caches.open(cacheName);
  return {
    async importImage(photoId, sourceUri) {
      const cache = await openCache();
      const dataUri = await createImageDataUri(sourceUri, {
        mimeType: 'image/jpeg',
        maxSidePx: MAX_PHOTO_SIDE_PX,
      });
      const response = await fetch(dataUri);
      await cache.put(PATH_PREFIX + photoId, new Response(await response.blob()));
    },
    async findUri(photoId) {
      const cache = await openCache();
      const response = await cache.match(PATH_PREFIX + photoId);
      if (response === undefined) return undefined;
      if (!objectUrls.has(photoId))
        objectUrls.set(photoId, URL.createObjectURL(await response.blob()));
      return objectUrls.get(photoId);
    },
    async readBytes(photoId) {
      const cache = await openCache();
      const response = await cache.match(PATH_PREFIX + photoId);
      if (response === undefined) throw new Error(`No file has photoId ${photoId}`);
      return new Uint8Array(await response.arrayBuffer());
    },
    async writeBytes(photoId, bytes) {
      const cache = await openCache();
      const headers = { 'Content-Type': 'image/jpeg' };
      await cache.put(PATH_PREFIX + photoId, new Response(bytes, { headers }));
    },
    async listPhotoIds() {
      const cache = await openCache();
      return (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
    },
    async deleteFile(photoId) {
      const cache = await openCache();
      await cache.delete(PATH_PREFIX + photoId);
    },
    async deleteAllFiles() {
      await caches.delete(cacheName);
    },
  };
}

/** Keeps the files in the browser's Cache Storage, which persists across reloads. */
export function createBrowserPhotoFileStore(): PhotoFileStore {
  return { getDirectory };
}
