import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flushPath, listDirectory } from '../file-system.ts';

/**
 * The journal holds one empty file per deleted user id. It is stored beside the backups, so a
 * restore can reapply the deletions after the live database is lost.
 */
export function getJournalDirectory(backupDirectory: string): string {
  return join(backupDirectory, 'deleted-users');
}

export async function appendToJournal(backupDirectory: string, userId: string): Promise<void> {
  const journalDirectory = getJournalDirectory(backupDirectory);
  await mkdir(journalDirectory, { recursive: true, mode: 0o700 });
  await writeFile(join(journalDirectory, userId), '', { flush: true });
  await flushPath(journalDirectory);
  await flushPath(backupDirectory);
}

export async function readJournal(backupDirectory: string): Promise<Set<string>> {
  return new Set(await listDirectory(getJournalDirectory(backupDirectory)));
}
