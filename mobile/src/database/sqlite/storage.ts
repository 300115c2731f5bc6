import { ensureRxStorageInstanceParamsAreCorrect, RXDB_VERSION, type RxStorage } from 'rxdb';
import { createConnectionPool } from './connection-pool.ts';
import type { SqliteDriver } from './driver.ts';
import { createSqliteStorageInstance } from './storage-instance.ts';
import { createTable, describeTable } from './table.ts';

/**
 * An RxStorage with one table per collection. It must be the only writer of its files.
 * RxDB's free SQLite storage is a trial with a document limit, so it cannot be used.
 */
export function createSqliteStorage(
  openDriver: (databaseName: string) => SqliteDriver,
): RxStorage<unknown, unknown> {
  const pool = createConnectionPool(openDriver);
  return {
    name: 'well-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(parameters) {
      ensureRxStorageInstanceParamsAreCorrect(parameters);
      const table = describeTable(parameters.collectionName, parameters.schema);
      const connection = await pool.acquireConnection(parameters.databaseName);
      try {
        await connection.runExclusive((driver) => createTable(driver, table));
      } catch (error) {
        await connection.release();
        throw error;
      }
      return createSqliteStorageInstance(connection, table, parameters);
    },
  };
}
