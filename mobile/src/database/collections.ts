import type {
  Measurement,
  Photo,
  PumpingTest,
  RecordMetadata,
  ServiceEvent,
  Well,
} from '@well/domain/records';
import { COLLECTION_NAMES, type CollectionName, type SettingRecord } from '@well/domain/sync';
import type { MigrationStrategies, RxCollection, RxDatabase } from 'rxdb';
import { createDocumentStore, type DocumentStore } from './document-store.ts';
import { migrateCollection } from './migration.ts';
import {
  DEVICE_SETTINGS_SCHEMA,
  RECORD_SCHEMA,
  SUMMARY_SCHEMA,
  SYNC_PROGRESS_SCHEMA,
  type DocumentSchema,
  type RecordDocument,
} from './schemas.ts';

export type RecordStore<StoredRecord extends RecordMetadata> = DocumentStore<
  RecordDocument<StoredRecord>
>;

/** The collections whose records belong to a well. */
export const WELL_RECORD_COLLECTIONS = COLLECTION_NAMES.filter(
  (name) => name !== 'wells' && name !== 'settings',
);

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

export function openRecordStore<StoredRecord extends RecordMetadata>(
  rxDatabase: RxDatabase,
  name: CollectionName,
): Promise<RecordStore<StoredRecord>> {
  return openStore<RecordDocument<StoredRecord>>(rxDatabase, name, RECORD_SCHEMA);
}

/** When WellSummary changes shape, add a strategy that returns null: it drops the cached values. */
export function openSummaryStore(rxDatabase: RxDatabase) {
  return openStore(rxDatabase, 'summaries', SUMMARY_SCHEMA);
}

export function openDeviceSettingsStore(rxDatabase: RxDatabase) {
  return openStore(rxDatabase, 'deviceSettings', DEVICE_SETTINGS_SCHEMA);
}

/** Returns a store without its record type, for code that treats all collections alike. */
export function getRecordStore(stores: Stores, name: CollectionName): RecordStore<RecordMetadata> {
  return stores[name] as unknown as RecordStore<RecordMetadata>;
}

export async function openStores(rxDatabase: RxDatabase) {
  return {
    wells: await openRecordStore<Well>(rxDatabase, 'wells'),
    measurements: await openRecordStore<Measurement>(rxDatabase, 'measurements'),
    serviceEvents: await openRecordStore<ServiceEvent>(rxDatabase, 'serviceEvents'),
    pumpingTests: await openRecordStore<PumpingTest>(rxDatabase, 'pumpingTests'),
    photos: await openRecordStore<Photo>(rxDatabase, 'photos'),
    settings: await openRecordStore<SettingRecord>(rxDatabase, 'settings'),
    deviceSettings: await openDeviceSettingsStore(rxDatabase),
    summaries: await openSummaryStore(rxDatabase),
    syncProgress: await openStore(rxDatabase, 'syncProgress', SYNC_PROGRESS_SCHEMA),
  };
}
