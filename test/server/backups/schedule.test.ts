import { readdir } from 'node:fs/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { listBackupNames } from '../../../server/src/backups/backup-names.ts';
import {
  createBackupIfDue,
  deleteExpiredBackups,
} from '../../../server/src/backups/backup-schedule.ts';
import { createBackup } from '../../../server/src/backups/create-backup.ts';
import { createBackupContext } from './backup-context.ts';

describe('the backup schedule', () => {
  it.each([
    [0.9, 1],
    [1, 2],
  ])('after %d days, has created %i backups', async (dayCount, expectedCount) => {
    const { storage } = await createBackupContext();

    await createBackupIfDue(storage, new Date(Date.now() + dayCount * millisecondsInDay));

    expect(await listBackupNames(storage.backupDirectory)).toHaveLength(expectedCount);
  });

  it('continues after a backup that a wrong clock dated in the future', async () => {
    const { storage } = await createBackupContext();
    await createBackup(storage, new Date(Date.now() + 365 * millisecondsInDay));

    await createBackupIfDue(storage, new Date(Date.now() + millisecondsInDay));

    expect(await listBackupNames(storage.backupDirectory)).toHaveLength(3);
  });

  it('keeps a backup for 28 days', async () => {
    const { storage, backupName } = await createBackupContext();

    await deleteExpiredBackups(
      storage.backupDirectory,
      new Date(Date.now() + 28 * millisecondsInDay),
    );

    expect(await listBackupNames(storage.backupDirectory)).toEqual([backupName]);
  });

  it('keeps only the journal after 29 days', async () => {
    const { storage, restoreServer } = await createBackupContext();
    await restoreServer('intact');

    await deleteExpiredBackups(
      storage.backupDirectory,
      new Date(Date.now() + 29 * millisecondsInDay),
    );

    expect(await readdir(storage.backupDirectory)).toEqual(['deleted-users']);
  });
});
