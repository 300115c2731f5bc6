import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, so that no value from a request reaches the log. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTimeMs = performance.now();
    await next();
    const entry = {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
    };
    if (entry.status < 500) {
      logger.info(entry, 'Request completed');
    } else {
      // Other properties of an error, such as a ValidationError's value, may hold the request body.
      logger.error({ ...entry, stack: context.error?.stack }, 'Request failed');
    }
  };
}
