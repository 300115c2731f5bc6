import type { Reminder } from '@well/domain/reminders';
import type { RecordMetadata } from '@well/domain/records';
import type { WellOrder, WellSummary } from '@well/domain/summary';
import type { CollectionName } from '@well/domain/sync';
import type { RxJsonSchema } from 'rxdb';

/**
 * Declares keys and indexed fields only; the domain's yup schemas validate the content.
 * A change needs a migration strategy in each collection that uses the schema.
 */
export type DocumentSchema<Document> = Omit<RxJsonSchema<Document>, 'version'>;

const ID_PROPERTY = { type: 'string', maxLength: 36 } as const;

/** The inputs for a new updatedAt, should the device clock turn out to have been wrong. */
export type WriteTiming = {
  deviceTimeMs: number;
  /** The write followed this server time, and the version that it replaced. */
  minTimeMs: number;
  /** The clock had never been compared with the server's, or had been set back since. */
  isClockUnverified: boolean;
};

/** A record with its sync state and copies of its indexed fields. One write stores them all. */
export type RecordDocument<StoredRecord extends RecordMetadata = RecordMetadata> = {
  id: string;
  /** The well that the record belongs to. For a well or a setting, it equals id. */
  wellId: string;
  /** A soft delete is an ordinary update of this flag. Only a purge sets RxDB's `_deleted`. */
  isDeleted: boolean;
  record: StoredRecord;
  syncState: 'pending' | 'synced' | 'rejected';
  rejectionMessage?: string;
  /** Present from a local write until the server acknowledges it. */
  writeTiming?: WriteTiming;
  /** True from a restore of an archive until the server acknowledges the record. */
  isRestored?: boolean;
  /** Photos only: the result of the latest transfer of the file. */
  uploadState?: 'uploaded' | 'quota_exceeded' | 'other';
  /** Wells only: what the server holds for a well whose unsynced records await the user's choice. */
  orphanState?: 'deleted' | 'purged';
  /** Wells only: the new id of a purged well that the user keeps. */
  replacementId?: string;
};

export const RECORD_SCHEMA: DocumentSchema<RecordDocument> = {
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: ID_PROPERTY,
    wellId: ID_PROPERTY,
    isDeleted: { type: 'boolean' },
    record: { type: 'object' },
    syncState: { type: 'string', maxLength: 8 },
    rejectionMessage: { type: 'string' },
    writeTiming: { type: 'object' },
    isRestored: { type: 'boolean' },
    uploadState: { type: 'string' },
    orphanState: { type: 'string' },
    replacementId: ID_PROPERTY,
  },
  required: ['id', 'wellId', 'isDeleted', 'record', 'syncState'],
  // wellId keeps the entries of one batch on few index pages; ordered by id, they would touch all.
  indexes: [
    ['isDeleted', 'wellId'],
    ['syncState', 'wellId'],
  ],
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

export type SyncProgress = {
  epoch?: string;
  /** The `since` of each collection's next pull. */
  cursors?: Partial<Record<CollectionName, number>>;
  /** The latest comparison of the clocks. offsetMs is server time minus device time. */
  clock?: { serverTimeMs: number; offsetMs: number };
  lastSyncedAt?: string;
};

export type SyncProgressDocument = { id: string; progress: SyncProgress };

export const SYNC_PROGRESS_SCHEMA: DocumentSchema<SyncProgressDocument> = {
  type: 'object',
  primaryKey: 'id',
  properties: { id: ID_PROPERTY, progress: { type: 'object' } },
  required: ['id', 'progress'],
};

/** The settings that are never synced. */
export type DeviceSettings = {
  reportLogoDataUri?: string;
  reminders?: Reminder[];
  wellOrder?: WellOrder;
};

export type DeviceSettingsDocument = { id: string; settings: DeviceSettings };

export const DEVICE_SETTINGS_SCHEMA: DocumentSchema<DeviceSettingsDocument> = {
  type: 'object',
  primaryKey: 'id',
  properties: { id: ID_PROPERTY, settings: { type: 'object' } },
  required: ['id', 'settings'],
};
