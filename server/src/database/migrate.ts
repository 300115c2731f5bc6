import type { Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { createMetadata } from './migrations/0001-create-metadata.ts';
import { createAccounts } from './migrations/0002-create-accounts.ts';
import { createRecords } from './migrations/0003-create-records.ts';
import { createMap } from './migrations/0004-create-map.ts';
import { createPurchases } from './migrations/0005-create-purchases.ts';
import { createPumpingTests } from './migrations/0006-create-pumping-tests.ts';
import type { DatabaseSchema } from './schema.ts';

/** Applied in key order. A released migration is never edited or renamed. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-create-metadata': { up: createMetadata },
  '0002-create-accounts': { up: createAccounts },
  '0003-create-records': { up: createRecords },
  '0004-create-map': { up: createMap },
  '0005-create-purchases': { up: createPurchases },
  '0006-create-pumping-tests': { up: createPumpingTests },
};

export async function migrateDatabase(database: Kysely<DatabaseSchema>): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
