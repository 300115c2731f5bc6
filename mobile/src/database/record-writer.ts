import type { RecordContent, RecordMetadata, Well } from '@well/domain/records';
import { compact, uniq } from 'es-toolkit';
import type { RxDocumentData } from 'rxdb';
import type { RecordStore } from './collections.ts';
import type { RecordClock } from './record-clock.ts';
import { createRecordDocument } from './record-document.ts';
import type { RecordType } from './record-types.ts';
import type { RecordDocument } from './schemas.ts';
import type { SummaryCache } from './summary-cache.ts';
import type { TaskQueue } from './task-queue.ts';
import type { BatchListener, RecordChanges, RecordWriter } from './types.ts';
import { validateFields } from './validation.ts';
import { writeInBatches } from './write-in-batches.ts';

export type WriteContext = {
  generateId: () => string;
  recordClock: RecordClock;
  writeQueue: TaskQueue;
  wellStore: RecordStore<Well>;
  summaryCache: SummaryCache;
};

/** Omits a well's own id, since a well has no wellId. */
function listParentWellIds(contents: object[]): string[] {
  return uniq(compact(contents.map((content) => 'wellId' in content && String(content.wellId))));
}

export function createRecordWriter<StoredRecord extends RecordMetadata>(
  store: RecordStore<StoredRecord>,
  { validator }: RecordType<StoredRecord>,
  { recordClock, generateId, writeQueue, wellStore, summaryCache }: WriteContext,
): RecordWriter<StoredRecord> {
  type Document = RecordDocument<StoredRecord>;

  function buildDocument(content: object, deleted: boolean, previous?: Document): Document {
    const { version, writeTiming } = recordClock.stampWrite(previous);
    const record = validateFields(validator, {
      ...previous?.record,
      ...content,
      ...version,
      id: previous?.id ?? generateId(),
      deleted,
    });
    return { ...createRecordDocument(record, 'pending', previous), writeTiming };
  }

  async function getDocument(id: string): Promise<RxDocumentData<Document>> {
    const [document] = await store.findByIds([id]);
    if (document === undefined) throw new Error(`No record has id ${id}`);
    return document;
  }

  /** A record of a missing or deleted well would be reported as saved and never be shown. */
  async function assertWellsExist(wellIds: string[]): Promise<void> {
    for (const wellId of wellIds) {
      const [well] = await wellStore.findByIds([wellId]);
      if (well === undefined || well.isDeleted) {
        throw new Error(`wellId ${wellId} refers to a missing or deleted well`);
      }
    }
  }

  async function insertDocuments(documents: Document[]): Promise<void> {
    await assertWellsExist(listParentWellIds(documents.map(({ record }) => record)));
    await summaryCache.writeAndRefresh(
      documents.map(({ wellId }) => wellId),
      () => store.writeDocuments(documents.map((document) => ({ document }))),
    );
  }

  function replaceDocument(previous: RxDocumentData<Document>, document: Document): Promise<void> {
    return summaryCache.writeAndRefresh([document.wellId], () =>
      store.writeDocuments([{ previous, document }]),
    );
  }

  async function insertRecord(
    content: RecordContent<StoredRecord>,
    beforeWrite?: (id: string) => Promise<void>,
  ): Promise<StoredRecord> {
    const document = buildDocument(content, false);
    await beforeWrite?.(document.id);
    await insertDocuments([document]);
    return document.record;
  }

  async function insertRecords(contents: RecordContent<StoredRecord>[]): Promise<StoredRecord[]> {
    const documents = contents.map((content) => buildDocument(content, false));
    await insertDocuments(documents);
    return documents.map(({ record }) => record);
  }

  async function updateRecord(
    id: string,
    changes: RecordChanges<StoredRecord>,
  ): Promise<StoredRecord> {
    const previous = await getDocument(id);
    if (previous.isDeleted) throw new Error(`The record with id ${id} is deleted`);
    const content = typeof changes === 'function' ? changes(previous.record) : changes;
    const document = buildDocument(content, false, previous);
    if (document.wellId !== previous.wellId) {
      throw new Error(`wellId must remain ${previous.wellId}, received ${document.wellId}`);
    }
    await assertWellsExist(listParentWellIds([document.record]));
    await replaceDocument(previous, document);
    return document.record;
  }

  async function setDeleted(id: string, deleted: boolean): Promise<void> {
    const previous = await getDocument(id);
    if (previous.isDeleted === deleted) return;
    await replaceDocument(previous, buildDocument({}, deleted, previous));
  }

  async function insertInBatches(
    contents: RecordContent<StoredRecord>[],
    onBatchWritten?: BatchListener,
  ): Promise<void> {
    const wellIds = listParentWellIds(contents);
    await assertWellsExist(wellIds);
    await summaryCache.writeAndRefresh(wellIds, () =>
      writeInBatches(store, contents, {
        buildWrite: (content) => ({ document: buildDocument(content, false) }),
        onBatchWritten,
      }),
    );
  }

  async function markManyDeleted(ids: string[], onBatchWritten?: BatchListener): Promise<void> {
    const documents = (await store.findByIds(uniq(ids))).filter(({ isDeleted }) => !isDeleted);
    await summaryCache.writeAndRefresh(
      documents.map(({ wellId }) => wellId),
      () =>
        writeInBatches(store, documents, {
          buildWrite: (previous) => ({ previous, document: buildDocument({}, true, previous) }),
          onBatchWritten,
        }),
    );
  }

  return {
    insert: (content, beforeWrite) => writeQueue.runTask(() => insertRecord(content, beforeWrite)),
    insertMany: (contents) => writeQueue.runTask(() => insertRecords(contents)),
    insertInBatches: (contents, onBatchWritten) =>
      writeQueue.runTask(() => insertInBatches(contents, onBatchWritten)),
    update: (id, changes) => writeQueue.runTask(() => updateRecord(id, changes)),
    markDeleted: (id) => writeQueue.runTask(() => setDeleted(id, true)),
    markManyDeleted: (ids, onBatchWritten) =>
      writeQueue.runTask(() => markManyDeleted(ids, onBatchWritten)),
    restore: (id) => writeQueue.runTask(() => setDeleted(id, false)),
  };
}
