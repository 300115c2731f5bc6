import type { RecordMetadata } from '@well/domain/records';
import { compareVersions, type CollectionName } from '@well/domain/sync';
import { reassignDeletedIds } from '../database/archive/reassign-ids.ts';
import { getRecordStore } from '../database/collections.ts';
import type { DocumentWrite } from '../database/document-store.ts';
import { isGuestSetting } from '../database/guest-data.ts';
import { createRecordDocument } from '../database/record-document.ts';
import { findDocumentMap } from '../database/record-queries.ts';
import type { RecordDocument } from '../database/schemas.ts';
import { countRecordsAfterDeletion } from './deleted-wells.ts';
import type { SyncContext } from './sync-context.ts';
import { countUnsyncedRecords } from './unsynced-records.ts';

type RecordWrite = DocumentWrite<RecordDocument>;

/** The conflict handler. An equal version acknowledges a push whose response was lost. */
function shouldStoreRecord(serverRecord: RecordMetadata, local?: RecordDocument): boolean {
  if (local === undefined) return true;
  const order = compareVersions(serverRecord, local.record);
  if (local.syncState === 'synced') return order > 0;
  return order >= 0 || isGuestSetting(local.record);
}

/** Returns true for a deletion that this device's user has neither made nor accepted. */
function isUnacceptedDeletion({ document, previous }: RecordWrite): boolean {
  if (!document.isDeleted || previous === undefined) return false;
  return !previous.isDeleted || previous.orphanState !== undefined;
}

async function markOrphanedWells(context: SyncContext, writes: RecordWrite[]): Promise<void> {
  const deletions = writes.filter(isUnacceptedDeletion);
  if (deletions.length === 0) return;
  const unsyncedCounts = await countUnsyncedRecords(context);
  for (const { document } of deletions) {
    if (
      unsyncedCounts.has(document.id) ||
      (await countRecordsAfterDeletion(context, document)) > 0
    ) {
      document.orphanState = 'deleted';
    }
  }
}

/**
 * Stores the server's records that win over the local ones, and returns their documents for
 * emitChanges. Must run in a task of the write queue.
 */
export async function mergeRecords(
  context: SyncContext,
  collection: CollectionName,
  records: RecordMetadata[],
): Promise<RecordDocument[]> {
  if (records.length === 0) return [];
  await reassignDeletedIds(context, collection, records);
  const store = getRecordStore(context.stores, collection);
  const localById = await findDocumentMap(
    store,
    records.map(({ id }) => id),
  );
  const writes = records.flatMap((record): RecordWrite[] => {
    const previous = localById.get(record.id);
    if (!shouldStoreRecord(record, previous)) return [];
    return [{ previous, document: createRecordDocument(record, 'synced', previous) }];
  });
  if (collection === 'wells') await markOrphanedWells(context, writes);

  const documents = writes.map(({ document }) => document);
  await context.summaryCache.invalidateSummaries([
    ...new Set(documents.map(({ wellId }) => wellId)),
  ]);
  await store.writeSilently(writes);
  return documents;
}
