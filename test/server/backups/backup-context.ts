import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createBackup } from '../../../server/src/backups/create-backup.ts';
import { restoreBackup } from '../../../server/src/backups/restore-backup.ts';
import { createAccountWithData } from '../support/account-requests.ts';
import { startServer } from '../support/start-server.ts';
import { createTemporaryDirectory } from '../support/temporary-files.ts';

export type DataState = 'intact' | 'corrupt' | 'lost';

/** Starts a server with one account, and backs it up while it runs. */
export async function createBackupContext() {
  const storage = {
    dataDirectory: await createTemporaryDirectory(),
    backupDirectory: await createTemporaryDirectory(),
  };
  const server = await startServer(storage);
  const account = await createAccountWithData(server, 'alice');
  const backupName = await createBackup(storage, new Date());

  async function restoreServer(dataState: DataState, name = backupName) {
    await server.dispose();
    if (dataState === 'lost') await rm(storage.dataDirectory, { recursive: true });
    if (dataState === 'corrupt') {
      await writeFile(join(storage.dataDirectory, 'server.sqlite'), 'x'.repeat(8192));
    }
    await restoreBackup(storage, name, new Date());
    return startServer(storage);
  }

  return { storage, server, account, backupName, restoreServer };
}
