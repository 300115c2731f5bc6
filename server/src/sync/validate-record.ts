import type { RecordMetadata } from '@well/domain/records';
import type { CollectionName } from '@well/domain/sync';
import { ValidationError } from 'yup';
import { RECORD_SCHEMAS } from './collections.ts';

/** yup quotes the invalid value, which can be as long as the request body. */
const MAX_MESSAGE_LENGTH = 200;

export type SyncRecord = RecordMetadata & { wellId?: string };

type Validation = { record: SyncRecord } | { errorMessage: string };

/** Never throws, so that one value cannot fail its batch. */
export function validateRecord(collection: CollectionName, value: unknown): Validation {
  try {
    const schema = RECORD_SCHEMAS[collection];
    return { record: schema.validateSync(value, { disableStackTrace: true }) as SyncRecord };
  } catch (error) {
    // Formatting a message throws another error for some values, such as deeply nested arrays.
    const message =
      error instanceof ValidationError ? error.message : `record is malformed: ${String(error)}`;
    return { errorMessage: message.slice(0, MAX_MESSAGE_LENGTH) };
  }
}
