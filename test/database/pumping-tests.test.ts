import { firstValueFrom } from 'rxjs';
import { expect, it, onTestFinished } from 'vitest';
import { buildWellContent } from '../support/factories.ts';
import { buildFinishedTest, buildFinishedTestContent } from '../support/finished-pumping-test.ts';
import { createDatabaseTestContext } from '../support/test-database.ts';

async function insertGuestTest(overrides = {}) {
  const testContext = createDatabaseTestContext();
  onTestFinished(testContext.dispose);
  const database = await testContext.openDatabase();
  const well = await database.wells.insert(buildWellContent());
  const test = await database.pumpingTests.insert(buildFinishedTestContent(well.id, overrides));
  return { testContext, database, test };
}

it('keeps every reading of concurrent updates', async () => {
  const { database, test } = await insertGuestTest({ readings: [] });
  const expectedReadings = buildFinishedTest().readings;

  await Promise.all(
    expectedReadings.map((reading) =>
      database.pumpingTests.update(test.id, ({ readings }) => ({
        readings: [...readings, reading],
      })),
    ),
  );

  const storedTest = await firstValueFrom(database.pumpingTests.observeById(test.id));
  expect(storedTest?.readings).toEqual(expectedReadings);
});

it("moves the guest's pumping test into the account", async () => {
  const { testContext, test } = await insertGuestTest();

  const account = await testContext.openDatabase('user-1');

  expect(await firstValueFrom(account.pumpingTests.observeById(test.id))).toEqual(test);
});
