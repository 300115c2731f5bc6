import type { RecordMetadata } from '@well/domain/records';
import type { RecordDocument } from './schemas.ts';

/** Returns the record's own id for a well or a setting. */
export function getWellId(record: RecordMetadata & { wellId?: string }): string {
  return record.wellId ?? record.id;
}

/** Keeps the uploadState of previous, since every version of a photo has the same file. */
export function createRecordDocument<StoredRecord extends RecordMetadata>(
  record: StoredRecord,
  syncState: RecordDocument['syncState'],
  previous?: RecordDocument,
): RecordDocument<StoredRecord> {
  return {
    id: record.id,
    wellId: getWellId(record),
    isDeleted: record.deleted,
    record,
    syncState,
    isRestored: syncState === 'synced' ? undefined : previous?.isRestored,
    uploadState: previous?.uploadState,
  };
}
