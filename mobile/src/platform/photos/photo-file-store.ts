import { MAX_PHOTO_SIDE_PX } from '@well/domain/records';
import { Directory, File, Paths } from 'expo-file-system';
import { encodeImage } from './encode-image.ts';
import type { PhotoDirectory, PhotoFileStore } from './types.ts';

const FILE_EXTENSION = '.jpg';

/** iOS changes the path of the documents directory on an update, so no absolute path is stored. */
function getDirectory(userId = 'guest'): PhotoDirectory {
  const directory = new Directory(Paths.document, 'photos', userId);
  const getPhotoFile = (photoId: string) => new File(directory, photoId + FILE_EXTENSION);
  const createDirectory = () => directory.create({ idempotent: true, intermediates: true });

  return {
    async importImage(photoId, sourceUri) {
      const encodedFile = await encodeImage(sourceUri, {
        mimeType: 'image/jpeg',
        maxSidePx: MAX_PHOTO_SIDE_PX,
      });
      createDirectory();
      await encodedFile.move(getPhotoFile(photoId));
    },

    findUri(photoId) {
      const file = getPhotoFile(photoId);
      return Promise.resolve(file.exists ? file.uri : undefined);
    },

    readBytes: (photoId) => getPhotoFile(photoId).bytes(),

    async writeBytes(photoId, bytes) {
      createDirectory();
      const temporaryFile = new File(directory, `${photoId}.tmp`);
      await temporaryFile.write(bytes);
      await temporaryFile.move(getPhotoFile(photoId), { overwrite: true });
    },

    listPhotoIds() {
      const entries = directory.exists ? directory.list() : [];
      const files = entries.filter(({ name }) => name.endsWith(FILE_EXTENSION));
      return Promise.resolve(files.map(({ name }) => name.slice(0, -FILE_EXTENSION.length)));
    },

    deleteFile(photoId) {
      const file = getPhotoFile(photoId);
      if (file.exists) file.delete();
      return Promise.resolve();
    },

    deleteAllFiles() {
      if (directory.exists) directory.delete();
      return Promise.resolve();
    },
  };
}

export const photoFileStore: PhotoFileStore = { getDirectory };
