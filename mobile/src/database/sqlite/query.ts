import {
  getQueryMatcher,
  getSortComparator,
  type FilledMangoQuery,
  type RxDocumentData,
  type RxJsonSchema,
} from 'rxdb';
import type { SqliteDriver } from './driver.ts';
import { isIndexedField, translateSelector } from './selector.ts';
import { getFieldExpression, quoteIdentifier, type Table } from './table.ts';

const NO_LIMIT = -1;

async function selectDocuments<Document>(
  driver: SqliteDriver,
  table: Table,
  clauses: string,
  parameters: string[],
): Promise<RxDocumentData<Document>[]> {
  const sql = `SELECT data FROM ${quoteIdentifier(table.name)} ${clauses}`;
  const rows = await driver.selectRows<{ data: string }>(sql, parameters);
  return rows.map(({ data }) => JSON.parse(data) as RxDocumentData<Document>);
}

/** Includes documents with `_deleted`. */
export function selectDocumentsById<Document>(
  driver: SqliteDriver,
  table: Table,
  ids: string[],
): Promise<RxDocumentData<Document>[]> {
  const { sql, parameters } = translateSelector(table, { [table.primaryPath]: { $in: ids } });
  return selectDocuments(driver, table, `WHERE ${sql}`, parameters);
}

/** Runs a query on indexed fields in SQL. For any other, SQL preselects and RxDB evaluates. */
export async function queryDocuments<Document>(
  driver: SqliteDriver,
  table: Table,
  schema: RxJsonSchema<RxDocumentData<Document>>,
  query: FilledMangoQuery<Document>,
): Promise<RxDocumentData<Document>[]> {
  const { sql, parameters, isExact } = translateSelector(table, query.selector);
  const sortEntries = query.sort.flatMap((sortPart) => Object.entries(sortPart));

  if (isExact && sortEntries.every(([fieldPath]) => isIndexedField(table, fieldPath))) {
    const sortTerms = sortEntries.map(
      ([fieldPath, direction]) =>
        `${getFieldExpression(table, fieldPath)} ${direction === 'desc' ? 'DESC' : 'ASC'}`,
    );
    return selectDocuments(
      driver,
      table,
      `WHERE ${sql} ORDER BY ${sortTerms.join(', ')} LIMIT ? OFFSET ?`,
      [...parameters, String(query.limit ?? NO_LIMIT), String(query.skip)],
    );
  }

  const candidates = await selectDocuments<Document>(driver, table, `WHERE ${sql}`, parameters);
  return candidates
    .filter(getQueryMatcher(schema, query))
    .sort(getSortComparator(schema, query))
    .slice(query.skip, query.skip + (query.limit ?? Infinity));
}
