import type { Measurement, Well } from '@well/domain/records';
import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Database, WellListItem } from '../../mobile/src/database/types.ts';
import { buildMeasurementContent, buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

const POLL_INTERVAL_MS = 60_000;

let testContext: DatabaseTestContext;
let database: Database;
let well: Well;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
  well = await database.wells.insert(buildWellContent());
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
  return testContext.dispose();
});

function insertMeasurement(overrides: Partial<Measurement> = {}) {
  return database.measurements.insert(buildMeasurementContent({ wellId: well.id, ...overrides }));
}

function collectWellLists(): WellListItem[][] {
  const lists: WellListItem[][] = [];
  database.observeWellList().subscribe((items) => lists.push(items));
  return lists;
}

function getFirstLevelM(items: WellListItem[]) {
  return items[0]?.summary.lastStaticLevel?.valueM;
}

it('has the new summary when a write resolves', async () => {
  await insertMeasurement({ valueM: 14 });

  expect(getFirstLevelM(await firstValueFrom(database.observeWellList()))).toBe(14);
});

it('shows the previous level after the latest one is deleted', async () => {
  await insertMeasurement({ valueM: 14, takenAt: '2026-06-01T08:00:00Z' });
  const { id } = await insertMeasurement({ valueM: 15, takenAt: '2026-06-02T08:00:00Z' });

  await database.measurements.markDeleted(id);

  expect(getFirstLevelM(await firstValueFrom(database.observeWellList()))).toBe(14);
});

it('removes a deleted well from a subscribed list', async () => {
  const lists = collectWellLists();

  await database.wells.markDeleted(well.id);
  await vi.advanceTimersByTimeAsync(0);

  expect(lists[0]).toHaveLength(1);
  expect(lists.at(-1)).toEqual([]);
});

it('keeps the identity of unchanged items', async () => {
  const lists = collectWellLists();

  await database.wells.insert(buildWellContent());
  await vi.advanceTimersByTimeAsync(0);

  expect(lists.at(-1)).toHaveLength(2);
  expect(lists.at(-1)).toContain(lists[0]![0]);
});

it('emits an expired summary without reading measurements', async () => {
  await insertMeasurement({ valueM: 14 });
  testContext.setCurrentTime('2026-07-01T12:00:00Z');
  testContext.failStatements(/measurements/);

  expect(getFirstLevelM(await firstValueFrom(database.observeWellList()))).toBe(14);
});

it('reports a record as saved when only the summary refresh fails', async () => {
  testContext.failStatements(/^SELECT.*measurements.*wellId/);

  const expected = await insertMeasurement();

  expect(await firstValueFrom(database.measurements.observeById(expected.id))).toEqual(expected);
  expect(testContext.loggedErrors).toHaveLength(1);
});

it('repairs a summary after a restart between the record write and the refresh', async () => {
  const { id } = await insertMeasurement({ valueM: 14 });
  testContext.failStatements(/^SELECT.*measurements.*wellId/);
  await database.measurements.update(id, { valueM: 15 });
  testContext.clearFailures();
  vi.useRealTimers();

  database = await testContext.openDatabase();
  const lists = collectWellLists();

  await vi.waitFor(() => expect(lists.map(getFirstLevelM)).toEqual([14, 15]));
});

it.each([
  ['keeps the summary until local midnight', new Date(2026, 6, 1, 23, 59, 59), 1],
  ['refreshes the summary once after local midnight', new Date(2026, 6, 2), 2],
])('%s', async (_description, currentTime, expectedEmissionCount) => {
  testContext.setCurrentTime(new Date(2026, 6, 1));
  await insertMeasurement();
  const lists = collectWellLists();
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  testContext.setCurrentTime(currentTime);
  await vi.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(lists).toHaveLength(expectedEmissionCount);
});

describe('a failed background refresh', () => {
  let lists: WellListItem[][];

  beforeEach(async () => {
    testContext.setCurrentTime('2026-07-01T12:00:00Z');
    testContext.failStatements();
    lists = collectWellLists();
    await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS / 2);
    testContext.clearFailures();
    await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  });

  it('is logged once', () => {
    expect(testContext.loggedErrors).toHaveLength(1);
  });

  it('is retried at the next poll', () => {
    expect(lists).toHaveLength(2);
  });
});
