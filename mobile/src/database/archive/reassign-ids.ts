// A restore cannot know of a deletion that this device has not pulled, or of a purge. The sync
// engine must call these functions before it applies either, in the same task of the write queue.
import { createEmptyRecords, type ArchivedRecord } from '@well/domain/export';
import { compareVersions, type CollectionName } from '@well/domain/sync';
import type { RxDocumentData } from 'rxdb';
import { getRecordStore, WELL_RECORD_COLLECTIONS } from '../collections.ts';
import { purgeOrphanedPhotoFiles } from '../purge.ts';
import { getWellId } from '../record-document.ts';
import type { Replica } from '../replica.ts';
import type { RecordDocument } from '../schemas.ts';
import { applyRestore } from './apply-restore.ts';
import { createPhotoReader } from './export-content.ts';
import { planRestore } from './restore-plan.ts';

type DocumentGroup = { name: CollectionName; documents: RxDocumentData<RecordDocument>[] };

async function findRestoredDocuments({ stores }: Replica, name: CollectionName, ids: string[]) {
  const documents = await getRecordStore(stores, name).findByIds(ids);
  return documents.filter(({ isRestored, isDeleted }) => isRestored && !isDeleted);
}

async function findChildGroups({ stores }: Replica, wells: RecordDocument[]) {
  const wellIds = new Set(wells.map(({ id }) => id));
  const groups: DocumentGroup[] = [];
  for (const name of WELL_RECORD_COLLECTIONS) {
    const documents = await getRecordStore(stores, name).findByFields({ isDeleted: false });
    groups.push({ name, documents: documents.filter(({ wellId }) => wellIds.has(wellId)) });
  }
  return groups;
}

/** Copies first and removes the group itself last, so a repeat after a crash completes the move. */
async function moveToSuccessorIds(replica: Replica, group: DocumentGroup): Promise<void> {
  const { stores, photoFiles } = replica;
  const childGroups = group.name === 'wells' ? await findChildGroups(replica, group.documents) : [];
  const groups = [...childGroups, group];

  const records = createEmptyRecords();
  for (const { name, documents } of groups) records[name] = documents.map(({ record }) => record);
  const steps = await planRestore(replica, records, { canKeepIds: false });
  await applyRestore(replica, steps, createPhotoReader(photoFiles));

  for (const { name, documents } of groups) {
    // A synced record stays under its deleted well, since no pull would deliver it again.
    const unsyncedDocuments = documents.filter(({ syncState }) => syncState !== 'synced');
    await getRecordStore(stores, name).purgeDocuments(unsyncedDocuments);
  }
  await stores.summaries.purgeDocuments(
    await stores.summaries.findByIds(records.wells.map(({ id }) => id)),
  );
  await purgeOrphanedPhotoFiles(stores, photoFiles);
}

/** Repeats, because a successor id can be among ids too. */
async function reassignIds(
  replica: Replica,
  name: CollectionName,
  ids: string[],
  needsNewId: (document: RecordDocument) => boolean,
): Promise<void> {
  const documents = (await findRestoredDocuments(replica, name, ids)).filter(needsNewId);
  if (documents.length === 0) return;
  await moveToSuccessorIds(replica, { name, documents });
  await reassignIds(replica, name, ids, needsNewId);
}

/** Gives new ids to the restored records among purgedIds. */
export function reassignPurgedIds(
  replica: Replica,
  name: CollectionName,
  purgedIds: string[],
): Promise<void> {
  return reassignIds(replica, name, purgedIds, () => true);
}

/** Gives new ids to the restored records that the server holds as deleted or under another well. */
export function reassignDeletedIds(
  replica: Replica,
  name: CollectionName,
  serverRecords: ArchivedRecord[],
): Promise<void> {
  const serverRecordsById = new Map(serverRecords.map((record) => [record.id, record]));
  return reassignIds(replica, name, [...serverRecordsById.keys()], ({ id, wellId, record }) => {
    const serverRecord = serverRecordsById.get(id);
    if (serverRecord === undefined) return false;
    if (getWellId(serverRecord) !== wellId) return true;
    return serverRecord.deleted && compareVersions(serverRecord, record) >= 0;
  });
}
