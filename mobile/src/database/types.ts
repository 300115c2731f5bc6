import type {
  Measurement,
  Photo,
  PumpingTest,
  RecordContent,
  RecordMetadata,
  ServiceEvent,
  Settings,
  Well,
} from '@well/domain/records';
import type { WellSummary } from '@well/domain/summary';
import type { Observable } from 'rxjs';
import type { DeviceSettingsRepository } from './device-settings.ts';
import type { PhotoFiles } from './photo-files.ts';
import type { PhotoImportQueue } from './photo-import-queue.ts';
import type { Replica } from './replica.ts';

/** Receives the ids of each batch once it is on disk. */
export type BatchListener = (ids: string[]) => void;

/** A function receives the stored record in the write queue, so no other write interleaves. */
export type RecordChanges<StoredRecord extends RecordMetadata> =
  | Partial<RecordContent<StoredRecord>>
  | ((record: StoredRecord) => Partial<RecordContent<StoredRecord>>);

/** Each write validates the record, sets its metadata and resolves once it is on disk. */
export type RecordWriter<StoredRecord extends RecordMetadata> = {
  /** beforeWrite runs in the write queue with the new id. If it rejects, nothing is stored. */
  insert: (
    content: RecordContent<StoredRecord>,
    beforeWrite?: (id: string) => Promise<void>,
  ) => Promise<StoredRecord>;
  /** Stores all records or none. */
  insertMany: (contents: RecordContent<StoredRecord>[]) => Promise<StoredRecord[]>;
  /**
   * Yields to the event loop between batches, and updates queries and summaries once at the end.
   * A failure keeps the earlier batches.
   */
  insertInBatches: (
    contents: RecordContent<StoredRecord>[],
    onBatchWritten?: BatchListener,
  ) => Promise<void>;
  /** A key with the value undefined removes that field; an absent key keeps it. */
  update: (id: string, changes: RecordChanges<StoredRecord>) => Promise<StoredRecord>;
  markDeleted: (id: string) => Promise<void>;
  /** Writes as insertInBatches does. It ignores an id that is unknown or already deleted. */
  markManyDeleted: (ids: string[], onBatchWritten?: BatchListener) => Promise<void>;
  /** Reverts markDeleted. */
  restore: (id: string) => Promise<void>;
};

/** Queries emit plain records and omit deleted ones. */
export type Repository<StoredRecord extends RecordMetadata> = RecordWriter<StoredRecord> & {
  observeById: (id: string) => Observable<StoredRecord | null>;
};

export type WellRecordRepository<StoredRecord extends RecordMetadata> = Repository<StoredRecord> & {
  /** Emits the records of one well, oldest first. */
  observeByWell: (wellId: string) => Observable<StoredRecord[]>;
};

export type WellListItem = { well: Well; summary: WellSummary };

export type Database = {
  wells: Repository<Well>;
  measurements: WellRecordRepository<Measurement>;
  serviceEvents: WellRecordRepository<ServiceEvent>;
  pumpingTests: WellRecordRepository<PumpingTest>;
  /** A photo is inserted through photoImports, which also stores its file. */
  photos: Omit<WellRecordRepository<Photo>, 'insert' | 'insertMany'>;
  photoImports: PhotoImportQueue;
  photoFiles: Pick<PhotoFiles, 'findUri' | 'observeUri' | 'readBytes'>;
  /** For the sync engine, the export and the restore only. */
  replica: Replica;
  settings: {
    observe: () => Observable<Settings>;
    update: (changes: Settings) => Promise<void>;
  };
  deviceSettings: DeviceSettingsRepository;
  /** Emits every well with its cached summary, in no particular order. */
  observeWellList: () => Observable<WellListItem[]>;
  close: () => Promise<void>;
};
