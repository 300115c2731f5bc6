import { openDatabaseSync } from 'expo-sqlite';
import type { SqliteDriver } from '../database/sqlite/driver.ts';

/**
 * Statements use the asynchronous API, which keeps each fsync off the JavaScript thread.
 * The storage sets the durability pragmas.
 */
export function openExpoSqliteDriver(databaseName: string): SqliteDriver {
  const database = openDatabaseSync(`${databaseName}.sqlite`);
  return {
    async runStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
