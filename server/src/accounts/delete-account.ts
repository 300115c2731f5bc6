import type { Database } from '../database/open-database.ts';
import { truncateWal } from '../database/truncate-wal.ts';
import { DAY_MS } from '../durations.ts';
import { listDirectory } from '../file-system.ts';
import { enqueueMail } from '../mail/outbox.ts';
import { deleteUserPhotos } from '../photos/storage.ts';
import type { Services } from '../services.ts';
import { appendToJournal, readJournal } from './deletion-journal.ts';
import { createConfirmationMail } from './deletion-mails.ts';

const CONFIRMATION_LIFETIME_MS = 3 * DAY_MS;

type DeletionServices = Pick<
  Services,
  'database' | 'getCurrentTime' | 'photoDirectory' | 'backupDirectory'
>;

function deleteUserRows(services: DeletionServices, userId: string): Promise<void> {
  return services.database.transaction().execute(async (transaction) => {
    await transaction.insertInto('deletedUsers').orIgnore().values({ id: userId }).execute();
    // Every table with user data references users(id) with ON DELETE CASCADE.
    const user = await transaction
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning(['email', 'isEmailVerified'])
      .executeTakeFirst();
    if (!user?.isEmailVerified) return;
    const expiresAtMs = services.getCurrentTime().getTime() + CONFIRMATION_LIFETIME_MS;
    await enqueueMail(transaction, createConfirmationMail(user.email), expiresAtMs);
  });
}

async function listDeletedUserIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('deletedUsers').select('id').execute();
  return rows.map(({ id }) => id);
}

/** The journal entry commits the deletion: completeDeletions repeats the steps after a crash. */
export async function deleteAccount(services: DeletionServices, userId: string): Promise<void> {
  await appendToJournal(services.backupDirectory, userId);
  await deleteUserRows(services, userId);
  await deleteUserPhotos(services, userId);
  await truncateWal(services.database);
}

/** Deletes the rows and files that remain of journaled users after a crash or a restore. */
export async function completeDeletions(services: DeletionServices): Promise<void> {
  const deletedUserIds = new Set(await listDeletedUserIds(services.database));
  const photoOwnerIds = new Set(await listDirectory(services.photoDirectory));
  const journaledUserIds = await readJournal(services.backupDirectory);
  // A new backup directory starts with an empty journal.
  for (const userId of deletedUserIds) {
    if (!journaledUserIds.has(userId)) await appendToJournal(services.backupDirectory, userId);
  }
  for (const userId of journaledUserIds) {
    if (!deletedUserIds.has(userId)) await deleteUserRows(services, userId);
    if (photoOwnerIds.has(userId)) await deleteUserPhotos(services, userId);
  }
  await truncateWal(services.database);
}
