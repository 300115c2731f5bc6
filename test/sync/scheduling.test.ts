import { afterEach, expect, vi } from 'vitest';
import { it } from './support/sync-fixture.ts';

afterEach(() => {
  vi.useRealTimers();
});

it('retries after 30 s, 2 min and then every 10 min', async ({ device }) => {
  vi.useFakeTimers({ now: 0 });
  const attemptTimesS: number[] = [];
  device.setRequestHook(async () => {
    attemptTimesS.push(Date.now() / 1000);
    return new Response(null, { status: 503 });
  });

  device.controls.setState({ isOffline: false });
  await vi.advanceTimersByTimeAsync(1400_000);

  expect(attemptTimesS).toEqual([0, 30, 150, 750, 1350]);
});

it('syncs on reconnect', async ({ device }) => {
  await device.engine.syncNow();

  device.controls.setState({ isOffline: false });

  await expect.poll(device.getStatus, { timeout: 20_000 }).toMatchObject({ activity: 'idle' });
});

it('syncs after a local write', async ({ context, device }) => {
  device.controls.setState({ isOffline: false });
  await device.engine.syncNow();

  const well = await device.insertWell();

  const pullWells = async () =>
    (await context.sendToServer('/sync/pull?collection=wells&since=0')).json();
  await expect.poll(pullWells, { timeout: 20_000 }).toMatchObject({ records: [well] });
});

it('closes without waiting for a response', async ({ device }) => {
  await new Promise<void>((onRequest) => {
    device.setRequestHook(() => new Promise(() => onRequest()));
    device.controls.setState({ isOffline: false });
  });

  await device.engine.close();

  expect(device.storage.loggedErrors).toEqual([]);
});
