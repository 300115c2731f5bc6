import { Hono } from 'hono';
import type { Services } from '../services.ts';

export function createHealthRoutes({ database }: Services): Hono {
  const routes = new Hono();
  routes.get('/', async (context) => {
    // Unlike SELECT 1, reading a row fails when the file is unreadable or not migrated.
    await database.selectFrom('metadata').select('epoch').executeTakeFirstOrThrow();
    return context.json({ status: 'ok' });
  });
  return routes;
}
