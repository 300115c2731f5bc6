import type { SessionTokens, SignInResponse } from '@well/domain/accounts';
import { Hono } from 'hono';
import { object, string } from 'yup';
import { upsertUser } from '../accounts/users.ts';
import { createClientError } from '../http/errors.ts';
import { readJsonBody } from '../http/read-json-body.ts';
import type { Services } from '../services.ts';
import { createAuthenticationError } from './authentication-error.ts';
import {
  createRefreshToken,
  getClaimedUserId,
  revokeSession,
  rotateRefreshToken,
} from './refresh-tokens.ts';
import { createSessionToken } from './session-tokens.ts';

const idTokenBodySchema = object({ idToken: string().required() });
const refreshTokenBodySchema = object({ refreshToken: string().required() });

export function createAuthRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.post('/google', async (context) => {
    const { idToken } = await readJsonBody(context, idTokenBodySchema);
    const identity = await services.verifyIdToken(idToken);
    if (!identity) throw createClientError(401, 'unauthorized');
    const user = await upsertUser(services, identity);
    return context.json({
      user,
      sessionToken: await createSessionToken(services, user.id),
      refreshToken: await createRefreshToken(services, user.id),
    } satisfies SignInResponse);
  });

  routes.post('/refresh', async (context) => {
    const { refreshToken } = await readJsonBody(context, refreshTokenBodySchema);
    const successor = await rotateRefreshToken(services, refreshToken);
    if (!successor) {
      throw await createAuthenticationError(services.database, getClaimedUserId(refreshToken));
    }
    return context.json({
      sessionToken: await createSessionToken(services, successor.userId),
      refreshToken: successor.refreshToken,
    } satisfies SessionTokens);
  });

  routes.post('/sign-out', async (context) => {
    const { refreshToken } = await readJsonBody(context, refreshTokenBodySchema);
    await revokeSession(services, refreshToken);
    return context.json({ status: 'signed_out' });
  });

  return routes;
}
