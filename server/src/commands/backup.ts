import { createBackup } from '../backups/create-backup.ts';
import { parseStorageEnvironment } from '../environment.ts';
import { runCommand } from './run-command.ts';

await runCommand(async (logger) => {
  const backupName = await createBackup(parseStorageEnvironment(process.env), new Date());
  logger.info({ backupName }, 'Backup created');
});
