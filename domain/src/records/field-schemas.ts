import { boolean, number, string } from 'yup';
import type { Range } from './limits.ts';
import { isIsoDate, isIsoTimestamp } from './timestamps.ts';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const UTC_MILLISECONDS_PATTERN = /\.\d{3}Z$/;

export const idSchema = string().required().matches(UUID_PATTERN, '${path} must be a UUID');

export const dateSchema = string().test({
  name: 'date',
  message: '${path} must be a date in the form YYYY-MM-DD',
  test: (value) => value === undefined || isIsoDate(value),
});

export const timestampSchema = string().test({
  name: 'timestamp',
  message: '${path} must be an ISO 8601 timestamp with a UTC offset',
  test: (value) => value === undefined || isIsoTimestamp(value),
});

export function createNumberSchema(range: Range) {
  return number().min(range.min).max(range.max);
}

/** The fields that the database sets on every write. */
export type RecordMetadata = {
  id: string;
  /** UTC with milliseconds, so that it sorts as text. It increases with each write of a record. */
  updatedAt: string;
  /** A random id per write, which orders two writes with the same updatedAt. */
  writeId: string;
  deleted: boolean;
};

export type RecordContent<StoredRecord> = Omit<StoredRecord, keyof RecordMetadata>;

export const recordMetadataFields = {
  id: idSchema,
  updatedAt: timestampSchema
    .required()
    .matches(UTC_MILLISECONDS_PATTERN, '${path} must be in UTC with milliseconds'),
  writeId: idSchema,
  deleted: boolean().required(),
};
