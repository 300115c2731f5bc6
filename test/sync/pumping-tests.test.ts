import { firstValueFrom } from 'rxjs';
import { expect } from 'vitest';
import { buildFinishedTestContent } from '../support/finished-pumping-test.ts';
import { it, startSyncedDevice } from './support/sync-fixture.ts';

it('syncs a pumping test with every reading', async ({ context, device, well }) => {
  const test = await device.database.pumpingTests.insert(buildFinishedTestContent(well.id));
  await device.runSync();

  const { database } = await startSyncedDevice(context, 1);

  expect(await firstValueFrom(database.pumpingTests.observeByWell(well.id))).toEqual([test]);
});
