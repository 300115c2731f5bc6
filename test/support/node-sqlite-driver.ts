import { DatabaseSync } from 'node:sqlite';
import type { SqliteDriver } from '../../mobile/src/database/sqlite/driver.ts';

export function openNodeSqliteDriver(filePath: string): SqliteDriver {
  const database = new DatabaseSync(filePath);
  return {
    async runStatement(sql, parameters) {
      database.prepare(sql).run(...parameters);
    },
    async selectRows<Row>(sql: string, parameters: string[]) {
      return database.prepare(sql).all(...parameters) as Row[];
    },
    async close() {
      database.close();
    },
  };
}
