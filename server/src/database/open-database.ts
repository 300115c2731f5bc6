import { DatabaseSync } from 'node:sqlite';
import { Kysely } from 'kysely';
import { migrateDatabase } from './migrate.ts';
import { NodeSqliteDialect } from './node-sqlite-dialect.ts';
import type { DatabaseSchema } from './schema.ts';

export type Database = Kysely<DatabaseSchema>;

const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; -- An acknowledged write survives a power failure.
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON; -- Deleted user data is overwritten in the file.
`;

/** Opens or creates the database at path, which may be ':memory:', and applies the migrations. */
export async function openDatabase(path: string): Promise<Database> {
  const connection = new DatabaseSync(path);
  try {
    connection.exec(PRAGMAS);
    const database = new Kysely<DatabaseSchema>({ dialect: new NodeSqliteDialect(connection) });
    await migrateDatabase(database);
    return database;
  } catch (error) {
    connection.close();
    throw error;
  }
}
