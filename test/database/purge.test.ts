import { readFileSync } from 'node:fs';
import type { Measurement, Well } from '@well/domain/records';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Database } from '../../mobile/src/database/types.ts';
import { buildMeasurementContent, buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const DELETION_TIME_MS = Date.parse('2026-09-01T00:00:00Z');

let testContext: DatabaseTestContext;
let database: Database;
let well: Well;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
  well = await database.wells.insert(buildWellContent());
});
afterEach(() => testContext.dispose());

function insertMeasurement(overrides: Partial<Measurement> = {}) {
  return database.measurements.insert(buildMeasurementContent({ wellId: well.id, ...overrides }));
}

function markDeleted(repository: 'wells' | 'measurements' | 'photos', id: string) {
  testContext.setCurrentTime(DELETION_TIME_MS);
  return database[repository].markDeleted(id);
}

/** Restarts elapsedMs after the deletion, runs the scheduled purge and closes the database. */
async function runPurge(elapsedMs: number) {
  await database.close();
  testContext.setCurrentTime(DELETION_TIME_MS + elapsedMs);
  vi.useFakeTimers({ shouldAdvanceTime: true });
  try {
    database = await testContext.openDatabase();
    await vi.runAllTimersAsync();
  } finally {
    vi.useRealTimers();
  }
  await database.close();
}

function isInFile(text: string): boolean {
  return readFileSync(testContext.filePath).includes(text);
}

it.each([
  ['keeps a record until 30 days after its deletion', RETENTION_MS - 1, true],
  ['erases a record 30 days after its deletion', RETENTION_MS, false],
])('%s', async (_description, elapsedMs, expected) => {
  const { id } = await insertMeasurement();
  await markDeleted('measurements', id);

  await runPurge(elapsedMs);

  expect(isInFile(id)).toBe(expected);
});

it.each([
  ['keeps the records of a well until 30 days after its deletion', RETENTION_MS - 1, true],
  ['erases the records of a well 30 days after its deletion', RETENTION_MS, false],
])('%s', async (_description, elapsedMs, expected) => {
  const measurement = await insertMeasurement();
  await markDeleted('wells', well.id);

  await runPurge(elapsedMs);

  expect(isInFile(well.id)).toBe(expected);
  expect(isInFile(measurement.id)).toBe(expected);
});

it('keeps the records of other wells', async () => {
  const otherWell = await database.wells.insert(buildWellContent());
  const measurement = await insertMeasurement({ wellId: otherWell.id });
  await markDeleted('wells', well.id);

  await runPurge(RETENTION_MS);

  expect(isInFile(otherWell.writeId)).toBe(true);
  expect(isInFile(measurement.id)).toBe(true);
});

it('keeps the records of a restored well', async () => {
  const { id } = await insertMeasurement();
  await markDeleted('wells', well.id);
  await database.wells.restore(well.id);

  await runPurge(2 * RETENTION_MS);

  expect(isInFile(id)).toBe(true);
});

describe('a restart after an interrupted purge', () => {
  beforeEach(async () => {
    await insertMeasurement();
    await markDeleted('wells', well.id);
    testContext.failStatements(/^DELETE.*measurements/);
    await runPurge(RETENTION_MS);
    testContext.clearFailures();
    await runPurge(RETENTION_MS);
  });

  it('has logged the failure once', () => {
    expect(testContext.loggedErrors).toHaveLength(1);
  });

  it('completes the purge', () => {
    expect(isInFile(well.id)).toBe(false);
  });
});

describe('photo files', () => {
  const listPhotoIds = () => testContext.services.photoFiles.getDirectory().listPhotoIds();

  async function importPhoto(): Promise<string> {
    await database.photoImports.addImages(well.id, [{ uri: 'file:///cache/image.jpg' }]);
    const [photoId] = await listPhotoIds();
    return photoId!;
  }

  it.each([
    ['keeps the file of a deleted photo for 30 days', RETENTION_MS - 1, 1],
    ['erases the file of a deleted photo after 30 days', RETENTION_MS, 0],
  ])('%s', async (_description, elapsedMs, expectedCount) => {
    await markDeleted('photos', await importPhoto());

    await runPurge(elapsedMs);

    expect(await listPhotoIds()).toHaveLength(expectedCount);
  });

  it.each([
    ['keeps the files of a deleted well for 30 days', RETENTION_MS - 1, 1],
    ['erases the files of a deleted well after 30 days', RETENTION_MS, 0],
  ])('%s', async (_description, elapsedMs, expectedCount) => {
    await importPhoto();
    await markDeleted('wells', well.id);

    await runPurge(elapsedMs);

    expect(await listPhotoIds()).toHaveLength(expectedCount);
  });

  it('erases only the file that has no record', async () => {
    const photoId = await importPhoto();
    const { photoFiles, generateId } = testContext.services;
    await photoFiles.getDirectory().importImage(generateId(), 'file:///cache/orphan.jpg');

    await runPurge(0);

    expect(await listPhotoIds()).toEqual([photoId]);
  });
});
