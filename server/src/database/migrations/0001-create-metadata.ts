import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';

export async function createMetadata(
  database: Kysely<{ metadata: { epoch: string } }>,
): Promise<void> {
  await database.schema
    .createTable('metadata')
    .addColumn('epoch', 'text', (column) => column.notNull())
    .execute();
  await database.insertInto('metadata').values({ epoch: randomUUID() }).execute();
}
