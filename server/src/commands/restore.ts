import { restoreBackup } from '../backups/restore-backup.ts';
import { parseStorageEnvironment } from '../environment.ts';
import { runCommand } from './run-command.ts';

await runCommand(async (logger) => {
  const backupName = process.argv[2] ?? '';
  await restoreBackup(parseStorageEnvironment(process.env), backupName, new Date());
  logger.info({ backupName }, 'Backup restored');
});
