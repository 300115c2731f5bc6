import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MAX_PHOTO_BYTES } from '../../server/src/photos/routes.ts';
import { deleteUserPhotos } from '../../server/src/photos/storage.ts';
import { PHOTO_QUOTA_BYTES } from '../../server/src/photos/store-photo.ts';
import { generateSequentialId } from '../support/factories.ts';
import { buildPhoto, createImage, createSyncContext } from './support/sync-context.ts';

const JPEG = await createImage(32, 16).jpeg().toBuffer();

async function createPhotoContext() {
  const context = await createSyncContext();
  const photo = buildPhoto(context.well.id);
  await context.client.pushRecords('photos', [photo]);

  async function consumeQuota(ownerId: string, byteCount: number): Promise<void> {
    const row = { ownerId, id: generateSequentialId(), byteCount };
    await context.server.services.database.insertInto('photoFiles').values(row).execute();
  }

  return { ...context, photo, consumeQuota };
}

async function readMetadata(response: Response) {
  return sharp(await response.arrayBuffer()).metadata();
}

describe('PUT /photos/:id', () => {
  it('stores one file under the returned key when it is repeated', async () => {
    const { client, photo, listPhotoFiles } = await createPhotoContext();
    const expectedPath = `${client.userId}/${photo.id}.jpg`;

    const responses = await Promise.all([
      client.uploadPhoto(photo.id, JPEG),
      client.uploadPhoto(photo.id, JPEG),
    ]);

    for (const response of responses) {
      expect(await response.json()).toEqual({ key: `photos/${expectedPath}` });
    }
    expect(listPhotoFiles()).toEqual([expectedPath]);
  });

  it('strips GPS tags', async () => {
    const { client, photo } = await createPhotoContext();
    const jpeg = await createImage()
      .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

    await client.uploadPhoto(photo.id, jpeg);

    expect(await sharp(jpeg).metadata()).toHaveProperty('exif');
    expect(await readMetadata(await client.downloadPhoto(photo.id))).not.toHaveProperty('exif');
  });

  it('applies the orientation tag to the pixels', async () => {
    const { client, photo } = await createPhotoContext();

    await client.uploadPhoto(
      photo.id,
      await createImage(32, 16).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect(await readMetadata(await client.downloadPhoto(photo.id))).toMatchObject({
      width: 16,
      height: 32,
    });
  });

  it.each([
    ['an empty body', 400, () => new Uint8Array()],
    ['a PNG', 400, () => createImage().png().toBuffer()],
    ['a truncated JPEG', 400, () => JPEG.subarray(0, -10)],
    ['too many pixels', 400, () => createImage(4097, 4096).jpeg().toBuffer()],
    ['too many bytes', 413, () => new Uint8Array(MAX_PHOTO_BYTES + 1)],
  ])('answers %s with %i and stores nothing', async (_description, expectedStatus, createBody) => {
    const { client, photo, listPhotoFiles } = await createPhotoContext();

    expect((await client.uploadPhoto(photo.id, await createBody())).status).toBe(expectedStatus);
    expect(listPhotoFiles()).toEqual([]);
  });

  it.each([generateSequentialId(), '..%2Fphoto'])(
    'answers the unknown id %s with 404',
    async (id) => {
      const { client } = await createPhotoContext();

      expect((await client.uploadPhoto(id, JPEG)).status).toBe(404);
    },
  );

  it("answers another user's photo id with 404", async () => {
    const { photo, createClient, listPhotoFiles } = await createPhotoContext();
    const otherClient = await createClient('other');

    expect((await otherClient.uploadPhoto(photo.id, JPEG)).status).toBe(404);
    expect(listPhotoFiles()).toEqual([]);
  });

  it('responds with 403 over the quota', async () => {
    const { client, photo, consumeQuota, listPhotoFiles } = await createPhotoContext();
    await consumeQuota(client.userId, PHOTO_QUOTA_BYTES - 1);

    expect((await client.uploadPhoto(photo.id, JPEG)).status).toBe(403);
    expect(listPhotoFiles()).toEqual([]);
  });

  it('accepts a repeated upload when the quota is full', async () => {
    const { client, photo, consumeQuota } = await createPhotoContext();
    await client.uploadPhoto(photo.id, JPEG);
    const { byteLength } = await (await client.downloadPhoto(photo.id)).arrayBuffer();
    await consumeQuota(client.userId, PHOTO_QUOTA_BYTES - byteLength);

    expect((await client.uploadPhoto(photo.id, JPEG)).status).toBe(200);
  });

  it("does not count another user's photos towards the quota", async () => {
    const { client, photo, consumeQuota, createClient } = await createPhotoContext();
    await consumeQuota((await createClient('other')).userId, PHOTO_QUOTA_BYTES);

    expect((await client.uploadPhoto(photo.id, JPEG)).status).toBe(200);
  });

  it('responds with 503 and leaves no temporary file when the rename fails', async () => {
    const { server, client, photo, listPhotoFiles } = await createPhotoContext();
    const blockedPath = join(client.userId, `${photo.id}.jpg`);
    await mkdir(join(server.services.photoDirectory, blockedPath), { recursive: true });

    expect((await client.uploadPhoto(photo.id, JPEG)).status).toBe(503);
    expect(listPhotoFiles()).toEqual([blockedPath]);
  });
});

describe('GET /photos/:id', () => {
  it('returns the uploaded image', async () => {
    const { client, photo } = await createPhotoContext();
    await client.uploadPhoto(photo.id, JPEG);

    const response = await client.downloadPhoto(photo.id);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await readMetadata(response)).toMatchObject({ format: 'jpeg', width: 32, height: 16 });
  });

  it('responds with 404 before the upload', async () => {
    const { client, photo } = await createPhotoContext();

    expect((await client.downloadPhoto(photo.id)).status).toBe(404);
  });

  it("does not return another user's photo by id or by path", async () => {
    const { client, well, photo, createClient } = await createPhotoContext();
    await client.uploadPhoto(photo.id, JPEG);
    const otherClient = await createClient('other');
    await otherClient.pushRecords('wells', [well]);
    await otherClient.pushRecords('photos', [photo]);

    expect((await otherClient.downloadPhoto(photo.id)).status).toBe(404);
    expect((await otherClient.downloadPhoto(`..%2F${client.userId}%2F${photo.id}`)).status).toBe(
      404,
    );
  });
});

it.each(['GET', 'PUT'])('%s /photos/:id requires a session token', async (method) => {
  const { server, photo } = await createPhotoContext();

  expect((await server.app.request(`/photos/${photo.id}`, { method })).status).toBe(401);
});

describe('deleteUserPhotos', () => {
  it("deletes only that user's files", async () => {
    const { server, client, well, photo, createClient, listPhotoFiles } =
      await createPhotoContext();
    await client.uploadPhoto(photo.id, JPEG);
    const otherClient = await createClient('other');
    await otherClient.pushRecords('wells', [well]);
    await otherClient.pushRecords('photos', [photo]);
    await otherClient.uploadPhoto(photo.id, JPEG);

    await deleteUserPhotos(server.services, client.userId);

    expect(listPhotoFiles()).toEqual([`${otherClient.userId}/${photo.id}.jpg`]);
  });

  it('rejects an empty userId, which would select the whole photo directory', async () => {
    const { server } = await createPhotoContext();

    await expect(deleteUserPhotos(server.services, '')).rejects.toThrow(
      'userId is a required field',
    );
  });
});
