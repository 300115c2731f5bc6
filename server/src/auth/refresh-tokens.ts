import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Database } from '../database/open-database.ts';
import { DAY_MS } from '../durations.ts';
import type { Services } from '../services.ts';

/** Many owners measure a well once a year. Each rotation starts a new lifetime. */
export const REFRESH_TOKEN_LIFETIME_MS = 400 * DAY_MS;

type TokenOrigin = { userId: string; sessionId: string; parentHash: string | null };

async function insertToken(database: Database, origin: TokenOrigin, now: Date): Promise<string> {
  const refreshToken = `${origin.userId}.${randomBytes(32).toString('base64url')}`;
  const expiresAtMs = now.getTime() + REFRESH_TOKEN_LIFETIME_MS;
  await database
    .insertInto('refreshTokens')
    .values({ ...origin, hash: hash('sha256', refreshToken), expiresAtMs })
    .execute();
  return refreshToken;
}

/** Returns the unverified prefix, which identifies a deleted account after its rows are gone. */
export function getClaimedUserId(refreshToken: string): string | undefined {
  return refreshToken.split('.')[0];
}

export function createRefreshToken(services: Services, userId: string): Promise<string> {
  const origin = { userId, sessionId: randomUUID(), parentHash: null };
  return insertToken(services.database, origin, services.getCurrentTime());
}

/**
 * Issues a successor, or returns undefined for an invalid refreshToken. refreshToken stays valid
 * until one of its successors is used, so a client can retry after a lost response.
 */
export function rotateRefreshToken(
  { database, getCurrentTime }: Services,
  refreshToken: string,
): Promise<{ userId: string; refreshToken: string } | undefined> {
  const tokenHash = hash('sha256', refreshToken);
  const now = getCurrentTime();
  return database.transaction().execute(async (transaction) => {
    const session = await transaction
      .selectFrom('refreshTokens')
      .select(['userId', 'sessionId'])
      .where('hash', '=', tokenHash)
      .where('expiresAtMs', '>', now.getTime())
      .executeTakeFirst();
    if (!session) return undefined;

    await transaction
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', session.sessionId)
      .where('hash', '!=', tokenHash)
      .where('parentHash', 'is not', tokenHash)
      .execute();
    const successor = await insertToken(transaction, { ...session, parentHash: tokenHash }, now);
    return { userId: session.userId, refreshToken: successor };
  });
}

/** Revokes refreshToken and every other token of the same sign-in. */
export async function revokeSession({ database }: Services, refreshToken: string): Promise<void> {
  const sessionIds = database
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('hash', '=', hash('sha256', refreshToken));
  await database.deleteFrom('refreshTokens').where('sessionId', 'in', sessionIds).execute();
}

export async function deleteExpiredRefreshTokens(services: Services): Promise<void> {
  const nowMs = services.getCurrentTime().getTime();
  await services.database.deleteFrom('refreshTokens').where('expiresAtMs', '<=', nowMs).execute();
}
