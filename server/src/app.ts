import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';
import { createHealthRoutes } from './health/routes.ts';
import type { Services } from './services.ts';

export function createApp(services: Services): Hono {
  const app = new Hono();
  app.use(secureHeaders());
  app.route('/health', createHealthRoutes(services));

  app.notFound((context) => context.json({ error: 'not_found' }, 404));
  app.onError((error, context) => {
    if (error instanceof HTTPException) return error.getResponse();
    const { method, path } = context.req;
    services.logger.error({ err: error, method, path }, 'Request failed');
    return context.json({ error: 'internal_error' }, 500);
  });
  return app;
}
