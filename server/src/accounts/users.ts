import { createHmac } from 'node:crypto';
import type { User } from '@well/domain/accounts';
import { v4 as createUuid } from 'uuid';
import type { Identity } from '../auth/identity.ts';
import type { Database } from '../database/open-database.ts';
import type { Services } from '../services.ts';

export async function hasUser(database: Database, userId: string): Promise<boolean> {
  const query = database.selectFrom('users').select('id').where('id', '=', userId);
  return (await query.executeTakeFirst()) !== undefined;
}

export async function isUserDeleted(database: Database, userId: string): Promise<boolean> {
  const query = database.selectFrom('deletedUsers').select('id').where('id', '=', userId);
  return (await query.executeTakeFirst()) !== undefined;
}

/**
 * The id is pseudorandom, so a user who is missing from a restored backup gets the same id again:
 * the phone keys its local database by it. The id of a deleted account is never reused.
 */
async function deriveUserId(database: Database, { provider, subject }: Identity): Promise<string> {
  const { secret } = await database.selectFrom('userIdKey').selectAll().executeTakeFirstOrThrow();
  for (let generation = 0; ; generation++) {
    const hmac = createHmac('sha256', secret).update(`${provider}:${generation}:${subject}`);
    const userId = createUuid({ random: hmac.digest() });
    if (!(await isUserDeleted(database, userId))) return userId;
  }
}

/** Creates the user of identity, or updates its email and name. */
export function upsertUser(services: Services, identity: Identity): Promise<User> {
  const { provider, subject, email, displayName } = identity;
  const profile = {
    email,
    displayName,
    isEmailVerified: identity.isEmailVerified ? 1 : 0,
  } as const;
  return services.database.transaction().execute(async (transaction) => {
    const storedIdentity = await transaction
      .selectFrom('identities')
      .select('userId')
      .where('provider', '=', provider)
      .where('subject', '=', subject)
      .executeTakeFirst();
    const id = storedIdentity?.userId ?? (await deriveUserId(transaction, identity));
    if (storedIdentity) {
      await transaction.updateTable('users').set(profile).where('id', '=', id).execute();
    } else {
      const createdAtMs = services.getCurrentTime().getTime();
      await transaction
        .insertInto('users')
        .values({ id, ...profile, createdAtMs })
        .execute();
      await transaction
        .insertInto('identities')
        .values({ provider, subject, userId: id })
        .execute();
    }
    return { id, email, displayName };
  });
}
