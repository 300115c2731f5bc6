import type { Well } from '@well/domain/records';
import { test } from 'vitest';
import { createSyncTestContext, HOUR_MS, type SyncTestContext } from './sync-test-context.ts';
import type { TestDevice } from './test-device.ts';

/** device is device 0, and well is a well that it has synced an hour ago. */
export const it = test.extend<{ context: SyncTestContext; device: TestDevice; well: Well }>({
  context: async ({ onTestFinished }, provide) => {
    const context = await createSyncTestContext();
    onTestFinished(() => context.dispose());
    await provide(context);
  },
  device: async ({ context }, provide) => provide(await context.startDevice(0)),
  well: async ({ context, device }, provide) => {
    const well = await device.insertWell();
    await device.runSync();
    context.advanceTime(HOUR_MS);
    await provide(well);
  },
});

export async function startSyncedDevice(
  context: SyncTestContext,
  deviceIndex: number,
): Promise<TestDevice> {
  const device = await context.startDevice(deviceIndex);
  await device.runSync();
  return device;
}

/** An hour later, makes a change on device 1 and syncs it. */
export async function changeOnOtherDevice(
  context: SyncTestContext,
  makeChange: (device: TestDevice) => Promise<unknown>,
): Promise<void> {
  context.advanceTime(HOUR_MS);
  const device = await startSyncedDevice(context, 1);
  await makeChange(device);
  await device.runSync();
}
