import type { RecordMetadata, Settings } from '@well/domain/records';
import type { WellSummary } from '@well/domain/summary';
import type { RxJsonSchema } from 'rxdb';

/**
 * Declares keys and indexed fields only; the domain's yup schemas validate the content.
 * A change needs a migration strategy in each collection that uses the schema.
 */
export type DocumentSchema<Document> = Omit<RxJsonSchema<Document>, 'version'>;

const ID_PROPERTY = { type: 'string', maxLength: 36 } as const;

/** A record with copies of its indexed fields. */
export type RecordDocument<StoredRecord extends RecordMetadata = RecordMetadata> = {
  id: string;
  /** The well that the record belongs to. For a well, it equals id. */
  wellId: string;
  /** A soft delete is an ordinary update of this flag. Only a purge sets RxDB's `_deleted`. */
  isDeleted: boolean;
  record: StoredRecord;
};

export const RECORD_SCHEMA: DocumentSchema<RecordDocument> = {
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: ID_PROPERTY,
    wellId: ID_PROPERTY,
    isDeleted: { type: 'boolean' },
    record: { type: 'object' },
  },
  required: ['id', 'wellId', 'isDeleted', 'record'],
  indexes: [['isDeleted', 'wellId']],
};

export type SummaryDocument = {
  wellId: string;
  /** The local date of the computation, as YYYY-MM-DD; null once a write has invalidated it. */
  evaluationDate: string | null;
  summary: WellSummary;
};

export const SUMMARY_SCHEMA: DocumentSchema<SummaryDocument> = {
  type: 'object',
  primaryKey: 'wellId',
  properties: {
    wellId: ID_PROPERTY,
    evaluationDate: { type: ['string', 'null'] },
    summary: { type: 'object' },
  },
  required: ['wellId', 'evaluationDate', 'summary'],
};

export type SettingsDocument = { id: string; settings: Settings };

export const SETTINGS_SCHEMA: DocumentSchema<SettingsDocument> = {
  type: 'object',
  primaryKey: 'id',
  properties: { id: ID_PROPERTY, settings: { type: 'object' } },
  required: ['id', 'settings'],
};
