import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { requireUser, type AuthEnv } from '../auth/require-user.ts';
import type { Services } from '../services.ts';
import { sanitizeJpeg } from './sanitize-jpeg.ts';
import { readPhotoFile } from './storage.ts';
import { hasPhotoRecord, storePhoto } from './store-photo.ts';

export const MAX_PHOTO_BYTES = 8 * 1024 ** 2;

export function createPhotoRoutes(services: Services): Hono<AuthEnv> {
  const routes = new Hono<AuthEnv>();
  routes.use(requireUser(services));

  routes.put('/:id', bodyLimit({ maxSize: MAX_PHOTO_BYTES }), async (context) => {
    const key = { ownerId: context.var.userId, id: context.req.param('id') };
    const jpeg = await sanitizeJpeg(new Uint8Array(await context.req.arrayBuffer()));
    if (!jpeg) return context.json({ error: 'invalid_jpeg' }, 400);

    const outcome = await storePhoto(services, key, jpeg);
    if (outcome === 'not_found') return context.json({ error: outcome }, 404);
    if (outcome === 'quota_exceeded') return context.json({ error: outcome }, 403);
    return context.json({ key: `photos/${key.ownerId}/${key.id}.jpg` });
  });

  routes.get('/:id', async (context) => {
    const key = { ownerId: context.var.userId, id: context.req.param('id') };
    if (!(await hasPhotoRecord(services.database, key))) return context.notFound();
    const jpeg = await readPhotoFile(services, key);
    if (!jpeg) return context.notFound();
    return context.body(jpeg, 200, { 'Content-Type': 'image/jpeg' });
  });
  return routes;
}
