import type { RecordMetadata } from '@well/domain/records';
import { filter, map, startWith, switchMap, type Observable } from 'rxjs';
import type { RecordStore } from './collections.ts';

export async function findDocumentMap(store: RecordStore<RecordMetadata>, ids: string[]) {
  return new Map((await store.findByIds(ids)).map((document) => [document.id, document]));
}

/** Includes deleted records. */
export async function findDocumentsByWell(store: RecordStore<RecordMetadata>, wellId: string) {
  // Two queries, because the index starts with isDeleted.
  return [
    ...(await store.findByFields({ isDeleted: false, wellId })),
    ...(await store.findByFields({ isDeleted: true, wellId })),
  ];
}

export async function findRecordsByWell<StoredRecord extends RecordMetadata>(
  store: RecordStore<StoredRecord>,
  wellId: string,
): Promise<StoredRecord[]> {
  const documents = await store.findByFields({ isDeleted: false, wellId });
  return documents.map(({ record }) => record);
}

export function observeRecordsByWell<StoredRecord extends RecordMetadata>(
  store: RecordStore<StoredRecord>,
  wellId: string,
): Observable<StoredRecord[]> {
  return store.observeChanges().pipe(
    filter((documents) => documents.some((document) => document.wellId === wellId)),
    startWith(null),
    switchMap(() => findRecordsByWell(store, wellId)),
  );
}

export function observeRecord<StoredRecord extends RecordMetadata>(
  store: RecordStore<StoredRecord>,
  id: string,
): Observable<StoredRecord | null> {
  return store.observeChanges().pipe(
    filter((documents) => documents.some((document) => document.id === id)),
    startWith(null),
    switchMap(() => store.findByIds([id])),
    map(([document]) => (document === undefined || document.isDeleted ? null : document.record)),
  );
}
