import { createTaskQueue } from '../task-queue.ts';
import type { SqliteDriver } from './driver.ts';

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // With NORMAL, a power loss can roll back a commit that the app has reported as saved.
  'PRAGMA synchronous = FULL',
  // On iOS, a plain fsync does not flush the drive's cache.
  'PRAGMA fullfsync = ON',
  // Overwrites the content of purged records.
  'PRAGMA secure_delete = ON',
  // Up to 16 MB. The primary key index of 50,000 records exceeds the default of 2 MB.
  'PRAGMA cache_size = -16000',
];

export type Connection = {
  /** No other task uses the driver until task has settled. */
  runExclusive: <Result>(task: (driver: SqliteDriver) => Promise<Result>) => Promise<Result>;
  /** Idempotent. The last release of a database closes its driver. */
  release: () => Promise<void>;
};

type PoolEntry = { driver: SqliteDriver; connections: Set<Connection> };

/** Shares one driver among the collections of a database, so that none gets SQLITE_BUSY. */
export function createConnectionPool(openDriver: (databaseName: string) => SqliteDriver) {
  const entriesByName = new Map<string, PoolEntry>();
  const { runTask } = createTaskQueue();

  async function openEntry(databaseName: string): Promise<PoolEntry> {
    const driver = openDriver(databaseName);
    try {
      for (const pragma of PRAGMAS) await driver.selectRows(pragma, []);
    } catch (error) {
      await driver.close();
      throw error;
    }
    const entry = { driver, connections: new Set<Connection>() };
    entriesByName.set(databaseName, entry);
    return entry;
  }

  function addConnection(databaseName: string, { driver, connections }: PoolEntry): Connection {
    const connection: Connection = {
      runExclusive: (task) =>
        runTask(() => {
          if (!connections.has(connection)) {
            throw new Error(`The connection to database ${databaseName} is closed`);
          }
          return task(driver);
        }),
      release: () =>
        runTask(async () => {
          const wasOpen = connections.delete(connection);
          if (wasOpen && connections.size === 0) {
            entriesByName.delete(databaseName);
            await driver.close();
          }
        }),
    };
    connections.add(connection);
    return connection;
  }

  return {
    acquireConnection: (databaseName: string): Promise<Connection> =>
      runTask(async () => {
        const entry = entriesByName.get(databaseName) ?? (await openEntry(databaseName));
        return addConnection(databaseName, entry);
      }),
  };
}
