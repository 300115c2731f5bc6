import type { MiddlewareHandler } from 'hono';
import { hasUser } from '../accounts/users.ts';
import type { Services } from '../services.ts';
import { createAuthenticationError } from './authentication-error.ts';
import { verifySessionToken } from './session-tokens.ts';

export type AuthEnv = { Variables: { userId: string } };

/** Sets userId from the Bearer token, or responds with 410 for a deleted account and else 401. */
export function requireUser(services: Services): MiddlewareHandler<AuthEnv> {
  return async (context, next) => {
    const sessionToken = context.req.header('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
    const { isValid, userId } = await verifySessionToken(services, sessionToken);
    if (!isValid || userId === undefined || !(await hasUser(services.database, userId))) {
      throw await createAuthenticationError(services.database, userId);
    }
    context.set('userId', userId);
    await next();
  };
}
