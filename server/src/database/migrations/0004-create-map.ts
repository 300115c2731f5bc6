import { sql, type Kysely } from 'kysely';

export async function createMap(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('mapPublication')
    .addColumn('generation', 'integer', (column) => column.notNull())
    .addColumn('publishedAt', 'text', (column) => column.notNull())
    .execute();
  await database.schema
    .createTable('mapCells')
    .addColumn('generation', 'integer', (column) => column.notNull())
    .addColumn('south', 'real', (column) => column.notNull())
    .addColumn('west', 'real', (column) => column.notNull())
    .addColumn('cellSizeM', 'integer', (column) => column.notNull())
    .addColumn('north', 'real', (column) => column.notNull())
    .addColumn('east', 'real', (column) => column.notNull())
    .addColumn('cellId', 'text', (column) => column.notNull())
    .addColumn('count', 'integer', (column) => column.notNull())
    .addColumn('medianStaticM', 'real')
    .addColumn('medianDepthM', 'real', (column) => column.notNull())
    .addColumn('trendMPerYear', 'real')
    .addColumn('warningShare', 'real', (column) => column.notNull())
    .addPrimaryKeyConstraint('mapCellsPrimaryKey', ['generation', 'south', 'west', 'cellSizeM'])
    .modifyEnd(sql`WITHOUT ROWID`)
    .execute();
}
