import type { RecordMetadata } from '@well/domain/records';
import { COLLECTION_NAMES, compareVersions, type CollectionName } from '@well/domain/sync';
import { chunk, uniq } from 'es-toolkit';
import type { RxDatabase } from 'rxdb';
import type { PhotoDirectory } from '../platform/photos/types.ts';
import {
  getRecordStore,
  openRecordStore,
  openSummaryStore,
  WELL_RECORD_COLLECTIONS,
} from './collections.ts';
import type { DocumentStore } from './document-store.ts';
import { createRecordDocument } from './record-document.ts';
import { findDocumentMap } from './record-queries.ts';
import type { Replica } from './replica.ts';
import type { RecordDocument } from './schemas.ts';

/** Precedes every real write, so any setting that the account has chosen wins. */
const GUEST_SETTING_UPDATED_AT = '2000-01-01T00:00:00.000Z';
/** Bounds the size of one SQL parameter. */
const BATCH_SIZE = 1000;

export function isGuestSetting({ updatedAt }: RecordMetadata): boolean {
  return updatedAt === GUEST_SETTING_UPDATED_AT;
}

async function copySettings(documents: RecordDocument[], account: Replica): Promise<void> {
  const store = getRecordStore(account.stores, 'settings');
  const storedById = await findDocumentMap(
    store,
    documents.map(({ id }) => id),
  );
  const records = documents
    .filter(({ id }) => !storedById.has(id))
    .map(({ record }) => ({ ...record, updatedAt: GUEST_SETTING_UPDATED_AT }));
  await store.writeDocuments(
    records.map((record) => ({ document: createRecordDocument(record, 'pending') })),
  );
}

async function copyRecords(name: CollectionName, documents: RecordDocument[], account: Replica) {
  const store = getRecordStore(account.stores, name);
  for (const batch of chunk(documents, BATCH_SIZE)) {
    const storedById = await findDocumentMap(
      store,
      batch.map(({ id }) => id),
    );
    const writes = batch
      .map((document) => ({ document, previous: storedById.get(document.id) }))
      .filter(
        ({ document, previous }) =>
          !previous || compareVersions(document.record, previous.record) > 0,
      );
    await account.summaryCache.invalidateSummaries(uniq(batch.map(({ wellId }) => wellId)));
    await store.writeDocuments(writes);
  }
}

async function clearAndCloseStore<Document>(store: DocumentStore<Document>): Promise<void> {
  await store.purgeDocuments(await store.findByFields({}));
  await store.close();
}

/**
 * Removes nothing from the guest before the account holds it, so it is safe to repeat after a
 * crash. The guest keeps its settings. Only one guest collection is open at a time, since RxDB
 * allows 13 in a process.
 */
export async function moveGuestData(
  guestDatabase: RxDatabase,
  guestFiles: PhotoDirectory,
  account: Replica,
): Promise<void> {
  const wellStore = await openRecordStore(guestDatabase, 'wells');
  const hasWells = (await wellStore.findByFields({})).length > 0;
  await wellStore.close();

  for (const name of hasWells ? COLLECTION_NAMES : (['settings'] as const)) {
    const store = await openRecordStore(guestDatabase, name);
    const documents = await store.findByFields({});
    await store.close();
    if (name === 'settings') await copySettings(documents, account);
    else await copyRecords(name, documents, account);
  }
  if (!hasWells) return;

  for (const photoId of await guestFiles.listPhotoIds()) {
    await account.photoFiles.writeBytes(photoId, await guestFiles.readBytes(photoId));
    await guestFiles.deleteFile(photoId);
  }

  await clearAndCloseStore(await openSummaryStore(guestDatabase));
  // Wells are last, so a guest without wells has nothing left to move.
  for (const name of [...WELL_RECORD_COLLECTIONS, 'wells'] as const) {
    await clearAndCloseStore(await openRecordStore(guestDatabase, name));
  }
}
