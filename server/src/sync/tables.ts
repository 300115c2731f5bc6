import type { CollectionName } from '@well/domain/sync';

export type RecordKey = { ownerId: string; id: string };

export type RecordRow = RecordKey & {
  /** null in a collection whose records do not belong to a well. */
  wellId: string | null;
  /** The pull cursor: unique and increasing per owner and collection. */
  changeTimestamp: number;
  /** When the server received the deletion. null unless the record awaits the purge. */
  deletedAtMs: number | null;
  /** The validated record as JSON, or null after the purge. */
  content: string | null;
};

export type SyncTables = Record<CollectionName, RecordRow> & {
  /** The size of each stored image, for the quota. */
  photoFiles: RecordKey & { byteCount: number };
};
