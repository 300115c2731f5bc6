import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import type { Database } from '../../mobile/src/database/types.ts';
import { buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

const FIRST_IMAGE = { uri: 'file:///cache/first.jpg' };
const SECOND_IMAGE = { uri: 'file:///cache/second.jpg' };

let testContext: DatabaseTestContext;
let database: Database;
let wellId: string;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
  wellId = (await database.wells.insert(buildWellContent())).id;
});
afterEach(() => testContext.dispose());

function getStoredPhotos() {
  return firstValueFrom(database.photos.observeByWell(wellId));
}

function failNextFileWrite() {
  vi.spyOn(database.replica.photoFiles, 'importImage').mockRejectedValueOnce(new Error('ENOSPC'));
}

it('stores no record when the file write fails', async () => {
  failNextFileWrite();

  await database.photoImports.addImages(wellId, [FIRST_IMAGE]);

  expect(await getStoredPhotos()).toEqual([]);
});

it('continues with the next image after a failure', async () => {
  failNextFileWrite();

  await database.photoImports.addImages(wellId, [FIRST_IMAGE, SECOND_IMAGE]);

  const [photo] = await getStoredPhotos();
  expect(await testContext.services.photoFiles.getDirectory().findUri(photo!.id)).toBe(
    SECOND_IMAGE.uri,
  );
});

it('stores each image once after two concurrent retries', async () => {
  failNextFileWrite();
  await database.photoImports.addImages(wellId, [FIRST_IMAGE, SECOND_IMAGE]);

  await Promise.all([
    database.photoImports.retryFailed(wellId),
    database.photoImports.retryFailed(wellId),
  ]);

  expect(await getStoredPhotos()).toHaveLength(2);
});

it('keeps the time of the first attempt on a retry', async () => {
  const expectedTime = testContext.services.getCurrentTime();
  failNextFileWrite();
  await database.photoImports.addImages(wellId, [FIRST_IMAGE]);
  testContext.setCurrentTime('2026-07-01T00:00:00Z');

  await database.photoImports.retryFailed(wellId);

  const [photo] = await getStoredPhotos();
  expect(new Date(photo!.takenAt)).toEqual(expectedTime);
});
