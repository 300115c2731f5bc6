import type { RecordMetadata } from '@well/domain/records';
import { RECORD_SCHEMAS, type CollectionName } from '@well/domain/sync';
import { ValidationError } from 'yup';

/** yup quotes the invalid value, which can be as long as the request body. */
const MAX_MESSAGE_LENGTH = 200;

export type SyncRecord = RecordMetadata & { wellId?: string };

type Validation = { record: SyncRecord } | { errorMessage: string };

function getErrorMessage(error: unknown): string {
  // Formatting a message throws another error for some values, such as deeply nested arrays.
  const message =
    error instanceof ValidationError ? error.message : `record is malformed: ${String(error)}`;
  return message.slice(0, MAX_MESSAGE_LENGTH);
}

/**
 * Returns one entry per value. Most field values repeat within a batch, so each distinct one is
 * validated once. A rule that spans fields must therefore be a test of the object, not of a field.
 */
export function validateRecords(collection: CollectionName, values: unknown[]): Validation[] {
  const schema = RECORD_SCHEMAS[collection];
  const fields = Object.keys(schema.fields).map((name) => ({ name, validValues: new Set() }));

  return values.map((value) => {
    try {
      const record = schema.validateSync(value, { recursive: false }) as Record<string, unknown>;
      for (const { name, validValues } of fields) {
        if (validValues.has(record[name])) continue;
        schema.validateSyncAt(name, record, { strict: true });
        validValues.add(record[name]);
      }
      return { record: record as SyncRecord };
    } catch (error) {
      return { errorMessage: getErrorMessage(error) };
    }
  });
}
