import { DatabaseSync } from 'node:sqlite';
import { Kysely } from 'kysely';
import { NodeSqliteDialect } from './node-sqlite-dialect.ts';
import type { Database } from './open-database.ts';

/** The writer locks readers out briefly while it truncates the write-ahead log. */
const BUSY_TIMEOUT_MS = 5000;

export function openReadOnlyConnection(path: string): DatabaseSync {
  return new DatabaseSync(path, { readOnly: true, timeout: BUSY_TIMEOUT_MS });
}

export function openReadOnlyDatabase(path: string): Database {
  return new Kysely({ dialect: new NodeSqliteDialect(openReadOnlyConnection(path)) });
}
