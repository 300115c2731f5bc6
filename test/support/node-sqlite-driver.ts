import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqliteDriver } from '../../mobile/src/database/sqlite/driver.ts';

export function openNodeSqliteDriver(filePath: string): SqliteDriver {
  const database = new DatabaseSync(filePath);
  const statementBySql = new Map<string, StatementSync>();

  function getStatement(sql: string): StatementSync {
    const statement = statementBySql.get(sql) ?? database.prepare(sql);
    statementBySql.set(sql, statement);
    return statement;
  }

  return {
    async runStatement(sql, parameters) {
      getStatement(sql).run(...parameters);
    },
    async selectRows<Row>(sql: string, parameters: string[]) {
      return getStatement(sql).all(...parameters) as Row[];
    },
    async close() {
      database.close();
    },
  };
}
