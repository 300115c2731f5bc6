import { listDirectory } from '../file-system.ts';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d-\d\d-\d\d\.\d{3}Z/;

/** The names sort by time. They contain no colon, which some file systems forbid. */
export function formatBackupName(timeMs: number): string {
  return new Date(timeMs).toISOString().replaceAll(':', '-');
}

/** Lists the backups and the `.partial` and `.replaced` directories, oldest first. */
export async function listTimestampedNames(backupDirectory: string): Promise<string[]> {
  const names = await listDirectory(backupDirectory);
  return names.filter((name) => TIMESTAMP_PATTERN.test(name)).sort();
}

/** Lists the complete backups, oldest first. */
export async function listBackupNames(backupDirectory: string): Promise<string[]> {
  return (await listTimestampedNames(backupDirectory)).filter((name) => name.endsWith('Z'));
}
