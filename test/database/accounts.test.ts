import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { eraseDatabase } from '../../mobile/src/database/erase-database.ts';
import type { Database } from '../../mobile/src/database/types.ts';
import { buildMeasurementContent, buildWellContent } from '../support/factories.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

const USER_ID = 'first-user';
const WELL_NAME = 'Orchard well';

let testContext: DatabaseTestContext;

beforeEach(() => {
  testContext = createDatabaseTestContext();
});
afterEach(() => testContext.dispose());

async function readContent({ replica: { stores, photoFiles } }: Database) {
  const documents = [
    ...(await stores.wells.findByFields({})),
    ...(await stores.measurements.findByFields({})),
    ...(await stores.photos.findByFields({})),
  ];
  return {
    records: documents.map(({ record }) => record),
    fileIds: await photoFiles.listPhotoIds(),
  };
}

async function insertGuestData() {
  const guest = await testContext.openDatabase();
  const well = await guest.wells.insert(buildWellContent({ name: WELL_NAME }));
  await guest.measurements.insert(buildMeasurementContent({ wellId: well.id }));
  await guest.photoImports.addImages(well.id, [{ uri: 'file:///cache/image.jpg' }]);
  await guest.settings.update({ unitSystem: 'us' });
  return readContent(guest);
}

it("moves the guest's records and photo files into the account", async () => {
  const expected = await insertGuestData();

  expect(await readContent(await testContext.openDatabase(USER_ID))).toEqual(expected);
});

it.each([undefined, 'second-user'])("hides an account's data from user %s", async (userId) => {
  await insertGuestData();
  await testContext.openDatabase(USER_ID);

  expect(await readContent(await testContext.openDatabase(userId))).toEqual({
    records: [],
    fileIds: [],
  });
});

it('leaves the guest its settings', async () => {
  await insertGuestData();
  await testContext.openDatabase(USER_ID);

  const guest = await testContext.openDatabase();

  expect(await firstValueFrom(guest.settings.observe())).toEqual({ unitSystem: 'us' });
});

it('completes the move after a failure of any of its writes', async () => {
  for (let failureIndex = 0, hasFailed = true; hasFailed; failureIndex++) {
    const userId = `user-${failureIndex}`;
    const expected = await insertGuestData();
    let writeIndex = 0;
    testContext.setStatementHook((sql) => {
      const isRecordWrite = /^(INSERT|DELETE)/.test(sql) && !sql.includes('_rxdb_internal');
      if (isRecordWrite && writeIndex++ >= failureIndex) throw new Error('disk I/O error');
    });
    const [result] = await Promise.allSettled([testContext.openDatabase(userId)]);
    hasFailed = result.status === 'rejected';
    testContext.clearFailures();

    expect(await readContent(await testContext.openDatabase(userId))).toEqual(expected);
  }
});

it.each([undefined, USER_ID])('erases the content and photo files of user %s', async (userId) => {
  await insertGuestData();
  await (await testContext.openDatabase(userId)).close();
  expect(testContext.isOnDisk(WELL_NAME)).toBe(true);

  await eraseDatabase(testContext.services, userId);

  expect(testContext.isOnDisk(WELL_NAME)).toBe(false);
  expect(await readContent(await testContext.openDatabase(userId))).toEqual({
    records: [],
    fileIds: [],
  });
});
