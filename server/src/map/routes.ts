import { Hono } from 'hono';
import { requireUser } from '../auth/require-user.ts';
import type { Services } from '../services.ts';
import { findCells } from './find-cells.ts';
import { parseBounds } from './parse-bounds.ts';

export function createMapCellRoutes(services: Services) {
  return new Hono().get('/', requireUser(services), async (context) =>
    context.json(await findCells(services.database, parseBounds(context.req.query('bbox')))),
  );
}
