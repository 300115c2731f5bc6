import {
  measurementSchema,
  photoSchema,
  pumpingTestSchema,
  serviceEventSchema,
  wellSchema,
} from '@well/domain/records';
import { settingRecordSchema, type CollectionName } from '@well/domain/sync';
import type { AnyObjectSchema } from 'yup';

/** A new collection needs an entry here and a migration that creates its table. */
export const RECORD_SCHEMAS: Record<CollectionName, AnyObjectSchema> = {
  wells: wellSchema,
  measurements: measurementSchema,
  serviceEvents: serviceEventSchema,
  pumpingTests: pumpingTestSchema,
  photos: photoSchema,
  settings: settingRecordSchema,
};

export function belongsToWell(collection: CollectionName): boolean {
  return 'wellId' in RECORD_SCHEMAS[collection].fields;
}
