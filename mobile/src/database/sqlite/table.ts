import { getPrimaryFieldOfPrimaryKey, toArray, type RxJsonSchema } from 'rxdb';
import type { SqliteDriver } from './driver.ts';

/** One schema version of a collection. A row holds the primary key and the document as JSON. */
export type Table = {
  name: string;
  primaryPath: string;
  /** Each index is a list of field paths. */
  indexes: string[][];
};

export function describeTable<Document>(
  collectionName: string,
  schema: RxJsonSchema<Document>,
): Table {
  return {
    name: `${collectionName}-${schema.version}`,
    primaryPath: getPrimaryFieldOfPrimaryKey(schema.primaryKey),
    indexes: (schema.indexes ?? []).map((index) => toArray(index)),
  };
}

export function quoteIdentifier(identifier: string): string {
  return `"${identifier.replaceAll('"', '""')}"`;
}

/** fieldPath is interpolated into SQL, so it must come from the schema. */
export function getFieldExpression(table: Table, fieldPath: string): string {
  return fieldPath === table.primaryPath ? 'id' : `data ->> '$.${fieldPath}'`;
}

/** Idempotent, so the next start completes a creation that a crash interrupted. */
export async function createTable(driver: SqliteDriver, table: Table): Promise<void> {
  const tableName = quoteIdentifier(table.name);
  await driver.runStatement(
    `CREATE TABLE IF NOT EXISTS ${tableName} (id TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT`,
    [],
  );
  for (const fieldPaths of table.indexes) {
    const indexName = quoteIdentifier(`${table.name}:${fieldPaths.join(',')}`);
    const expressions = fieldPaths.map((fieldPath) => getFieldExpression(table, fieldPath));
    await driver.runStatement(
      `CREATE INDEX IF NOT EXISTS ${indexName} ON ${tableName} (${expressions.join(', ')})`,
      [],
    );
  }
}

/** Uses one statement, so SQLite stores all documents or none. */
export function upsertDocuments(
  driver: SqliteDriver,
  table: Table,
  documents: unknown[],
): Promise<void> {
  return driver.runStatement(
    `INSERT OR REPLACE INTO ${quoteIdentifier(table.name)} (id, data)
     SELECT value ->> '$.${table.primaryPath}', value FROM json_each(?)`,
    [JSON.stringify(documents)],
  );
}

/** Removes the documents with `_deleted` whose last write precedes cutoffTimeMs. */
export function deleteTombstones(
  driver: SqliteDriver,
  table: Table,
  cutoffTimeMs: number,
): Promise<void> {
  return driver.runStatement(
    `DELETE FROM ${quoteIdentifier(table.name)}
     WHERE ${getFieldExpression(table, '_deleted')} = 1
       AND ${getFieldExpression(table, '_meta.lwt')} < (? ->> '$')`,
    [JSON.stringify(cutoffTimeMs)],
  );
}

export function dropTable(driver: SqliteDriver, table: Table): Promise<void> {
  return driver.runStatement(`DROP TABLE IF EXISTS ${quoteIdentifier(table.name)}`, []);
}
