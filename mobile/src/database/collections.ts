import type { Measurement, Photo, RecordMetadata, ServiceEvent, Well } from '@well/domain/records';
import type { MigrationStrategies, RxCollection, RxDatabase } from 'rxdb';
import { createDocumentStore, type DocumentStore } from './document-store.ts';
import { migrateCollection } from './migration.ts';
import {
  RECORD_SCHEMA,
  SETTINGS_SCHEMA,
  SUMMARY_SCHEMA,
  type DocumentSchema,
  type RecordDocument,
} from './schemas.ts';

export type RecordStore<StoredRecord extends RecordMetadata> = DocumentStore<
  RecordDocument<StoredRecord>
>;

export type Stores = Awaited<ReturnType<typeof openStores>>;

/**
 * Resolves after pending migrations. migrationStrategies[n] converts a document from version
 * n - 1 to n, so the schema version is the number of strategies.
 */
export async function openStore<Document>(
  rxDatabase: RxDatabase,
  name: string,
  schema: DocumentSchema<Document>,
  migrationStrategies: MigrationStrategies = {},
): Promise<DocumentStore<Document>> {
  const version = Object.keys(migrationStrategies).length;
  const collections = await rxDatabase.addCollections({
    [name]: { schema: { ...schema, version }, migrationStrategies, autoMigrate: false },
  });
  const collection = collections[name] as RxCollection<Document>;
  await migrateCollection(collection);
  return createDocumentStore(collection);
}

export async function openStores(rxDatabase: RxDatabase) {
  function openRecordStore<StoredRecord extends RecordMetadata>(name: string) {
    return openStore<RecordDocument<StoredRecord>>(rxDatabase, name, RECORD_SCHEMA);
  }
  return {
    wells: await openRecordStore<Well>('wells'),
    measurements: await openRecordStore<Measurement>('measurements'),
    serviceEvents: await openRecordStore<ServiceEvent>('serviceEvents'),
    photos: await openRecordStore<Photo>('photos'),
    // When WellSummary changes shape, add a strategy that returns null: it drops the cached values.
    summaries: await openStore(rxDatabase, 'summaries', SUMMARY_SCHEMA),
    settings: await openStore(rxDatabase, 'settings', SETTINGS_SCHEMA),
  };
}
