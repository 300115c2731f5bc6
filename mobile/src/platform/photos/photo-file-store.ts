import { MAX_PHOTO_SIDE_PX, PHOTO_JPEG_QUALITY } from '@well/domain/records';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { PhotoDirectory, PhotoFileStore } from './types.ts';

const FILE_EXTENSION = '.jpg';

/** Writes a JPEG to the cache directory. It is encoded from pixels, so it has no GPS tags. */
async function encodeJpeg(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return new File(uri);
  } finally {
    // The bitmaps of a whole selection would otherwise stay in memory until garbage collection.
    image?.release();
    context.release();
  }
}

/** iOS changes the path of the documents directory on an update, so no absolute path is stored. */
function getDirectory(userId = 'guest'): PhotoDirectory {
  const directory = new Directory(Paths.document, 'photos', userId);
  const getPhotoFile = (photoId: string) => new File(directory, photoId + FILE_EXTENSION);
  const createDirectory = () => directory.create({ idempotent: true, intermediates: true });

  return {
    async importImage(photoId, sourceUri) {
      const encodedFile = await encodeJpeg(sourceUri);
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
