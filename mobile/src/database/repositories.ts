import { sortByTimestamp, type RecordMetadata, type Well } from '@well/domain/records';
import { distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';
import type { RecordStore } from './collections.ts';
import { getWellId } from './record-document.ts';
import { observeRecord, observeRecordsByWell } from './record-queries.ts';
import { WELL_TYPE, type WellRecordType } from './record-types.ts';
import { createRecordWriter, type WriteContext } from './record-writer.ts';
import type { Repository, WellRecordRepository } from './types.ts';

export function createWellRepository(context: WriteContext): Repository<Well> {
  return {
    ...createRecordWriter(context.wellStore, WELL_TYPE, context),
    observeById: (id) => observeRecord(context.wellStore, id),
  };
}

/** Deleting a well marks only the well, so these queries hide the records of a deleted well. */
export function createWellRecordRepository<StoredRecord extends RecordMetadata>(
  store: RecordStore<StoredRecord>,
  recordType: WellRecordType<StoredRecord>,
  context: WriteContext,
): WellRecordRepository<StoredRecord> {
  function observeWellExists(wellId: string): Observable<boolean> {
    return observeRecord(context.wellStore, wellId).pipe(
      map((well) => well !== null),
      distinctUntilChanged(),
    );
  }

  function observeVisibleRecord(record: StoredRecord | null): Observable<StoredRecord | null> {
    if (record === null) return of(null);
    return observeWellExists(getWellId(record)).pipe(
      map((wellExists) => (wellExists ? record : null)),
    );
  }

  return {
    ...createRecordWriter(store, recordType, context),
    observeById: (id) => observeRecord(store, id).pipe(switchMap(observeVisibleRecord)),
    observeByWell: (wellId) =>
      observeWellExists(wellId).pipe(
        switchMap((wellExists) => (wellExists ? observeRecordsByWell(store, wellId) : of([]))),
        map((records) => sortByTimestamp(records, recordType.getTimestamp)),
      ),
  };
}
