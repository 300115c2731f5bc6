// The behaviours of RxDB's replication plugin that the engine works around; see docs/sync.md.
import { replicateRxCollection } from 'rxdb/plugins/replication';
import type { ReplicationOptions, RxCollection, RxDatabase } from 'rxdb';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { openRecordStore } from '../../mobile/src/database/collections.ts';
import type { DocumentStore } from '../../mobile/src/database/document-store.ts';
import { createRecordDocument } from '../../mobile/src/database/record-document.ts';
import { openRxDatabase } from '../../mobile/src/database/rx-database.ts';
import type { RecordDocument } from '../../mobile/src/database/schemas.ts';
import { buildWell } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

type Options = Pick<ReplicationOptions<RecordDocument, { since: number }>, 'pull' | 'push'>;

const YEAR_MS = 365 * 86_400_000;

let testContext: DatabaseTestContext;
let rxDatabase: RxDatabase;
let store: DocumentStore<RecordDocument>;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  rxDatabase = await openRxDatabase(testContext.services);
  store = await openRecordStore(rxDatabase, 'wells');
});
afterEach(async () => {
  await rxDatabase.close();
  await testContext.dispose();
});

function runReplication(options: Options): Promise<void> {
  const collection = rxDatabase.collections.wells as RxCollection<RecordDocument>;
  return replicateRxCollection({
    ...options,
    collection,
    replicationIdentifier: 'test',
    live: false,
    autoStart: false,
  }).start();
}

/** Serves one document per page. */
function createPull(documents: RecordDocument[]): Options['pull'] {
  return {
    batchSize: 1,
    async handler(checkpoint) {
      const since = checkpoint?.since ?? 0;
      await new Promise(setImmediate);
      const page = documents
        .slice(since, since + 1)
        .map((document) => ({ ...document, _deleted: false }));
      return { documents: page, checkpoint: { since: since + page.length } };
    },
  };
}

async function countPushedRecords(initialCheckpoint?: object): Promise<number> {
  let recordCount = 0;
  async function countRows(rows: unknown[]) {
    recordCount += rows.length;
    return [];
  }
  await runReplication({ push: { handler: countRows, initialCheckpoint } });
  return recordCount;
}

it('never pushes a write whose device time precedes the push checkpoint', async () => {
  await store.writeDocuments([{ document: createRecordDocument(buildWell(), 'pending') }]);

  // The checkpoint that an earlier run of the app leaves when its clock is a year ahead.
  expect(await countPushedRecords({ id: '', lwt: Date.now() + YEAR_MS })).toBe(0);
});

it('never pushes a record again for which the handler returned no conflict', async () => {
  await store.writeDocuments([{ document: createRecordDocument(buildWell(), 'pending') }]);

  expect([await countPushedRecords(), await countPushedRecords()]).toEqual([1, 0]);
});

it('moves the pull checkpoint past a page that the storage failed to write', async () => {
  const documents = [buildWell(), buildWell()].map((well) => createRecordDocument(well, 'synced'));
  testContext.setStatementHook((sql) => {
    if (!/^INSERT.*"wells/.test(sql)) return;
    testContext.clearFailures();
    throw new Error('disk I/O error');
  });

  await runReplication({ pull: createPull(documents) });
  await runReplication({ pull: createPull(documents) });

  expect(await store.findByFields({})).toMatchObject([{ id: documents[1]!.id }]);
});

it('overwrites an unpushed edit with an older version when it only pulls', async () => {
  const well = buildWell();
  const editedWell = { ...well, name: 'Edited', updatedAt: '2026-06-02T00:00:00.000Z' };
  await store.writeDocuments([{ document: createRecordDocument(editedWell, 'pending') }]);

  await runReplication({ pull: createPull([createRecordDocument(well, 'synced')]) });

  expect(await store.findByFields({})).toMatchObject([{ record: well }]);
});
