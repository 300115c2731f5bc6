import type { ArchivedRecord, ArchivedRecords } from '@well/domain/export';
import {
  COLLECTION_NAMES,
  compareVersions,
  MAX_CLOCK_LEAD_MS,
  type CollectionName,
} from '@well/domain/sync';
import type { RxDocumentData } from 'rxdb';
import { getRecordStore } from '../collections.ts';
import type { Replica } from '../replica.ts';
import type { RecordDocument } from '../schemas.ts';
import { resolveTargetIds } from './target-ids.ts';

export type RestoreStep = {
  collectionName: CollectionName;
  action: 'insert' | 'update' | 'skip';
  sourceId: string;
  /** Has the local id and wellId. */
  record: ArchivedRecord;
  previous?: RxDocumentData<RecordDocument>;
};

function selectAction(
  record: ArchivedRecord,
  local: ArchivedRecord | undefined,
  currentTimeMs: number,
): RestoreStep['action'] {
  if (local === undefined) return 'insert';
  // A clock correction changes the updatedAt of a write and keeps its writeId.
  if (record.writeId === local.writeId) return 'skip';
  // A version from a fast clock would otherwise supersede every local edit.
  if (Date.parse(record.updatedAt) > currentTimeMs + MAX_CLOCK_LEAD_MS) return 'skip';
  return compareVersions(record, local) > 0 ? 'update' : 'skip';
}

function isExcludedFromMap(record: ArchivedRecord | undefined): boolean {
  return record !== undefined && 'excludeFromMap' in record && record.excludeFromMap === true;
}

/** Returns one step per record, wells first. Must run in the write queue task that applies them. */
export async function planRestore(
  { stores, recordClock }: Replica,
  sourceRecords: ArchivedRecords,
  { canKeepIds }: { canKeepIds: boolean },
): Promise<RestoreStep[]> {
  const currentTimeMs = Date.parse(recordClock.stampWrite().version.updatedAt);
  const steps: RestoreStep[] = [];
  let targetWellIds = new Map<string, string>();

  for (const collectionName of COLLECTION_NAMES) {
    if (sourceRecords[collectionName].length === 0) continue;
    const records = sourceRecords[collectionName].map((record) => {
      const wellId = record.wellId && targetWellIds.get(record.wellId);
      return wellId === undefined ? record : { ...record, wellId };
    });
    const documents = await getRecordStore(stores, collectionName).findByFields({});
    const documentsById = new Map(documents.map((document) => [document.id, document]));
    const targetIds =
      collectionName === 'settings'
        ? new Map<string, string>()
        : resolveTargetIds(records, documents, canKeepIds);
    if (collectionName === 'wells') targetWellIds = targetIds;

    for (const source of records) {
      let record = { ...source, id: targetIds.get(source.id) ?? source.id };
      const previous = documentsById.get(record.id);
      const action = selectAction(record, previous?.record, currentTimeMs);
      const localDocument = previous ?? documentsById.get(source.id);
      // A restore must not put a well on the map that the user has taken off it.
      if (isExcludedFromMap(localDocument?.record) && !isExcludedFromMap(record)) {
        const exclusion = {
          excludeFromMap: true,
          ...recordClock.stampWrite(localDocument).version,
        };
        record = { ...record, ...exclusion };
      }
      steps.push({ collectionName, action, sourceId: source.id, record, previous });
    }
  }
  return steps;
}
