import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';
import { createAccountRoutes } from './accounts/routes.ts';
import { createAuthRoutes } from './auth/routes.ts';
import { createHealthRoutes } from './health/routes.ts';
import { logRequests } from './http/log-requests.ts';
import { DEFAULT_RATE_LIMITS, limitRate, type RateLimits } from './http/rate-limit.ts';
import { createPhotoRoutes } from './photos/routes.ts';
import type { Services } from './services.ts';
import { createSyncRoutes } from './sync/routes.ts';

/** Applies to /auth and /account. The sync and photo routes set their own limits. */
const MAX_ACCOUNT_BODY_BYTES = 16 * 1024;

export type AppOptions = { rateLimits?: RateLimits; trustedProxyCount?: number };

export function createApp(
  services: Services,
  { rateLimits = DEFAULT_RATE_LIMITS, trustedProxyCount = 0 }: AppOptions = {},
): Hono {
  const limitBody = bodyLimit({
    maxSize: MAX_ACCOUNT_BODY_BYTES,
    onError: (context) => context.json({ error: 'body_too_large' }, 413),
  });

  const app = new Hono();
  app.use(logRequests(services.logger), secureHeaders());
  app.use(limitRate(rateLimits.all, trustedProxyCount));
  app.use((context, next) => {
    context.header('Cache-Control', 'no-store');
    return next();
  });
  app.use('/auth/*', limitRate(rateLimits.auth, trustedProxyCount), limitBody);
  app.use('/account/*', limitBody);

  app.route('/health', createHealthRoutes(services));
  app.route('/auth', createAuthRoutes(services));
  app.route('/account', createAccountRoutes(services));
  app.route('/sync', createSyncRoutes(services));
  app.route('/photos', createPhotoRoutes(services));

  app.notFound((context) => context.json({ error: 'not_found' }, 404));
  app.onError((error, context) => {
    if (error instanceof HTTPException) return error.getResponse();
    return context.json({ error: 'unavailable' }, 503);
  });
  return app;
}
