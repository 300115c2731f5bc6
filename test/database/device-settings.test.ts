import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, it } from 'vitest';
import type { Database } from '../../mobile/src/database/types.ts';
import {
  exportArchive,
  insertFullWell,
  restoreArchive,
} from '../export/support/archive-actions.ts';
import { createDatabaseTestContext, type DatabaseTestContext } from '../support/test-database.ts';

let testContext: DatabaseTestContext;
let database: Database;

beforeEach(async () => {
  testContext = createDatabaseTestContext();
  database = await testContext.openDatabase();
});
afterEach(() => testContext.dispose());

const LOGO = { reportLogoDataUri: 'data:image/png;base64,AAAA' };
const readSettings = ({ deviceSettings }: Database) => firstValueFrom(deviceSettings.observe());

it('moves the logo of the guest into the account', async () => {
  await database.deviceSettings.update(LOGO);

  expect(await readSettings(await testContext.openDatabase('owner'))).toEqual(LOGO);
  expect(await readSettings(await testContext.openDatabase())).toEqual({});
});

it('removes a setting whose value is undefined', async () => {
  await database.deviceSettings.update(LOGO);

  await database.deviceSettings.update({ reportLogoDataUri: undefined });

  expect(await readSettings(database)).toStrictEqual({});
});

it('rejects a logo that is not an image data URI', async () => {
  const update = database.deviceSettings.update({ reportLogoDataUri: 'file:///logo.png' });

  await expect(update).rejects.toThrow('must be a base64 data URI');
});

it('replaces the reminder of one well and keeps the others', async () => {
  await database.deviceSettings.setReminder('first-well', 'monthly');
  await database.deviceSettings.setReminder('second-well', 'monthly');

  await database.deviceSettings.setReminder('second-well', 'quarterly');

  expect((await readSettings(database)).reminders).toEqual([
    { wellId: 'first-well', interval: 'monthly' },
    { wellId: 'second-well', interval: 'quarterly' },
  ]);
});

it('adds the reminders of the guest to those of the account', async () => {
  await (
    await testContext.openDatabase('owner')
  ).deviceSettings.setReminder('account-well', 'monthly');
  await (await testContext.openDatabase()).deviceSettings.setReminder('guest-well', 'quarterly');

  const { reminders } = await readSettings(await testContext.openDatabase('owner'));

  expect(reminders).toMatchObject([{ wellId: 'account-well' }, { wellId: 'guest-well' }]);
});

it('omits reminders from an archive', async () => {
  const { well } = await insertFullWell(database);
  await database.deviceSettings.setReminder(well.id, 'monthly');
  const archive = await exportArchive(database);
  await database.deviceSettings.setReminder(well.id, undefined);

  await restoreArchive(database, archive);

  expect((await readSettings(database)).reminders).toEqual([]);
});
