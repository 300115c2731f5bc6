import { PHOTO_JPEG_QUALITY } from '@well/domain/records';
import type { ImageEncoding } from '../../mobile/src/platform/photos/types.ts';

export async function createImageDataUri(
  sourceUri: string,
  { mimeType, maxSidePx }: ImageEncoding,
): Promise<string> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL(mimeType, PHOTO_JPEG_QUALITY);
}
