import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase, type DatabaseServices } from '../../mobile/src/database/open-database.ts';
import { getDatabaseName } from '../../mobile/src/database/rx-database.ts';
import type { SqliteDriver } from '../../mobile/src/database/sqlite/driver.ts';
import { createSqliteStorage } from '../../mobile/src/database/sqlite/storage.ts';
import type { Database } from '../../mobile/src/database/types.ts';
import { generateSequentialId } from './factories.ts';
import { createMemoryPhotoFileStore } from './memory-photo-file-store.ts';
import { openNodeSqliteDriver } from './node-sqlite-driver.ts';

/** Runs before each SQL statement. An exception makes the statement fail. */
type StatementHook = (sql: string, parameters: string[]) => void;

export type DatabaseTestContext = ReturnType<typeof createDatabaseTestContext>;

/** Provides the database's services on temporary SQLite files, for vitest and jest. */
export function createDatabaseTestContext() {
  const directory = mkdtempSync(join(tmpdir(), 'well-database-'));
  const getFilePath = (databaseName: string) => join(directory, `${databaseName}.sqlite`);
  const loggedErrors: unknown[] = [];
  let currentTime = new Date('2026-06-15T12:00:00.000Z');
  let statementHook: StatementHook | undefined;
  let database: Database | undefined;

  function openDriver(databaseName: string): SqliteDriver {
    const driver = openNodeSqliteDriver(getFilePath(databaseName));
    return {
      async runStatement(sql, parameters) {
        statementHook?.(sql, parameters);
        return driver.runStatement(sql, parameters);
      },
      async selectRows(sql, parameters) {
        statementHook?.(sql, parameters);
        return driver.selectRows(sql, parameters);
      },
      close: driver.close,
    };
  }

  const services: DatabaseServices = {
    storage: createSqliteStorage(openDriver),
    async hashFunction(input) {
      if (typeof input !== 'string') throw new TypeError('input must be a string');
      return createHash('sha256').update(input).digest('hex');
    },
    getCurrentTime: () => currentTime,
    generateId: generateSequentialId,
    photoFiles: createMemoryPhotoFileStore(),
    logError: (error) => loggedErrors.push(error),
  };

  return {
    services,
    /** Searches the bytes of all database files. */
    isOnDisk: (text: string) =>
      readdirSync(directory).some((name) => readFileSync(join(directory, name)).includes(text)),
    /** The guest's database file. */
    filePath: getFilePath(getDatabaseName()),
    loggedErrors,
    setCurrentTime(time: Date | string | number) {
      currentTime = new Date(time);
    },
    setStatementHook(hook: StatementHook) {
      statementHook = hook;
    },
    /** Fails the statements that match sqlPattern, by default all writes, until clearFailures. */
    failStatements(sqlPattern = /^INSERT/) {
      statementHook = (sql) => {
        if (sqlPattern.test(sql)) throw new Error('disk I/O error');
      };
    },
    clearFailures() {
      statementHook = undefined;
    },
    /** Closes the previous database first, so a second call simulates a restart. */
    async openDatabase(userId?: string): Promise<Database> {
      await database?.close();
      database = await openDatabase(services, userId);
      return database;
    },
    async dispose() {
      await database?.close();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
