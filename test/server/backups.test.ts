import { execFile } from 'node:child_process';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { getJournalDirectory } from '../../server/src/accounts/deletion-journal.ts';
import { listBackupNames } from '../../server/src/backups/backup-names.ts';
import {
  createBackupIfDue,
  deleteExpiredBackups,
} from '../../server/src/backups/backup-schedule.ts';
import { createBackup } from '../../server/src/backups/create-backup.ts';
import { restoreBackup } from '../../server/src/backups/restore-backup.ts';
import { buildWell } from '../support/factories.ts';
import {
  createAccountWithData,
  createTemporaryDirectory,
  DAY_MS,
  findFilesContaining,
  pullWells,
  pushRecord,
  requestDeletion,
  sendRequest,
  startServer,
} from './support/account-context.ts';

type DataState = 'intact' | 'corrupt' | 'lost';

/** Starts a server with one account, and backs it up while it runs. */
async function createBackupContext() {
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
    if (dataState === 'corrupt')
      await writeFile(join(storage.dataDirectory, 'server.sqlite'), 'x'.repeat(8192));
    await restoreBackup(storage, name, new Date());
    return startServer(storage);
  }

  function runScript(...scriptArguments: string[]) {
    const env = {
      ...process.env,
      DATA_DIRECTORY: storage.dataDirectory,
      BACKUP_DIRECTORY: storage.backupDirectory,
    };
    return promisify(execFile)('npm', ['run', ...scriptArguments], { env });
  }

  return { storage, server, account, backupName, restoreServer, runScript };
}

describe.each<DataState>(['intact', 'corrupt', 'lost'])('a restore over %s data', (dataState) => {
  it('serves the records and photos of the backup', async () => {
    const { account, restoreServer } = await createBackupContext();

    const server = await restoreServer(dataState);

    expect(await (await pullWells(server, account)).json()).toMatchObject({
      records: [account.well],
    });
    expect((await sendRequest(server, account, account.photoPath)).status).toBe(200);
  });

  it('reapplies a later account deletion', async () => {
    const { storage, server, account, restoreServer } = await createBackupContext();
    const laterTokens = await server.signIn('alice');
    await requestDeletion(server, account);

    const restoredServer = await restoreServer(dataState);

    expect((await restoredServer.postJson('/auth/refresh', laterTokens)).status).toBe(410);
    expect(await findFilesContaining(storage.dataDirectory, 'alice')).toEqual([]);
    expect(await findFilesContaining(storage.dataDirectory, account.photo.id)).toEqual([]);
  });

  it.each(['bob', 'alice'])('gives the later account of %s its id again', async (subject) => {
    const { server, account, restoreServer } = await createBackupContext();
    await requestDeletion(server, account);
    const { user } = await server.signIn(subject);

    const restoredServer = await restoreServer(dataState);

    expect((await restoredServer.signIn(subject)).user.id).toBe(user.id);
  });
});

describe('restoreBackup', () => {
  it('changes the epoch', async () => {
    const { server, account, restoreServer } = await createBackupContext();
    const previousPage = await (await pullWells(server, account)).json();

    const page = await (await pullWells(await restoreServer('intact'), account)).json();

    expect(page.epoch).toEqual(expect.any(String));
    expect(page.epoch).not.toBe(previousPage.epoch);
  });

  it('does not reinstate a revoked refresh token', async () => {
    const { server, account, restoreServer } = await createBackupContext();
    await server.postJson('/auth/sign-out', account);

    const restoredServer = await restoreServer('intact');

    expect((await restoredServer.postJson('/auth/refresh', account)).status).toBe(401);
  });

  it("answers a later user's tokens with 401, so that the phone keeps its data", async () => {
    const { server, restoreServer } = await createBackupContext();
    const tokens = await server.signIn('bob');

    const restoredServer = await restoreServer('lost');

    expect((await pullWells(restoredServer, tokens)).status).toBe(401);
    expect((await restoredServer.postJson('/auth/refresh', tokens)).status).toBe(401);
  });

  it('serves a later photo once its record is pushed again', async () => {
    const { server, restoreServer } = await createBackupContext();
    const account = await createAccountWithData(server, 'alice');
    const restoredServer = await restoreServer('intact');

    await pushRecord(restoredServer, account, 'wells', account.well);
    await pushRecord(restoredServer, account, 'photos', account.photo);

    expect((await sendRequest(restoredServer, account, account.photoPath)).status).toBe(200);
  });

  it('keeps a copy of the replaced database', async () => {
    const { storage, server, restoreServer } = await createBackupContext();
    const { well } = await createAccountWithData(server, 'bob');

    await restoreServer('intact');

    expect(await findFilesContaining(storage.backupDirectory, well.name)).toEqual([
      expect.stringContaining('.replaced'),
    ]);
  });

  it.each([0, 8192])('keeps the live data if the backup is %i invalid bytes', async (byteCount) => {
    const { storage, account, backupName, restoreServer } = await createBackupContext();
    await writeFile(
      join(storage.backupDirectory, backupName, 'server.sqlite'),
      'x'.repeat(byteCount),
    );

    await expect(restoreServer('intact')).rejects.toThrow();

    expect((await sendRequest(await startServer(storage), account, account.photoPath)).status).toBe(
      200,
    );
  });

  it('lists the backups for an unknown name', async () => {
    const { backupName, restoreServer } = await createBackupContext();

    await expect(restoreServer('intact', '..')).rejects.toThrow(backupName);
  });

  it('refuses to run without the deletion journal', async () => {
    const { storage, restoreServer } = await createBackupContext();
    await rm(getJournalDirectory(storage.backupDirectory), { recursive: true });

    await expect(restoreServer('lost')).rejects.toThrow('deletions cannot be reapplied');
  });
});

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

describe('the backup schedule', () => {
  it.each([
    [0.9, 1],
    [1, 2],
  ])('after %d days, has created %i backups', async (dayCount, expectedCount) => {
    const { storage } = await createBackupContext();

    await createBackupIfDue(storage, new Date(Date.now() + dayCount * DAY_MS));

    expect(await listBackupNames(storage.backupDirectory)).toHaveLength(expectedCount);
  });

  it('continues after a backup that a wrong clock dated in the future', async () => {
    const { storage } = await createBackupContext();
    await createBackup(storage, new Date(Date.now() + 365 * DAY_MS));

    await createBackupIfDue(storage, new Date(Date.now() + DAY_MS));

    expect(await listBackupNames(storage.backupDirectory)).toHaveLength(3);
  });

  it('keeps a backup for 28 days', async () => {
    const { storage, backupName } = await createBackupContext();

    await deleteExpiredBackups(storage.backupDirectory, new Date(Date.now() + 28 * DAY_MS));

    expect(await listBackupNames(storage.backupDirectory)).toEqual([backupName]);
  });

  it('keeps only the journal after 29 days', async () => {
    const { storage, restoreServer } = await createBackupContext();
    await restoreServer('intact');

    await deleteExpiredBackups(storage.backupDirectory, new Date(Date.now() + 29 * DAY_MS));

    expect(await readdir(storage.backupDirectory)).toEqual(['deleted-users']);
  });
});

describe('the npm scripts', () => {
  it('back up a running server and restore it', async () => {
    const { storage, server, runScript } = await createBackupContext();
    const account = await createAccountWithData(server, 'bob');
    await runScript('backup');
    await server.dispose();
    await rm(storage.dataDirectory, { recursive: true });

    await runScript('restore', (await listBackupNames(storage.backupDirectory)).at(-1)!);

    expect((await sendRequest(await startServer(storage), account, account.photoPath)).status).toBe(
      200,
    );
  });

  it('refuse to restore while the server runs', async () => {
    const { backupName, runScript } = await createBackupContext();

    await expect(runScript('restore', backupName)).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining('stop the server first'),
    });
  });
});

it('does not restore consent to the map, which may have been withdrawn since', async () => {
  const { storage, server, account, restoreServer } = await createBackupContext();
  const { updatedAt, writeId } = account.well;
  await pushRecord(server, account, 'settings', {
    id: 'shareToMap',
    value: true,
    updatedAt,
    writeId,
    deleted: false,
  });
  const pullSettings = async (source) =>
    (await sendRequest(source, account, '/sync/pull?collection=settings&since=0')).text();
  expect(await pullSettings(server)).toContain('shareToMap');
  const backupName = await createBackup(storage, new Date(Date.now() + 60_000));

  const restoredServer = await restoreServer('intact', backupName);

  expect(await pullSettings(restoredServer)).not.toContain('shareToMap');
});
