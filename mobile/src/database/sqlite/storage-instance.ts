import {
  categorizeBulkWriteRows,
  now,
  type EventBulk,
  type RxDocumentData,
  type RxStorageChangeEvent,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type StringKeys,
} from 'rxdb';
import { Subject } from 'rxjs';
import type { Connection } from './connection-pool.ts';
import { queryDocuments, selectDocumentsById } from './query.ts';
import { deleteTombstones, dropTable, upsertDocuments, type Table } from './table.ts';

export function createSqliteStorageInstance<Document>(
  connection: Connection,
  table: Table,
  parameters: RxStorageInstanceCreationParams<Document, unknown>,
): RxStorageInstance<Document, unknown, unknown> {
  const { databaseName, collectionName, schema } = parameters;
  const primaryPath = table.primaryPath as StringKeys<Document>;
  const changes = new Subject<
    EventBulk<RxStorageChangeEvent<RxDocumentData<Document>>, RxStorageDefaultCheckpoint>
  >();

  function getId(document: Document): string {
    return document[primaryPath] as string;
  }

  const instance: RxStorageInstance<Document, unknown, unknown> = {
    databaseName,
    collectionName,
    schema,
    internals: {},
    options: {},

    // The revision check and the write share one exclusive task, so no update is lost between them.
    bulkWrite: (rows, context) =>
      connection.runExclusive(async (driver) => {
        const ids = rows.map(({ document }) => getId(document));
        const storedDocuments = await selectDocumentsById<Document>(driver, table, ids);
        const storedById = new Map(storedDocuments.map((document) => [getId(document), document]));
        const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
          categorizeBulkWriteRows(instance, primaryPath, storedById, rows, context);
        if (newestRow === undefined) return { error: errors };

        const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => document);
        await upsertDocuments(driver, table, documents);
        if (eventBulk.events.length > 0) {
          const checkpoint = { id: getId(newestRow.document), lwt: newestRow.document._meta.lwt };
          changes.next({ ...eventBulk, checkpoint });
        }
        return { error: errors };
      }),

    async findDocumentsById(ids, withDeleted) {
      const documents = await connection.runExclusive((driver) =>
        selectDocumentsById<Document>(driver, table, ids),
      );
      return documents.filter((document) => withDeleted || !document._deleted);
    },

    query: ({ query }) =>
      connection.runExclusive(async (driver) => ({
        documents: await queryDocuments(driver, table, schema, query),
      })),

    async count(preparedQuery) {
      const { documents } = await instance.query(preparedQuery);
      const mode = preparedQuery.queryPlan.selectorSatisfiedByIndex ? 'fast' : 'slow';
      return { count: documents.length, mode };
    },

    getAttachmentData: () =>
      Promise.reject(new Error('The SQLite storage does not support attachments')),

    changeStream: () => changes.asObservable(),

    async cleanup(minimumDeletedTimeMs) {
      const cutoffTimeMs = now() - minimumDeletedTimeMs;
      await connection.runExclusive((driver) => deleteTombstones(driver, table, cutoffTimeMs));
      return true;
    },

    async close() {
      await connection.release();
      changes.complete();
    },

    async remove() {
      await connection.runExclusive((driver) => dropTable(driver, table));
      await instance.close();
    },
  };
  return instance;
}
