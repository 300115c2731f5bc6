import type { Kysely } from 'kysely';

export async function createPurchases({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('purchases')
    .addColumn('platform', 'text', (column) => column.notNull())
    .addColumn('storeId', 'text', (column) => column.notNull())
    .addColumn('userId', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('productId', 'text', (column) => column.notNull())
    .addColumn('isActive', 'integer', (column) => column.notNull())
    .addColumn('verifiedAtMs', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('purchases_primary_key', ['platform', 'storeId'])
    .execute();
  await schema.createIndex('purchases_by_userId').on('purchases').column('userId').execute();
}
