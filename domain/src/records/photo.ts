import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { object, string, type ObjectSchema } from 'yup';
import {
  idSchema,
  recordMetadataFields,
  timestampSchema,
  type RecordMetadata,
} from './field-schemas.ts';
import { formatLocalTimestamp } from './timestamps.ts';

export const MAX_CAPTION_LENGTH = 200;
/** Keeps the print on a pump's rating plate legible. */
export const MAX_PHOTO_SIDE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;

/** The image is a file named after id, so the record holds nothing that is specific to a device. */
export type Photo = RecordMetadata & { wellId: string; takenAt: string; caption?: string };

export const photoSchema: ObjectSchema<Photo> = object({
  ...recordMetadataFields,
  wellId: idSchema,
  takenAt: timestampSchema.required(),
  caption: string().max(MAX_CAPTION_LENGTH),
})
  .noUnknown()
  .strict();

/**
 * Converts an EXIF date such as "2026:05:17 14:03:09" to a timestamp with the device's UTC offset.
 * Returns undefined for any other value.
 */
export function parseExifTimestamp(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  const date = parse(value, 'yyyy:MM:dd HH:mm:ss', 0);
  if (!isValid(date)) return undefined;
  const timestamp = formatLocalTimestamp(date);
  return timestampSchema.isValidSync(timestamp) ? timestamp : undefined;
}
