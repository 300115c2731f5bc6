import {
  measurementSchema,
  photoSchema,
  pumpingTestSchema,
  serviceEventSchema,
  wellSchema,
  type Measurement,
  type Photo,
  type PumpingTest,
  type RecordMetadata,
  type ServiceEvent,
  type Well,
} from '@well/domain/records';
import type { Validator } from './validation.ts';

export type RecordType<StoredRecord extends RecordMetadata> = {
  validator: Validator<StoredRecord>;
};

/** A type whose records belong to a well. */
export type WellRecordType<StoredRecord extends RecordMetadata> = RecordType<StoredRecord> & {
  /** Returns the timestamp that orders a well's records. */
  getTimestamp: (record: StoredRecord) => string;
};

export const WELL_TYPE: RecordType<Well> = {
  validator: wellSchema,
};

export const MEASUREMENT_TYPE: WellRecordType<Measurement> = {
  validator: measurementSchema,
  getTimestamp: ({ takenAt }) => takenAt,
};

export const SERVICE_EVENT_TYPE: WellRecordType<ServiceEvent> = {
  validator: serviceEventSchema,
  getTimestamp: ({ occurredAt }) => occurredAt,
};

export const PUMPING_TEST_TYPE: WellRecordType<PumpingTest> = {
  validator: pumpingTestSchema,
  getTimestamp: ({ startedAt }) => startedAt,
};

export const PHOTO_TYPE: WellRecordType<Photo> = {
  validator: photoSchema,
  getTimestamp: ({ takenAt }) => takenAt,
};
