import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { completeDeletions } from '../accounts/delete-account.ts';
import { getJournalDirectory } from '../accounts/deletion-journal.ts';
import { getDataPaths } from '../data-paths.ts';
import { openDatabase } from '../database/open-database.ts';
import type { StorageConfig } from '../environment.ts';
import { copyFileAtomically, flushPath } from '../file-system.ts';
import { formatBackupName, listBackupNames } from './backup-names.ts';
import { copyPhotos } from './copy-photos.ts';

const SQLITE_CORRUPT = 11;
const SQLITE_NOTADB = 26;

async function assertBackupExists(backupDirectory: string, name: string): Promise<void> {
  const names = await listBackupNames(backupDirectory);
  if (!names.includes(name)) {
    throw new Error(`Backup name must be one of [${names.join(', ')}], received "${name}"`);
  }
  const journalDirectory = getJournalDirectory(backupDirectory);
  if (!existsSync(journalDirectory)) {
    throw new Error(`${journalDirectory} is missing: account deletions cannot be reapplied`);
  }
}

/** In WAL mode each open connection holds a shared lock, which prevents an exclusive one. */
function assertDatabaseClosed(databasePath: string): void {
  if (!existsSync(databasePath)) return;
  try {
    using connection = new DatabaseSync(databasePath);
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; ROLLBACK');
  } catch (error) {
    const { errcode } = error as { errcode?: number };
    if (errcode === SQLITE_CORRUPT || errcode === SQLITE_NOTADB) return;
    throw new Error(`Cannot lock ${databasePath}: stop the server first`, { cause: error });
  }
}

function assertIntegrity(databasePath: string): void {
  using connection = new DatabaseSync(databasePath);
  const result = connection.prepare('PRAGMA integrity_check').get()?.integrity_check;
  if (result !== 'ok') throw new Error(`Backup failed integrity_check: ${String(result)}`);
  // An empty file passes integrity_check, but fails this query.
  connection.exec('SELECT epoch FROM metadata');
}

async function prepareDatabase(
  databasePath: string,
  storage: StorageConfig,
  now: Date,
): Promise<void> {
  await using database = await openDatabase(databasePath);
  await completeDeletions({
    database,
    photoDirectory: getDataPaths(storage.dataDirectory).photoDirectory,
    backupDirectory: storage.backupDirectory,
    getCurrentTime: () => now,
  });
  // Since the backup, these tokens and codes may have been revoked and this mail sent.
  for (const table of ['refreshTokens', 'deletionCodes', 'outbox'] as const) {
    await database.deleteFrom(table).execute();
  }
  // A user may have opted out since the backup. Each phone pushes its present choice again.
  await database.deleteFrom('settings').where('id', '=', 'shareToMap').execute();
  await database.deleteFrom('mapPublication').execute();
  await database.updateTable('metadata').set({ epoch: randomUUID() }).execute();
}

/** Keeps a copy, which expires like a backup, in case the restore was a mistake. */
async function archiveDatabase(
  databasePath: string,
  backupDirectory: string,
  now: Date,
): Promise<void> {
  if (!existsSync(databasePath)) return;
  const archiveDirectory = join(backupDirectory, `${formatBackupName(now.getTime())}.replaced`);
  await mkdir(archiveDirectory, { recursive: true, mode: 0o700 });
  await copyFileAtomically(databasePath, getDataPaths(archiveDirectory).databasePath);
}

/** Requires a stopped server. The last step replaces the database, so a failed call can be repeated. */
export async function restoreBackup(
  storage: StorageConfig,
  name: string,
  now: Date,
): Promise<void> {
  const { dataDirectory, backupDirectory } = storage;
  const source = getDataPaths(join(backupDirectory, name));
  const live = getDataPaths(dataDirectory);
  await assertBackupExists(backupDirectory, name);
  assertDatabaseClosed(live.databasePath);

  const stagingDirectory = join(dataDirectory, 'restore.partial');
  const stagingPath = getDataPaths(stagingDirectory).databasePath;
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(stagingDirectory, { recursive: true, mode: 0o700 });
  try {
    await copyFileAtomically(source.databasePath, stagingPath);
    assertIntegrity(stagingPath);
    await copyPhotos(source.photoDirectory, live.photoDirectory);
    await prepareDatabase(stagingPath, storage, now);

    await archiveDatabase(live.databasePath, backupDirectory, now);
    // SQLite would apply a remaining write-ahead log to the restored file.
    for (const suffix of ['-wal', '-shm']) await rm(live.databasePath + suffix, { force: true });
    await rename(stagingPath, live.databasePath);
    await flushPath(dataDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
