import type { UnitSystem } from '@well/domain/records';
import { firstValueFrom } from 'rxjs';
import { expect } from 'vitest';
import { changeOnOtherDevice, it, startSyncedDevice } from './support/sync-fixture.ts';
import { HOUR_MS, type SyncTestContext } from './support/sync-test-context.ts';

async function signInWithGuestSetting(
  context: SyncTestContext,
  deviceIndex: number,
  unitSystem: UnitSystem,
) {
  context.advanceTime(HOUR_MS);
  const guest = await context.getStorage(deviceIndex).openDatabase();
  await guest.settings.update({ unitSystem });
  const { database } = await startSyncedDevice(context, deviceIndex);
  const settings = await firstValueFrom(database.settings.observe());
  await context.stopDevice();
  return settings;
}

it("keeps the account's setting over a guest's newer one", async ({ context }) => {
  await changeOnOtherDevice(context, ({ database }) =>
    database.settings.update({ unitSystem: 'us' }),
  );
  await context.stopDevice();

  expect(await signInWithGuestSetting(context, 0, 'metric')).toEqual({ unitSystem: 'us' });
});

it('keeps the setting of the first guest that signed in', async ({ context }) => {
  await signInWithGuestSetting(context, 0, 'us');

  expect(await signInWithGuestSetting(context, 1, 'metric')).toEqual({ unitSystem: 'us' });
});
