import type { Well } from '@well/domain/records';
import type { MigrationStrategy } from 'rxdb';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { openStore } from '../../mobile/src/database/collections.ts';
import { openRxDatabase } from '../../mobile/src/database/rx-database.ts';
import { RECORD_SCHEMA, type RecordDocument } from '../../mobile/src/database/schemas.ts';
import { buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

/** Exceeds RxDB's default migration batch size of 200. */
const WELL_COUNT = 450;

let testContext: DatabaseTestContext;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  const database = await testContext.openDatabase();
  const [firstWell] = await database.wells.insertMany(
    Array.from({ length: WELL_COUNT }, () => buildWellContent()),
  );
  await database.wells.markDeleted(firstWell!.id);
  await database.close();
});
afterEach(() => testContext.dispose());

function addNotes(document: RecordDocument<Well>) {
  return { ...document, record: { ...document.record, notes: 'migrated' } };
}

async function migrateWells(strategy: MigrationStrategy): Promise<Well[]> {
  const rxDatabase = await openRxDatabase(testContext.services);
  try {
    const store = await openStore<RecordDocument<Well>>(rxDatabase, 'wells', RECORD_SCHEMA, {
      1: strategy,
    });
    return (await store.findByFields({})).map(({ record }) => record);
  } finally {
    await rxDatabase.close();
  }
}

function countMigratedWells(wells: Well[]): number {
  return wells.filter(({ notes }) => notes === 'migrated').length;
}

it('migrates every record, deleted ones included', async () => {
  expect(countMigratedWells(await migrateWells(addNotes))).toBe(WELL_COUNT);
});

it('does not repeat a completed migration', async () => {
  await migrateWells(addNotes);

  expect(countMigratedWells(await migrateWells(() => null))).toBe(WELL_COUNT);
});

it('migrates every record on a retry after the strategy threw', async () => {
  let callCount = 0;
  const failedMigration = migrateWells((document) => {
    callCount += 1;
    if (callCount === 1) throw new Error('strategy failure');
    return addNotes(document);
  });
  await expect(failedMigration).rejects.toThrow('Migration of wells failed');

  expect(countMigratedWells(await migrateWells(addNotes))).toBe(WELL_COUNT);
});

it('migrates every record on a retry after the first write failed', async () => {
  testContext.setStatementHook((sql) => {
    if (!/^INSERT.*"wells-1"/.test(sql)) return;
    testContext.clearFailures();
    throw new Error('disk I/O error');
  });
  await expect(migrateWells(addNotes)).rejects.toThrow('Migration of wells failed');

  expect(countMigratedWells(await migrateWells(addNotes))).toBe(WELL_COUNT);
});
