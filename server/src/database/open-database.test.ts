import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { openDatabase } from './open-database.ts';

let dataDirectory: string;
let databasePath: string;

beforeEach(async () => {
  dataDirectory = await mkdtemp(join(tmpdir(), 'well-database-'));
  databasePath = join(dataDirectory, 'test.sqlite');
});

afterEach(() => rm(dataDirectory, { recursive: true }));

async function readMetadata() {
  await using database = await openDatabase(databasePath);
  return await database.selectFrom('metadata').selectAll().execute();
}

describe('openDatabase', () => {
  it.each([
    ['journal_mode', 'wal'],
    ['synchronous', 2],
    ['foreign_keys', 1],
    ['secure_delete', 1],
  ])('sets %s to %s', async (pragma, expectedValue) => {
    await using database = await openDatabase(databasePath);

    const { rows } = await sql`PRAGMA ${sql.raw(pragma)}`.execute(database);

    expect(rows).toEqual([{ [pragma]: expectedValue }]);
  });

  it('does not repeat a migration when the file is reopened', async () => {
    const firstRows = await readMetadata();

    const secondRows = await readMetadata();

    expect(secondRows).toHaveLength(1);
    expect(secondRows).toEqual(firstRows);
  });

  it('rolls back a migration that fails after it changed the schema', async () => {
    await readMetadata();
    using connection = new DatabaseSync(databasePath);
    connection.exec(`
      DROP TABLE metadata;
      DELETE FROM kysely_migration;
      CREATE TRIGGER fail_migration BEFORE INSERT ON kysely_migration
        BEGIN SELECT RAISE(ABORT, 'injected failure'); END;
    `);

    await expect(openDatabase(databasePath)).rejects.toThrow('Database migration failed');

    expect(() => connection.exec('SELECT * FROM metadata')).toThrow('no such table');
  });
});
