import type { Generated } from 'kysely';
import type { Mail } from '../mail/mailer.ts';

export type AccountTables = {
  /** Holds one row: the HMAC key from which user ids are derived. */
  userIdKey: { secret: string };
  users: {
    id: string;
    email: string;
    isEmailVerified: 0 | 1;
    displayName: string;
    createdAtMs: number;
  };
  identities: { provider: string; subject: string; userId: string };
  /** The tokens that descend from one sign-in share a sessionId. */
  refreshTokens: {
    hash: string;
    parentHash: string | null;
    sessionId: string;
    userId: string;
    expiresAtMs: number;
  };
  deletionCodes: { userId: string; hash: string; attemptCount: number; createdAtMs: number };
  deletedUsers: { id: string };
  outbox: Mail & { id: Generated<number>; nextAttemptAtMs: number; expiresAtMs: number };
};
