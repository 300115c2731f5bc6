import { PHOTO_JPEG_QUALITY } from '@well/domain/records';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageEncoding } from './types.ts';

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };

/** Writes a file to the cache directory. It is encoded from pixels, so it has no GPS tags. */
export async function encodeImage(
  sourceUri: string,
  { mimeType, maxSidePx }: ImageEncoding,
): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxSidePx,
    maxHeight: maxSidePx,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({
      format: SAVE_FORMATS[mimeType],
      compress: PHOTO_JPEG_QUALITY,
    });
    return new File(uri);
  } finally {
    // The bitmaps of a whole selection would otherwise stay in memory until garbage collection.
    image?.release();
    context.release();
  }
}

export async function createImageDataUri(
  sourceUri: string,
  encoding: ImageEncoding,
): Promise<string> {
  const file = await encodeImage(sourceUri, encoding);
  try {
    return `data:${encoding.mimeType};base64,${await file.base64()}`;
  } finally {
    file.delete();
  }
}
