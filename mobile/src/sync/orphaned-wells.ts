import type { RecordMetadata, Well } from '@well/domain/records';
import type { RxDocumentData } from 'rxdb';
import { getRecordStore, WELL_RECORD_COLLECTIONS } from '../database/collections.ts';
import { purgeOrphanedPhotoFiles, purgeWell } from '../database/purge.ts';
import { createRecordDocument } from '../database/record-document.ts';
import type { RecordDocument } from '../database/schemas.ts';
import type { SyncContext } from './sync-context.ts';

type WellDocument = RxDocumentData<RecordDocument<Well>>;

function createLocalWrite<StoredRecord extends RecordMetadata>(
  { recordClock }: SyncContext,
  record: StoredRecord,
  previous?: RecordDocument,
): RecordDocument<StoredRecord> {
  const { version, writeTiming } = recordClock.stampWrite(previous);
  return {
    ...createRecordDocument({ ...record, ...version, deleted: false }, 'pending'),
    writeTiming,
  };
}

/**
 * The server never accepts a purged id again. The well's new id is stored first and each collection
 * moves in one write, so a repeat after a crash makes no duplicate.
 */
async function moveToNewIds(context: SyncContext, well: WellDocument): Promise<void> {
  const { stores, photoFiles, summaryCache, generateId } = context;
  const wellId = well.replacementId ?? generateId();
  if (well.replacementId === undefined) {
    await stores.wells.writeDocuments([
      { previous: well, document: { ...well, replacementId: wellId } },
      { document: createLocalWrite(context, { ...well.record, id: wellId }) },
    ]);
  }
  const fileIds = new Set(await photoFiles.listPhotoIds());
  await summaryCache.writeAndRefresh([wellId], async () => {
    for (const collection of WELL_RECORD_COLLECTIONS) {
      const store = getRecordStore(stores, collection);
      const documents = await store.findByFields({ isDeleted: false, wellId: well.id });
      const replacements = [];
      for (const { record } of documents) {
        const id = generateId();
        if (fileIds.has(record.id)) {
          await photoFiles.writeBytes(id, await photoFiles.readBytes(record.id));
        }
        replacements.push(createLocalWrite(context, { ...record, id, wellId }));
      }
      await store.purgeDocuments(documents, replacements);
    }
  });
}

/** Does nothing if the well is no longer orphaned. Must run in a task of the write queue. */
export async function resolveOrphanedWell(
  context: SyncContext,
  wellId: string,
  choice: 'keep' | 'discard',
): Promise<void> {
  const { stores, photoFiles, summaryCache } = context;
  const [well] = await stores.wells.findByIds([wellId]);
  if (well?.orphanState === 'deleted') {
    const document =
      choice === 'keep'
        ? createLocalWrite(context, well.record, well)
        : { ...well, orphanState: undefined };
    await summaryCache.writeAndRefresh([wellId], () =>
      stores.wells.writeDocuments([{ previous: well, document }]),
    );
  } else if (well?.orphanState === 'purged') {
    if (choice === 'keep') await moveToNewIds(context, well);
    await purgeWell(stores, wellId);
    await purgeOrphanedPhotoFiles(stores, photoFiles);
  }
}
