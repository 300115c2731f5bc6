import type { AnyObjectSchema, Schema } from 'yup';
import {
  measurementSchema,
  photoSchema,
  pumpingTestSchema,
  serviceEventSchema,
  wellSchema,
  type RecordMetadata,
} from '../records/index.ts';
import type { CollectionName } from './protocol.ts';
import { settingRecordSchema } from './setting-record.ts';

/** A new collection needs an entry here and a server migration that creates its table. */
export const RECORD_SCHEMAS: Record<CollectionName, Schema<RecordMetadata> & AnyObjectSchema> = {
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
