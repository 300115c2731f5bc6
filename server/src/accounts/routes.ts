import { Hono } from 'hono';
import { requireUser } from '../auth/require-user.ts';
import type { Services } from '../services.ts';
import { deleteAccount } from './delete-account.ts';

export function createAccountRoutes(services: Services): Hono {
  const routes = new Hono();
  routes.delete('/', requireUser(services), async (context) => {
    await deleteAccount(services, context.var.userId);
    return context.json({ status: 'deleted' });
  });
  return routes;
}
