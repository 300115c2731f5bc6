import type { Context, MiddlewareHandler } from 'hono';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { getClientAddress } from './client-address.ts';

/** Requests per minute and client address. */
export type RateLimits = { all: number; auth: number; deletionPage: number; purchaseClaim: number };

/** A first sync of 50,000 records and 300 photos takes about 500 requests. */
export const DEFAULT_RATE_LIMITS: RateLimits = {
  all: 3000,
  auth: 120,
  deletionPage: 10,
  purchaseClaim: 20,
};

type Responder = (context: Context) => Response | Promise<Response>;

export function limitRate(
  requestsPerMinute: number,
  trustedProxyCount: number,
  createRejection: Responder = (context) => context.json({ error: 'rate_limited' }, 429),
): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (context, next) => {
    try {
      await limiter.consume(getClientAddress(context, trustedProxyCount));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      context.header('Retry-After', String(Math.ceil(rejection.msBeforeNext / 1000)));
      return createRejection(context);
    }
    return next();
  };
}
