import { addRxPlugin, type RxCollection } from 'rxdb';
import { RxDBMigrationSchemaPlugin, type RxMigrationStatus } from 'rxdb/plugins/migration-schema';

addRxPlugin(RxDBMigrationSchemaPlugin);

/**
 * One batch makes the migration atomic. With several, RxDB 17.6 advances its checkpoint past a
 * failed batch, and the next attempt drops the old table without having copied those documents.
 */
const BATCH_SIZE = Number.MAX_SAFE_INTEGER;

/**
 * Replaces RxDB's autoMigrate, which rejects on the stored status of an earlier failed attempt,
 * so a migration that once met a full disk could not be retried.
 */
export async function migrateCollection<Document>(
  collection: RxCollection<Document>,
): Promise<void> {
  if (!(await collection.migrationNeeded())) return;
  const migration = collection.getMigrationState();
  let latestState: RxMigrationStatus | undefined;
  const subscription = migration.$.subscribe((state) => {
    latestState = state;
  });
  try {
    await migration.startMigration(BATCH_SIZE);
  } finally {
    subscription.unsubscribe();
  }
  if (latestState?.status !== 'DONE') {
    throw new Error(`Migration of ${collection.name} failed`, { cause: latestState?.error });
  }
}
