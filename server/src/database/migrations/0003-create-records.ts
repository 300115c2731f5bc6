import type { Kysely } from 'kysely';

/** Later migrations may call this function, so its result must never change. */
export async function createRecordTable(
  database: Kysely<unknown>,
  tableName: string,
  { belongsToWell }: { belongsToWell: boolean },
): Promise<void> {
  await database.schema
    .createTable(tableName)
    .addColumn('ownerId', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('wellId', 'text', (column) => (belongsToWell ? column.notNull() : column))
    .addColumn('changeTimestamp', 'integer', (column) => column.notNull())
    .addColumn('deletedAtMs', 'integer')
    .addColumn('content', 'text')
    .addPrimaryKeyConstraint(`${tableName}PrimaryKey`, ['ownerId', 'id'])
    .execute();

  const createIndex = (suffix: string) =>
    database.schema.createIndex(tableName + suffix).on(tableName);
  await createIndex('ByChange').unique().columns(['ownerId', 'changeTimestamp']).execute();
  await createIndex('ByDeletion')
    .column('deletedAtMs')
    .where('deletedAtMs', 'is not', null)
    .execute();
  if (belongsToWell) await createIndex('ByWell').columns(['ownerId', 'wellId']).execute();
}

export async function createRecords(database: Kysely<unknown>): Promise<void> {
  for (const tableName of ['wells', 'settings']) {
    await createRecordTable(database, tableName, { belongsToWell: false });
  }
  for (const tableName of ['measurements', 'serviceEvents', 'photos']) {
    await createRecordTable(database, tableName, { belongsToWell: true });
  }
  await database.schema
    .createTable('photoFiles')
    .addColumn('ownerId', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('byteCount', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('photoFilesPrimaryKey', ['ownerId', 'id'])
    .execute();
}
