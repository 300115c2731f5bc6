import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, it } from 'vitest';
import type { Database } from '../../mobile/src/database/types.ts';
import { BATCH_SIZE } from '../../mobile/src/database/write-in-batches.ts';
import { buildMeasurementContent, buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

const RECORD_COUNT = BATCH_SIZE + 1;

let testContext: DatabaseTestContext;
let database: Database;
let wellId: string;
let contents: ReturnType<typeof buildMeasurementContent>[];

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
  wellId = (await database.wells.insert(buildWellContent())).id;
  contents = Array.from({ length: RECORD_COUNT }, () => buildMeasurementContent({ wellId }));
});
afterEach(() => testContext.dispose());

it('runs timers between batches', async () => {
  const events: string[] = [];

  await database.measurements.insertInBatches(contents, () => {
    events.push('batch');
    setTimeout(() => events.push('timer'), 0);
  });

  expect(events.slice(0, 3)).toEqual(['batch', 'timer', 'batch']);
});

it('emits one change event for all batches', async () => {
  const eventSizes: number[] = [];
  database.replica.stores.measurements
    .observeChanges()
    .subscribe((documents) => eventSizes.push(documents.length));

  await database.measurements.insertInBatches(contents);

  expect(eventSizes).toEqual([RECORD_COUNT]);
});

it('recomputes the summary once', async () => {
  let refreshCount = 0;
  database.replica.stores.summaries.observeChanges().subscribe(([document]) => {
    if (document?.evaluationDate) refreshCount++;
  });

  await database.measurements.insertInBatches(contents);

  expect(refreshCount).toBe(1);
});

it('has reported exactly the stored ids when a later batch fails', async () => {
  const reportedIds: string[] = [];

  const insertion = database.measurements.insertInBatches(contents, (ids) => {
    reportedIds.push(...ids);
    testContext.failStatements();
  });

  await expect(insertion).rejects.toThrow('disk I/O error');
  const records = await firstValueFrom(database.measurements.observeByWell(wellId));
  expect(reportedIds).toHaveLength(BATCH_SIZE);
  expect(new Set(records.map(({ id }) => id))).toEqual(new Set(reportedIds));
});

it('rejects records of a deleted well', async () => {
  await database.wells.markDeleted(wellId);

  await expect(database.measurements.insertInBatches(contents)).rejects.toThrow('deleted well');
});

it('marks only the given records as deleted', async () => {
  const [expected, ...others] = await database.measurements.insertMany(contents.slice(0, 3));

  await database.measurements.markManyDeleted(others.map(({ id }) => id));

  expect(await firstValueFrom(database.measurements.observeByWell(wellId))).toEqual([expected]);
});

it('ignores an unknown id in a deletion', async () => {
  const [expected, deleted] = await database.measurements.insertMany(contents.slice(0, 2));

  await database.measurements.markManyDeleted([deleted!.id, 'unknown']);

  expect(await firstValueFrom(database.measurements.observeByWell(wellId))).toEqual([expected]);
});
