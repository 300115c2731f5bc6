import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { backup } from 'node:sqlite';
import { getJournalDirectory } from '../accounts/deletion-journal.ts';
import { getDataPaths } from '../data-paths.ts';
import { openReadOnlyConnection } from '../database/open-read-only-database.ts';
import type { StorageConfig } from '../environment.ts';
import { flushPath } from '../file-system.ts';
import { formatBackupName, listBackupNames } from './backup-names.ts';
import { copyPhotos } from './copy-photos.ts';

/** SQLite restarts a backup after a write between two steps, so one step copies every page. */
const PAGES_PER_STEP = 2 ** 31 - 1;

async function copyDatabase(sourcePath: string, targetPath: string): Promise<void> {
  using source = openReadOnlyConnection(sourcePath);
  await backup(source, targetPath, { rate: PAGES_PER_STEP });
  await flushPath(targetPath);
}

/** Copies the database and the photos while the server may be running. Returns the backup's name. */
export async function createBackup(
  { dataDirectory, backupDirectory }: StorageConfig,
  now: Date,
): Promise<string> {
  const name = formatBackupName(now.getTime());
  const partialDirectory = join(backupDirectory, `${name}.partial`);
  const source = getDataPaths(dataDirectory);
  const target = getDataPaths(partialDirectory);
  const previousName = (await listBackupNames(backupDirectory)).at(-1);
  const previous = previousName ? getDataPaths(join(backupDirectory, previousName)) : undefined;

  await mkdir(getJournalDirectory(backupDirectory), { recursive: true, mode: 0o700 });
  await mkdir(partialDirectory, { mode: 0o700 });
  try {
    // The database is copied first, so each photo file that it lists has already been written.
    await copyDatabase(source.databasePath, target.databasePath);
    await copyPhotos(source.photoDirectory, target.photoDirectory, previous?.photoDirectory);
    await flushPath(partialDirectory);
    await rename(partialDirectory, join(backupDirectory, name));
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
  await flushPath(backupDirectory);
  return name;
}
