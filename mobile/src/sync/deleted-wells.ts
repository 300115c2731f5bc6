import { getRecordStore, WELL_RECORD_COLLECTIONS } from '../database/collections.ts';
import type { RecordDocument } from '../database/schemas.ts';
import type { SyncContext } from './sync-context.ts';

/** Counts the records that were written after the well's deletion, so its author never saw them. */
export async function countRecordsAfterDeletion(
  { stores }: SyncContext,
  well: RecordDocument,
): Promise<number> {
  let recordCount = 0;
  for (const collection of WELL_RECORD_COLLECTIONS) {
    const documents = await getRecordStore(stores, collection).findByFields({
      isDeleted: false,
      wellId: well.id,
    });
    recordCount += documents.filter(
      ({ record }) => record.updatedAt > well.record.updatedAt,
    ).length;
  }
  return recordCount;
}

export async function findDeletedWellIds({ stores }: SyncContext): Promise<Set<string>> {
  return new Set((await stores.wells.findByFields({ isDeleted: true })).map(({ id }) => id));
}

export async function findOrphanedWells({ stores }: SyncContext) {
  const wells = await stores.wells.findByFields({ isDeleted: true });
  return new Map(wells.filter(({ orphanState }) => orphanState).map((well) => [well.id, well]));
}
