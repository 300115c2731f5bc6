import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { listBackupNames } from '../../../server/src/backups/backup-names.ts';
import type { StorageConfig } from '../../../server/src/environment.ts';
import { createAccountWithData, sendRequest } from '../support/account-requests.ts';
import { startServer } from '../support/start-server.ts';
import { createBackupContext } from './backup-context.ts';

function runScript(storage: StorageConfig, ...scriptArguments: string[]) {
  const env = {
    ...process.env,
    DATA_DIRECTORY: storage.dataDirectory,
    BACKUP_DIRECTORY: storage.backupDirectory,
  };
  return promisify(execFile)('npm', ['run', ...scriptArguments], { env });
}

describe('the npm scripts', () => {
  it('back up a running server and restore it', async () => {
    const { storage, server } = await createBackupContext();
    const account = await createAccountWithData(server, 'bob');
    await runScript(storage, 'backup');
    await server.dispose();
    await rm(storage.dataDirectory, { recursive: true });

    await runScript(storage, 'restore', (await listBackupNames(storage.backupDirectory)).at(-1)!);

    expect((await sendRequest(await startServer(storage), account, account.photoPath)).status).toBe(
      200,
    );
  });

  it('refuse to restore while the server runs', async () => {
    const { storage, backupName } = await createBackupContext();

    await expect(runScript(storage, 'restore', backupName)).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining('stop the server first'),
    });
  });
});
