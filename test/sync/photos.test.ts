import { expect } from 'vitest';
import { it, startSyncedDevice } from './support/sync-fixture.ts';
import type { RequestHook } from './support/test-device.ts';

function failPhotoRequests(status: number, photoId = ''): RequestHook {
  return async (path, sendRequest) =>
    path.startsWith(`/photos/${photoId}`) ? new Response(null, { status }) : sendRequest();
}

it('shows a photo on a second device once its file arrives', async ({ context, device, well }) => {
  const { id } = await device.insertPhoto(well.id);
  await device.runSync();
  const other = await context.startDevice(1);
  const uris: (string | undefined)[] = [];
  other.database.photoFiles.observeUri(id).subscribe((uri) => uris.push(uri));

  const { pendingIds } = await other.runSync();

  expect(uris).toEqual([undefined, expect.any(String)]);
  expect(pendingIds).toEqual(new Set());
});

it.for([
  { status: 403, reason: 'quota_exceeded', activity: 'idle' },
  { status: 503, reason: 'other', activity: 'failed' },
])(
  'reports an upload that fails with $status as $reason',
  async ({ status, reason, activity }, { device, well }) => {
    const { id } = await device.insertPhoto(well.id);

    expect(await device.runSync(failPhotoRequests(status))).toMatchObject({
      activity,
      pendingIds: new Set([id]),
      failedUploads: new Map([[id, reason]]),
    });
  },
);

it('retries a failed upload in the next sync', async ({ device, well }) => {
  await device.insertPhoto(well.id);
  await device.runSync(failPhotoRequests(503));

  expect(await device.runSync()).toMatchObject({ pendingIds: new Set(), failedUploads: new Map() });
});

it('uploads the other photos when the server refuses one file', async ({ device, well }) => {
  const { id } = await device.insertPhoto(well.id);
  await device.insertPhoto(well.id);

  expect((await device.runSync(failPhotoRequests(400, id))).pendingIds).toEqual(new Set([id]));
});

it('completes a sync while another device has not uploaded a file', async ({
  context,
  device,
  well,
}) => {
  await device.insertPhoto(well.id);
  await device.runSync(failPhotoRequests(503));

  expect((await (await startSyncedDevice(context, 1)).runSync()).activity).toBe('idle');
});
