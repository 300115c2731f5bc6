import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '../durations.ts';
import type { StorageConfig } from '../environment.ts';
import { formatBackupName, listBackupNames, listTimestampedNames } from './backup-names.ts';
import { createBackup } from './create-backup.ts';

const BACKUP_INTERVAL_MS = DAY_MS;
/** One day less than the 30 days within which a deleted account's data must be erased. */
const BACKUP_RETENTION_MS = 29 * DAY_MS;

export async function createBackupIfDue(storage: StorageConfig, now: Date): Promise<void> {
  const cutoffName = formatBackupName(now.getTime() - BACKUP_INTERVAL_MS);
  const currentName = formatBackupName(now.getTime());
  const names = await listBackupNames(storage.backupDirectory);
  // A backup that a wrong clock dated in the future must not suspend the schedule until that date.
  const hasRecentBackup = names.some((name) => name > cutoffName && name <= currentName);
  if (!hasRecentBackup) await createBackup(storage, now);
}

export async function deleteExpiredBackups(backupDirectory: string, now: Date): Promise<void> {
  const cutoffName = formatBackupName(now.getTime() - BACKUP_RETENTION_MS);
  for (const name of await listTimestampedNames(backupDirectory)) {
    if (name <= cutoffName) await rm(join(backupDirectory, name), { recursive: true });
  }
}
