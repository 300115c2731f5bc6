import { MAX_PHOTO_SIDE_PX } from '@well/domain/records';
import sharp from 'sharp';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
/** Bounds the decoder's memory, because a small file can declare a huge image. */
const MAX_PIXEL_COUNT = (2 * MAX_PHOTO_SIDE_PX) ** 2;
/** Higher than the app's quality, to limit the loss from encoding twice. */
const JPEG_QUALITY = 90;

/**
 * Re-encodes the pixels, which drops all metadata, such as GPS tags. Returns undefined unless bytes
 * is a complete JPEG of at most MAX_PIXEL_COUNT pixels.
 */
export async function sanitizeJpeg(bytes: Uint8Array): Promise<Uint8Array | undefined> {
  // Keeps uploads away from sharp's other decoders, such as SVG.
  if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) return undefined;
  try {
    return await sharp(bytes, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    // sharp reports undecodable input as a plain Error without a code.
    return undefined;
  }
}
