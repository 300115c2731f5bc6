import { Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';
import { createAccountRoutes } from './accounts/routes.ts';
import { createAuthRoutes } from './auth/routes.ts';
import { createDeletionPageRoutes, DELETION_PAGE_PATH } from './deletion-page/routes.ts';
import { createHealthRoutes } from './health/routes.ts';
import { logRequests } from './http/log-requests.ts';
import { DEFAULT_RATE_LIMITS, limitRate, type RateLimits } from './http/rate-limit.ts';
import { createBaseMapRoutes, type BaseMapOptions } from './map/base-map/routes.ts';
import { createMapCellRoutes } from './map/routes.ts';
import { createPhotoRoutes } from './photos/routes.ts';
import { createPurchaseRoutes } from './purchases/routes.ts';
import type { Services } from './services.ts';
import { createSyncRoutes } from './sync/routes.ts';

/** Applies to /auth, /account and /purchases. The sync and photo routes set their own limits. */
const MAX_ACCOUNT_BODY_BYTES = 16 * 1024;

export type AppOptions = BaseMapOptions & {
  rateLimits?: RateLimits;
  trustedProxyCount?: number;
  /** Runs before the limits and the routes. */
  middleware?: MiddlewareHandler[];
};

export function createApp(
  services: Services,
  {
    rateLimits = DEFAULT_RATE_LIMITS,
    trustedProxyCount = 0,
    middleware = [],
    ...baseMapOptions
  }: AppOptions = {},
): Hono {
  const limitBody = bodyLimit({
    maxSize: MAX_ACCOUNT_BODY_BYTES,
    onError: (context) => context.json({ error: 'body_too_large' }, 413),
  });

  const app = new Hono();
  app.use(logRequests(services.logger), secureHeaders(), ...middleware);
  app.use(limitRate(rateLimits.all, trustedProxyCount));
  app.use(async (context, next) => {
    await next();
    // 410 is cacheable by default, and a cached one would wipe the next account on that phone.
    if (!context.res.headers.has('Cache-Control')) context.header('Cache-Control', 'no-store');
  });
  app.use('/auth/*', limitRate(rateLimits.auth, trustedProxyCount), limitBody);
  app.use('/account/*', limitBody);
  app.use('/purchases/claim', limitRate(rateLimits.purchaseClaim, trustedProxyCount), limitBody);

  app.route('/health', createHealthRoutes(services));
  app.route('/auth', createAuthRoutes(services));
  app.route('/account', createAccountRoutes(services));
  app.route(
    DELETION_PAGE_PATH,
    createDeletionPageRoutes(
      services,
      rateLimits.deletionPage,
      trustedProxyCount,
      baseMapOptions.publicUrl,
    ),
  );
  app.route('/sync', createSyncRoutes(services));
  app.route('/photos', createPhotoRoutes(services));
  app.route('/purchases', createPurchaseRoutes(services));
  app.route('/map/cells', createMapCellRoutes(services));
  app.route('/map', createBaseMapRoutes(baseMapOptions, trustedProxyCount));

  app.notFound((context) => context.json({ error: 'not_found' }, 404));
  app.onError((error, context) => {
    if (error instanceof HTTPException) return error.getResponse();
    return context.json({ error: 'unavailable' }, 503);
  });
  return app;
}
