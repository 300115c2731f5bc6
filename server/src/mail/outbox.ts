import type { Database } from '../database/open-database.ts';
import { truncateWal } from '../database/truncate-wal.ts';
import type { Services } from '../services.ts';
import type { Mail } from './mailer.ts';

export const MAIL_RETRY_DELAY_MS = 60_000;
/** The number of messages that one run sends, each on its own SMTP connection. */
const BATCH_SIZE = 5;

/** The message is retried until expiresAtMs and then discarded. */
export async function enqueueMail(
  database: Database,
  mail: Mail,
  expiresAtMs: number,
): Promise<void> {
  await database
    .insertInto('outbox')
    .values({ ...mail, nextAttemptAtMs: 0, expiresAtMs })
    .execute();
}

async function deliverMail(services: Services, mailId: number, mail: Mail): Promise<void> {
  const { database, logger, mailer, getCurrentTime } = services;
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    // The message of an SMTP error may quote the recipient.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    logger.warn({ mailId, code, responseCode }, 'Mail delivery failed');
    const nextAttemptAtMs = getCurrentTime().getTime() + MAIL_RETRY_DELAY_MS;
    await database
      .updateTable('outbox')
      .set({ nextAttemptAtMs })
      .where('id', '=', mailId)
      .execute();
    return;
  }
  await database.deleteFrom('outbox').where('id', '=', mailId).execute();
}

/** Sends one batch of due messages. Calls must not overlap. */
export async function sendQueuedMail(services: Services): Promise<void> {
  const { database, logger, getCurrentTime } = services;
  const nowMs = getCurrentTime().getTime();
  const { numDeletedRows } = await database
    .deleteFrom('outbox')
    .where('expiresAtMs', '<=', nowMs)
    .executeTakeFirstOrThrow();
  const expiredCount = Number(numDeletedRows);
  if (expiredCount > 0) logger.error({ expiredCount }, 'Undelivered mail expired');

  const dueRows = await database
    .selectFrom('outbox')
    .select(['id', 'recipient', 'subject', 'text'])
    .where('nextAttemptAtMs', '<=', nowMs)
    .orderBy('nextAttemptAtMs')
    .orderBy('id')
    .limit(BATCH_SIZE)
    .execute();
  await Promise.all(dueRows.map(({ id, ...mail }) => deliverMail(services, id, mail)));
  // An outbox row holds the last copy of a deleted user's address.
  if (expiredCount + dueRows.length > 0) await truncateWal(database);
}
