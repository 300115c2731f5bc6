import { object, string, type ObjectSchema } from 'yup';
import {
  idSchema,
  recordMetadataFields,
  timestampSchema,
  type RecordMetadata,
} from './field-schemas.ts';

export const MAX_CAPTION_LENGTH = 200;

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
