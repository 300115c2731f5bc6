import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createBackup } from '../../../server/src/backups/create-backup.ts';
import { buildWell } from '../../support/factories.ts';
import { pullWells, pushRecord } from '../support/account-requests.ts';
import { createBackupContext } from './backup-context.ts';

describe('createBackup', () => {
  it('completes during continuous writes', async () => {
    const { storage, server, account, restoreServer } = await createBackupContext();
    let isRunning = true;

    const backupName = createBackup(storage, new Date()).finally(() => (isRunning = false));
    while (isRunning) {
      await pushRecord(server, account, 'wells', buildWell());
      await setImmediate();
    }

    const response = await pullWells(await restoreServer('lost', await backupName), account);
    expect((await response.json()).records).toContainEqual(account.well);
  });

  it('links an unchanged photo to the previous backup', async () => {
    const { storage, account } = await createBackupContext();

    const name = await createBackup(storage, new Date());

    const path = join(
      storage.backupDirectory,
      name,
      'photos',
      account.user.id,
      `${account.photo.id}.jpg`,
    );
    expect((await stat(path)).nlink).toBe(2);
  });
});
