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
import { filter, map, merge, Subject, type Observable } from 'rxjs';

const WRITE_CONTEXT = 'document-store';
const SILENT_WRITE_CONTEXT = 'document-store-silent';

/** previous is the stored state that document replaces. An outdated one is a conflict. */
export type DocumentWrite<Document> = { document: Document; previous?: RxDocumentData<Document> };

export type DocumentStore<Document> = {
  findByIds: (ids: string[]) => Promise<RxDocumentData<Document>[]>;
  /** Returns the documents whose fields equal the given values, in primary key order. */
  findByFields: (fields: Partial<Document>) => Promise<RxDocumentData<Document>[]>;
  writeDocuments: (writes: DocumentWrite<Document>[]) => Promise<void>;
  /** Writes without a change event, so that live queries do not reload for each batch of a sync. */
  writeSilently: (writes: DocumentWrite<Document>[]) => Promise<void>;
  /** Emits one change event for documents that writeSilently has stored. */
  emitChanges: (documents: Document[]) => void;
  /** Removes documents permanently, and inserts replacements in the same atomic write. */
  purgeDocuments: (
    documents: RxDocumentData<Document>[],
    replacements?: Document[],
  ) => Promise<void>;
  /** Emits the new states of the documents of each committed write. */
  observeChanges: () => Observable<Document[]>;
  close: () => Promise<unknown>;
};

function createWriteRow<Document>({
  document,
  previous,
}: DocumentWrite<Document>): BulkWriteRow<Document> {
  return {
    previous,
    document: {
      ...document,
      _deleted: false,
      _attachments: {},
      _rev: getDefaultRevision(),
      _meta: previous?._meta ?? getDefaultRxDocumentMeta(),
    },
  };
}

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
  const emittedChanges = new Subject<Document[]>();

  async function writeRows(rows: BulkWriteRow<Document>[], context = WRITE_CONTEXT): Promise<void> {
    if (rows.length === 0) return;
    const [error] = (await storageInstance.bulkWrite(rows, context)).error;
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

    writeDocuments: (writes) => writeRows(writes.map(createWriteRow)),

    writeSilently: (writes) => writeRows(writes.map(createWriteRow), SILENT_WRITE_CONTEXT),

    emitChanges: (documents) => emittedChanges.next(documents),

    async purgeDocuments(documents, replacements = []) {
      await writeRows([
        ...documents.map((previous) => ({ previous, document: { ...previous, _deleted: true } })),
        ...replacements.map((document) => createWriteRow({ document })),
      ]);
      let isComplete = false;
      while (!isComplete) isComplete = await storageInstance.cleanup(0);
    },

    observeChanges: () =>
      merge(
        emittedChanges,
        storageInstance.changeStream().pipe(
          filter(({ context }) => context !== SILENT_WRITE_CONTEXT),
          map(({ events }) => events.map(({ documentData }) => documentData)),
        ),
      ),

    close: () => collection.close(),
  };
}
