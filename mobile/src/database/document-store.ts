import {
  getDefaultRevision,
  getDefaultRxDocumentMeta,
  normalizeMangoQuery,
  prepareQuery,
  type BulkWriteRow,
  type MangoQuerySelector,
  type MangoQuerySortPart,
  type RxCollection,
  type RxDocumentData,
} from 'rxdb';
import { map, type Observable } from 'rxjs';

const WRITE_CONTEXT = 'document-store';

/** previous is the stored state that document replaces. An outdated one is a conflict. */
type DocumentWrite<Document> = { document: Document; previous?: RxDocumentData<Document> };

export type DocumentStore<Document> = {
  findByIds: (ids: string[]) => Promise<RxDocumentData<Document>[]>;
  /** Returns the documents whose fields equal the given values, in primary key order. */
  findByFields: (fields: Partial<Document>) => Promise<RxDocumentData<Document>[]>;
  writeDocuments: (writes: DocumentWrite<Document>[]) => Promise<void>;
  /** Removes documents permanently. */
  purgeDocuments: (documents: RxDocumentData<Document>[]) => Promise<void>;
  /** Emits the new states of the documents of each committed write. */
  observeChanges: () => Observable<Document[]>;
};

/**
 * Reads and writes plain objects through the collection's storage instance, which maintains
 * revisions and change events. After one storage exception, RxDB's incremental write queue never
 * settles and a cached RxQuery always rejects. RxDocument wrappers are also slow without a JIT.
 */
export function createDocumentStore<Document>(
  collection: RxCollection<Document>,
): DocumentStore<Document> {
  const { storageInstance } = collection;
  const { jsonSchema: schema, primaryPath } = collection.schema;
  const primaryKeyOrder: MangoQuerySortPart = { [primaryPath]: 'asc' };

  async function writeRows(rows: BulkWriteRow<Document>[]): Promise<void> {
    if (rows.length === 0) return;
    const [error] = (await storageInstance.bulkWrite(rows, WRITE_CONTEXT)).error;
    if (error !== undefined) {
      throw new Error(
        `Write of id ${error.documentId} to ${collection.name} failed with status ${error.status}`,
      );
    }
  }

  return {
    findByIds: (ids) => storageInstance.findDocumentsById(ids, false),

    async findByFields(fields) {
      const query = {
        selector: { ...fields, _deleted: false } as MangoQuerySelector<Document>,
        sort: [primaryKeyOrder as MangoQuerySortPart<Document>],
      };
      const preparedQuery = prepareQuery(schema, normalizeMangoQuery(schema, query));
      return (await storageInstance.query(preparedQuery)).documents;
    },

    writeDocuments: (writes) =>
      writeRows(
        writes.map(({ document, previous }) => ({
          previous,
          document: {
            ...document,
            _deleted: false,
            _attachments: {},
            _rev: getDefaultRevision(),
            _meta: previous?._meta ?? getDefaultRxDocumentMeta(),
          },
        })),
      ),

    async purgeDocuments(documents) {
      await writeRows(
        documents.map((previous) => ({ previous, document: { ...previous, _deleted: true } })),
      );
      let isComplete = false;
      while (!isComplete) isComplete = await storageInstance.cleanup(0);
    },

    observeChanges: () =>
      storageInstance
        .changeStream()
        .pipe(map(({ events }) => events.map(({ documentData }) => documentData))),
  };
}
