import fc from 'fast-check';
import {
  fillWithDefaultSettings,
  getChangedDocumentsSince,
  normalizeMangoQuery,
  prepareQuery,
  type MangoQuery,
  type RxStorage,
  type RxStorageInstance,
} from 'rxdb';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect, it } from 'vitest';
import { createSqliteStorage } from '../../mobile/src/database/sqlite/storage.ts';
import { generateSequentialId } from '../support/factories.ts';
import { openNodeSqliteDriver } from '../support/node-sqlite-driver.ts';

type Document = { id: string; wellId: string; isDeleted: boolean; value: number; note: string };
type Write = { fields: Document & { _deleted: boolean }; revision: 'current' | 'stale' | 'absent' };
type Instance = RxStorageInstance<Document, unknown, unknown>;

const IDS = ['a', 'b', 'B', 'c"', "d'", '10', '9'];
const FIRST_WRITE_TIME_MS = 1_700_000_000_000;

const schema = fillWithDefaultSettings<Document>({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 8 },
    wellId: { type: 'string', maxLength: 8 },
    isDeleted: { type: 'boolean' },
    value: { type: 'number' },
    note: { type: 'string' },
  },
  required: ['id', 'wellId', 'isDeleted'],
  indexes: [['isDeleted', 'wellId']],
});

const idArbitrary = fc.constantFrom(...IDS);
const wellIdArbitrary = fc.constantFrom('w1', 'w2', 'w3');
const valueArbitrary = fc.integer({ min: 0, max: 5 }).map((value) => value / 7);

const writeArbitrary: fc.Arbitrary<Write> = fc.record({
  fields: fc.record({
    id: idArbitrary,
    wellId: wellIdArbitrary,
    isDeleted: fc.boolean(),
    value: valueArbitrary,
    note: fc.string({ unit: 'binary' }),
    _deleted: fc.boolean(),
  }),
  revision: fc.constantFrom('current', 'current', 'stale', 'absent'),
});
const batchArbitrary = fc.uniqueArray(writeArbitrary, {
  selector: ({ fields }) => fields.id,
  minLength: 1,
  maxLength: 5,
});

function createComparisonArbitrary(field: string, operand: fc.Arbitrary<unknown>) {
  return fc
    .oneof(
      fc.tuple(fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte'), operand),
      fc.tuple(fc.constantFrom('$in', '$nin'), fc.array(operand, { maxLength: 3 })),
    )
    .map(([operator, value]) => ({ [field]: { [operator]: value } }));
}

const comparisonArbitrary = fc.oneof(
  createComparisonArbitrary('id', idArbitrary),
  createComparisonArbitrary('wellId', wellIdArbitrary),
  createComparisonArbitrary('value', valueArbitrary),
  fc.boolean().map((isDeleted) => ({ isDeleted })),
  fc.boolean().map((_deleted) => ({ _deleted })),
);
const combinationArbitrary = fc
  .tuple(
    fc.constantFrom('$and', '$or'),
    fc.array(comparisonArbitrary, { minLength: 1, maxLength: 3 }),
  )
  .map(([operator, selectors]) => ({ [operator]: selectors }));
const queryArbitrary = fc.record(
  {
    selector: fc
      .array(fc.oneof(comparisonArbitrary, combinationArbitrary), { maxLength: 3 })
      .map((selectors) => Object.assign({}, ...selectors)),
    sort: fc
      .tuple(fc.constantFrom('id', 'wellId', 'value'), fc.constantFrom('asc', 'desc'))
      .map(([field, direction]) => [{ [field]: direction }]),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 5 }),
  },
  { requiredKeys: ['selector'], noNullPrototype: true },
);

async function writeBatch(instance: Instance, writes: Write[], batchIndex: number) {
  const storedDocuments = await instance.findDocumentsById(IDS, true);
  const rows = writes.map(({ fields, revision }) => {
    const current = storedDocuments.find(({ id }) => id === fields.id);
    const previousStates = {
      current,
      stale: current && { ...current, _rev: '0-stale' },
      absent: undefined,
    };
    const _meta = { lwt: FIRST_WRITE_TIME_MS + batchIndex * 1.01 };
    const document = { ...fields, _meta, _rev: `${batchIndex + 1}-test`, _attachments: {} };
    return { previous: previousStates[revision], document };
  });
  return instance.bulkWrite(rows, 'test');
}

async function readChangePages(instance: Instance) {
  const pages = [await getChangedDocumentsSince(instance, 2)];
  while (pages.at(-1)!.documents.length > 0) {
    pages.push(await getChangedDocumentsSince(instance, 2, pages.at(-1)!.checkpoint));
  }
  return pages;
}

async function runScenario(
  storage: RxStorage<unknown, unknown>,
  batches: Write[][],
  queries: MangoQuery<Document>[],
) {
  const instance = await storage.createStorageInstance<Document>({
    databaseInstanceToken: 'test',
    databaseName: generateSequentialId(),
    collectionName: 'documents',
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  });
  const changes: unknown[] = [];
  instance.changeStream().subscribe(({ id, ...change }) => changes.push(change));

  const writeResults = [];
  for (const [batchIndex, writes] of batches.entries()) {
    writeResults.push(await writeBatch(instance, writes, batchIndex));
  }
  const queryResults = [];
  for (const query of queries) {
    const countQuery = normalizeMangoQuery(schema, { selector: query.selector });
    const { count } = await instance.count(prepareQuery(schema, countQuery));
    const { documents } = await instance.query(
      prepareQuery(schema, normalizeMangoQuery(schema, query)),
    );
    queryResults.push({ count, documents });
  }
  const changePages = await readChangePages(instance);
  const documentsById = new Set(await instance.findDocumentsById(IDS, false));
  await instance.cleanup(0);
  const documentsAfterCleanup = new Set(await instance.findDocumentsById(IDS, true));
  await instance.remove();
  return { changes, writeResults, queryResults, changePages, documentsById, documentsAfterCleanup };
}

it("returns the same results and events as RxDB's memory storage", async () => {
  const sqliteStorage = createSqliteStorage(() => openNodeSqliteDriver(':memory:'));

  await fc.assert(
    fc.asyncProperty(
      fc.array(batchArbitrary),
      fc.array(queryArbitrary),
      async (batches, queries) => {
        const expected = await runScenario(getRxStorageMemory(), batches, queries);

        expect(await runScenario(sqliteStorage, batches, queries)).toEqual(expected);
      },
    ),
    { numRuns: 300, seed: 1 },
  );
});
