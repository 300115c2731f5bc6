import type { RecordMetadata } from '@well/domain/records';
import { compareVersions, type CollectionName, type PushResult } from '@well/domain/sync';
import { getRecordStore } from '../database/collections.ts';
import type { DocumentWrite } from '../database/document-store.ts';
import { createRecordDocument } from '../database/record-document.ts';
import { findDocumentMap } from '../database/record-queries.ts';
import type { RecordDocument } from '../database/schemas.ts';
import { applyPurges } from './apply-purges.ts';
import { mergeRecords } from './merge-records.ts';
import type { SyncContext } from './sync-context.ts';

/** Returns true if a retry can succeed. The records of a rejected well wait for its next edit. */
async function markWellsPending({ stores }: SyncContext, wellIds: string[]): Promise<boolean> {
  const wells = (await stores.wells.findByIds(wellIds)).filter(
    ({ syncState }) => syncState !== 'rejected',
  );
  await stores.wells.writeSilently(
    wells.map((previous) => ({ previous, document: { ...previous, syncState: 'pending' } })),
  );
  return wells.length > 0;
}

/** Returns false if a record needs another round. Must run in a task of the write queue. */
export async function applyPushResults(
  context: SyncContext,
  collection: CollectionName,
  records: RecordMetadata[],
  results: PushResult[],
): Promise<boolean> {
  const store = getRecordStore(context.stores, collection);
  const localById = await findDocumentMap(
    store,
    records.map(({ id }) => id),
  );
  const writes: DocumentWrite<RecordDocument>[] = [];
  const newerRecords: RecordMetadata[] = [];
  const purgedIds: string[] = [];
  const unknownWellIds = new Set<string>();
  let hasFutureTimestamp = false;

  for (const [index, record] of records.entries()) {
    const result = results[index];
    if (result === undefined) throw new Error(`The push response has no result at index ${index}`);
    const previous = localById.get(record.id);
    // A record that was edited during the request stays pending.
    if (previous === undefined || compareVersions(previous.record, record) !== 0) continue;

    if (result.status === 'accepted') {
      writes.push({ previous, document: createRecordDocument(record, 'synced', previous) });
    } else if (result.status === 'conflict') {
      newerRecords.push(result.record);
    } else if (result.status === 'purged') {
      purgedIds.push(record.id);
    } else if (result.reason === 'unknown_well') {
      unknownWellIds.add(previous.wellId);
    } else if (result.reason === 'future_timestamp') {
      hasFutureTimestamp = true;
    } else {
      writes.push({
        previous,
        document: { ...previous, syncState: 'rejected', rejectionMessage: result.message },
      });
    }
  }

  await store.writeSilently(writes);
  if (newerRecords.length > 0) {
    store.emitChanges(await mergeRecords(context, collection, newerRecords));
  }
  await applyPurges(context, collection, purgedIds);
  const hasUnknownWell = await markWellsPending(context, [...unknownWellIds]);
  return !hasFutureTimestamp && !hasUnknownWell;
}
