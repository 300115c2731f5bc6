import { MAX_PHOTO_SIDE_PX, PHOTO_JPEG_QUALITY } from '@well/domain/records';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { PhotoFileStore } from '../services.ts';

const FILE_EXTENSION = '.jpg';

/** iOS changes the path of the documents directory on an update, so no absolute path is stored. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), photoId + FILE_EXTENSION);
}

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

export const photoFileStore: PhotoFileStore = {
  async importImage(photoId, sourceUri) {
    const encodedFile = await encodeJpeg(sourceUri);
    getPhotoDirectory().create({ idempotent: true });
    await encodedFile.move(getPhotoFile(photoId));
  },

  findUri(photoId) {
    const file = getPhotoFile(photoId);
    return Promise.resolve(file.exists ? file.uri : undefined);
  },

  listPhotoIds() {
    const directory = getPhotoDirectory();
    const entries = directory.exists ? directory.list() : [];
    const files = entries.filter(({ name }) => name.endsWith(FILE_EXTENSION));
    return Promise.resolve(files.map(({ name }) => name.slice(0, -FILE_EXTENSION.length)));
  },

  deleteFile(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
