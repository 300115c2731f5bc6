import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { getJournalDirectory } from '../../../server/src/accounts/deletion-journal.ts';
import { createBackup } from '../../../server/src/backups/create-backup.ts';
import {
  createAccountWithData,
  pullWells,
  pushRecord,
  requestDeletion,
  sendRequest,
} from '../support/account-requests.ts';
import { startServer } from '../support/start-server.ts';
import { findFilesContaining } from '../support/temporary-files.ts';
import { createBackupContext, type DataState } from './backup-context.ts';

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
});
