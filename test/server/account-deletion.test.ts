import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { completeDeletions } from '../../server/src/accounts/delete-account.ts';
import { appendToJournal, readJournal } from '../../server/src/accounts/deletion-journal.ts';
import { writePhotoFile } from '../../server/src/photos/storage.ts';
import type { TestServer } from '../support/test-server.ts';
import {
  createAccountWithData,
  pullWells,
  requestDeletion,
  sendRequest,
} from './support/account-requests.ts';
import { startServer } from './support/start-server.ts';
import { createTemporaryDirectory, findFilesContaining } from './support/temporary-files.ts';

const TABLES_WITHOUT_OWNER = [
  'deletedUsers',
  'mapCells',
  'mapPublication',
  'metadata',
  'outbox',
  'userIdKey',
];

async function readAllTables({ services: { database } }: TestServer) {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of await database.introspection.getTables()) {
    rowsByTable[name] = (await sql`SELECT * FROM ${sql.table(name)}`.execute(database)).rows;
  }
  return rowsByTable;
}

describe('DELETE /account', () => {
  it('cascades to every table that is not listed as having no owner', async () => {
    const server = await startServer();

    const { rows } = await sql<{ name: string }>`
      WITH RECURSIVE owned(name) AS (
        VALUES ('users')
        UNION
        SELECT child.name FROM sqlite_schema AS child, pragma_foreign_key_list(child.name) AS link, owned
        WHERE link."table" = owned.name AND link.on_delete = 'CASCADE'
      ) SELECT name FROM owned`.execute(server.services.database);

    const coveredNames = [...rows.map(({ name }) => name), ...TABLES_WITHOUT_OWNER];
    expect(coveredNames.sort()).toEqual(Object.keys(await readAllTables(server)).sort());
  });

  it("leaves only the user id, and keeps other users' rows", async () => {
    const server = await startServer();
    await createAccountWithData(server, 'bob');
    const previousTables = await readAllTables(server);
    const account = await createAccountWithData(server, 'alice');

    await requestDeletion(server, account);
    await server.deliverMail();

    expect(await readAllTables(server)).toEqual({
      ...previousTables,
      deletedUsers: [{ id: account.user.id }],
    });
  });

  it("keeps other users' photos", async () => {
    const server = await startServer();
    const otherAccount = await createAccountWithData(server, 'bob');

    await requestDeletion(server, await createAccountWithData(server, 'alice'));

    expect((await sendRequest(server, otherAccount, otherAccount.photoPath)).status).toBe(200);
  });

  it('leaves no record or photo in any file, including the write-ahead log', async () => {
    const dataDirectory = await createTemporaryDirectory();
    const server = await startServer({ dataDirectory });
    const account = await createAccountWithData(server, 'alice');
    expect(await findFilesContaining(dataDirectory, account.well.name)).not.toEqual([]);

    await requestDeletion(server, account);

    for (const text of [account.well.name, account.well.id, account.photo.id]) {
      expect(await findFilesContaining(dataDirectory, text)).toEqual([]);
    }
  });

  it('leaves the address in no file once the confirmation is sent', async () => {
    const dataDirectory = await createTemporaryDirectory();
    const server = await startServer({ dataDirectory });
    await requestDeletion(server, await server.signIn('alice'));

    const sentMail = await server.deliverMail();

    expect(sentMail).toMatchObject([{ recipient: 'alice@example.com' }]);
    expect(await findFilesContaining(dataDirectory, 'alice')).toEqual([]);
  });

  it.each([0, 500])("answers another device's tokens with 410 after %i days", async (dayCount) => {
    const server = await startServer();
    const otherDevice = await server.signIn('alice');

    await requestDeletion(server, await server.signIn('alice'));
    server.setCurrentTime(Date.now() + dayCount * millisecondsInDay);

    expect((await pullWells(server, otherDevice)).status).toBe(410);
    expect((await server.postJson('/auth/refresh', otherDevice)).status).toBe(410);
  });

  it('gives a returning user a new account', async () => {
    const server = await startServer();
    const oldAccount = await server.signIn('alice');
    await requestDeletion(server, oldAccount);

    const newAccount = await server.signIn('alice');
    await completeDeletions(server.services);

    expect((await pullWells(server, newAccount)).status).toBe(200);
    expect((await pullWells(server, oldAccount)).status).toBe(410);
  });

  it('responds with 503 and deletes nothing if the journal is not writable', async () => {
    const server = await startServer({ backupDirectory: import.meta.filename });
    const account = await createAccountWithData(server, 'alice');

    const response = await requestDeletion(server, account);

    expect(response.status).toBe(503);
    expect((await sendRequest(server, account, account.photoPath)).status).toBe(200);
  });
});

describe('completeDeletions', () => {
  it('deletes the rows after a crash that followed the journal entry', async () => {
    const server = await startServer();
    const account = await createAccountWithData(server, 'alice');
    await appendToJournal(server.services.backupDirectory, account.user.id);

    await completeDeletions(server.services);

    expect((await pullWells(server, account)).status).toBe(410);
    expect(await server.deliverMail()).toHaveLength(1);
  });

  it('deletes a photo that outlived its rows', async () => {
    const server = await startServer();
    const account = await createAccountWithData(server, 'alice');
    await requestDeletion(server, account);
    await writePhotoFile(
      server.services,
      { ownerId: account.user.id, id: account.photo.id },
      new Uint8Array(1),
    );

    await completeDeletions(server.services);

    expect(await findFilesContaining(server.services.photoDirectory, account.user.id)).toEqual([]);
  });

  it('fills the journal of a new backup directory', async () => {
    const server = await startServer();
    const account = await server.signIn('alice');
    await requestDeletion(server, account);
    const backupDirectory = await createTemporaryDirectory();

    await completeDeletions({ ...server.services, backupDirectory });

    expect(await readJournal(backupDirectory)).toEqual(new Set([account.user.id]));
  });
});
