import { createHmac, randomInt } from 'node:crypto';
import { DAY_MS } from '../durations.ts';
import { enqueueMail } from '../mail/outbox.ts';
import type { Services } from '../services.ts';
import { createCodeMail } from './deletion-mails.ts';
import type { Database } from '../database/open-database.ts';

export const CODE_DIGIT_COUNT = 8;
export const CODE_LIFETIME_MINUTES = 15;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const MAX_CODES_PER_DAY = 5;
const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60_000;

/** The hash is keyed, because a plain hash of a short code can be reversed by enumeration. */
function hashCode({ sessionSecret }: Services, code: string): string {
  return createHmac('sha256', sessionSecret).update(`deletion-code:${code}`).digest('hex');
}

/** Several accounts can have the same address. Each gets its own code. */
function selectUserIds(database: Database, email: string) {
  return database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('isEmailVerified', '=', 1);
}

/** Queues a code for each account with the verified address email, up to the daily limit. */
export function issueDeletionCodes(services: Services, email: string): Promise<void> {
  const nowMs = services.getCurrentTime().getTime();
  return services.database.transaction().execute(async (transaction) => {
    for (const user of await selectUserIds(transaction, email).select('email').execute()) {
      const recentCodes = await transaction
        .selectFrom('deletionCodes')
        .select('hash')
        .where('userId', '=', user.id)
        .where('createdAtMs', '>', nowMs - DAY_MS)
        .execute();
      if (recentCodes.length >= MAX_CODES_PER_DAY) continue;

      const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
      await transaction
        .insertInto('deletionCodes')
        .values({
          userId: user.id,
          hash: hashCode(services, code),
          attemptCount: 0,
          createdAtMs: nowMs,
        })
        .execute();
      const mail = createCodeMail(user.email, code, CODE_LIFETIME_MINUTES);
      await enqueueMail(transaction, mail, nowMs + CODE_LIFETIME_MS);
    }
  });
}

/** Counts one attempt against each valid code of email. Returns the user id if code matches. */
export async function verifyDeletionCode(
  services: Services,
  email: string,
  code: string,
): Promise<string | undefined> {
  const { database, getCurrentTime } = services;
  const validCodes = await database
    .updateTable('deletionCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('userId', 'in', selectUserIds(database, email))
    .where('createdAtMs', '>', getCurrentTime().getTime() - CODE_LIFETIME_MS)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .returning(['userId', 'hash'])
    .execute();
  const codeHash = hashCode(services, code);
  return validCodes.find(({ hash }) => hash === codeHash)?.userId;
}

/** A row outlives its code by a day, because it counts towards MAX_CODES_PER_DAY. */
export async function deleteExpiredCodes({ database, getCurrentTime }: Services): Promise<void> {
  const cutoffTimeMs = getCurrentTime().getTime() - DAY_MS;
  await database.deleteFrom('deletionCodes').where('createdAtMs', '<=', cutoffTimeMs).execute();
}
