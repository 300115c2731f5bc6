import { DatabaseSync } from 'node:sqlite';
import { getChangedDocumentsSince, type RxDatabase } from 'rxdb';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openStore } from '../../mobile/src/database/collections.ts';
import type { DocumentStore } from '../../mobile/src/database/document-store.ts';
import { openRxDatabase } from '../../mobile/src/database/rx-database.ts';
import { RECORD_SCHEMA, type RecordDocument } from '../../mobile/src/database/schemas.ts';
import { buildMeasurement } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

let testContext: DatabaseTestContext;
let rxDatabase: RxDatabase;
let store: DocumentStore<RecordDocument>;
let secondConnection: DatabaseSync;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  rxDatabase = await openRxDatabase(testContext.services);
  store = await openStore(rxDatabase, 'records', RECORD_SCHEMA);
  secondConnection = new DatabaseSync(testContext.filePath);
});
afterEach(async () => {
  secondConnection.close();
  await rxDatabase.close();
  await testContext.dispose();
});

function buildDocument(id: string): RecordDocument {
  const record = buildMeasurement({ id });
  return { id, wellId: record.wellId, isDeleted: false, record, syncState: 'pending' };
}

it('stores and emits nothing when the last row of a bulk write fails', async () => {
  secondConnection.exec(`CREATE TRIGGER reject_row BEFORE INSERT ON "records-0"
    WHEN NEW.id = 'c' BEGIN SELECT RAISE(ABORT, 'row rejected'); END`);
  const listener = vi.fn();
  store.observeChanges().subscribe(listener);
  const writes = ['a', 'b', 'c'].map((id) => ({ document: buildDocument(id) }));

  await expect(store.writeDocuments(writes)).rejects.toThrow('row rejected');

  expect(await store.findByFields({})).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

it('accepts only the first of two concurrent writes to one revision', async () => {
  await store.writeDocuments([{ document: buildDocument('a') }]);
  const [previous] = await store.findByIds(['a']);
  const expected = buildDocument('a');

  const results = await Promise.allSettled([
    store.writeDocuments([{ previous, document: expected }]),
    store.writeDocuments([{ previous, document: buildDocument('a') }]),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(await store.findByIds(['a'])).toMatchObject([expected]);
});

it.each([
  ['ids', () => store.findByIds(['a', 'b']), '(id=?)'],
  [
    'wellId',
    () => store.findByFields({ isDeleted: false, wellId: 'a' }),
    'wellId,id (<expr>=? AND <expr>=? AND <expr>=?)',
  ],
  ['isDeleted', () => store.findByFields({ isDeleted: true }), 'wellId,id (<expr>=? AND <expr>=?)'],
  [
    'syncState',
    () => store.findByFields({ syncState: 'pending' }),
    'syncState,wellId,id (<expr>=? AND <expr>=?)',
  ],
  [
    'write time',
    () =>
      getChangedDocumentsSince(rxDatabase.collections.records!.storageInstance, 10, {
        id: 'a',
        lwt: 5,
      }),
    '_meta.lwt,id (<expr>>?)',
  ],
])('selects by %s through an index', async (_description, runQuery, expected) => {
  let queryPlan = '';
  testContext.setStatementHook((sql, parameters) => {
    const steps = secondConnection.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(...parameters);
    queryPlan = steps.map(({ detail }) => detail).join('\n');
  });

  await runQuery();

  expect(queryPlan).toContain(expected);
});
