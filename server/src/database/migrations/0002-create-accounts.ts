import { randomBytes } from 'node:crypto';
import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

function requireValue(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull();
}

function referenceUser(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().references('users.id').onDelete('cascade');
}

const INDEXED_COLUMNS = [
  ['users', 'email'],
  ['identities', 'userId'],
  ['refreshTokens', 'userId'],
  ['refreshTokens', 'sessionId'],
  ['deletionCodes', 'userId'],
] as const;

export async function createAccounts(
  database: Kysely<{ userIdKey: { secret: string } }>,
): Promise<void> {
  const { schema } = database;
  await schema.createTable('userIdKey').addColumn('secret', 'text', requireValue).execute();
  const secret = randomBytes(32).toString('hex');
  await database.insertInto('userIdKey').values({ secret }).execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('email', sql`text collate nocase`, requireValue)
    .addColumn('isEmailVerified', 'integer', requireValue)
    .addColumn('displayName', 'text', requireValue)
    .addColumn('createdAtMs', 'integer', requireValue)
    .execute();
  await schema
    .createTable('identities')
    .addColumn('provider', 'text', requireValue)
    .addColumn('subject', 'text', requireValue)
    .addColumn('userId', 'text', referenceUser)
    .addPrimaryKeyConstraint('identities_primary_key', ['provider', 'subject'])
    .execute();
  await schema
    .createTable('refreshTokens')
    .addColumn('hash', 'text', (column) => column.notNull().primaryKey())
    .addColumn('parentHash', 'text')
    .addColumn('sessionId', 'text', requireValue)
    .addColumn('userId', 'text', referenceUser)
    .addColumn('expiresAtMs', 'integer', requireValue)
    .execute();
  await schema
    .createTable('deletionCodes')
    .addColumn('userId', 'text', referenceUser)
    .addColumn('hash', 'text', requireValue)
    .addColumn('attemptCount', 'integer', requireValue)
    .addColumn('createdAtMs', 'integer', requireValue)
    .execute();
  await schema
    .createTable('deletedUsers')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .execute();
  await schema
    .createTable('outbox')
    .addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement())
    .addColumn('recipient', 'text', requireValue)
    .addColumn('subject', 'text', requireValue)
    .addColumn('text', 'text', requireValue)
    .addColumn('nextAttemptAtMs', 'integer', requireValue)
    .addColumn('expiresAtMs', 'integer', requireValue)
    .execute();

  for (const [table, column] of INDEXED_COLUMNS) {
    await schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute();
  }
}
