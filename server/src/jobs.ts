import { completeDeletions } from './accounts/delete-account.ts';
import { deleteExpiredCodes } from './accounts/deletion-codes.ts';
import { deleteExpiredRefreshTokens } from './auth/refresh-tokens.ts';
import { createBackupIfDue, deleteExpiredBackups } from './backups/backup-schedule.ts';
import type { StorageConfig } from './environment.ts';
import { sendQueuedMail } from './mail/outbox.ts';
import { recomputeMapCellsIfDue } from './map/recompute-map-cells.ts';
import { recheckPurchases } from './purchases/recheck-purchases.ts';
import type { Job } from './scheduler.ts';
import type { Services } from './services.ts';
import { purgeDeletedRecords } from './sync/purge.ts';

const EVERY_5_SECONDS = '*/5 * * * * *';
const EVERY_10_MINUTES = '*/10 * * * *';
const HOURLY = '@hourly';

/** signal aborts the map and purchase jobs, which can outlast the shutdown timeout. */
export function createJobs(
  services: Services,
  storage: StorageConfig,
  signal?: AbortSignal,
): Job[] {
  const { backupDirectory, getCurrentTime } = services;
  return [
    { name: 'send-mail', pattern: EVERY_5_SECONDS, run: () => sendQueuedMail(services) },
    {
      name: 'complete-deletions',
      pattern: EVERY_10_MINUTES,
      run: () => completeDeletions(services),
    },
    { name: 'purge-records', pattern: HOURLY, run: () => purgeDeletedRecords(services) },
    { name: 'publish-map', pattern: HOURLY, run: () => recomputeMapCellsIfDue(services, signal) },
    { name: 'recheck-purchases', pattern: HOURLY, run: () => recheckPurchases(services, signal) },
    { name: 'expire-tokens', pattern: HOURLY, run: () => deleteExpiredRefreshTokens(services) },
    { name: 'expire-codes', pattern: HOURLY, run: () => deleteExpiredCodes(services) },
    {
      name: 'expire-backups',
      pattern: HOURLY,
      run: () => deleteExpiredBackups(backupDirectory, getCurrentTime()),
    },
    {
      name: 'create-backup',
      pattern: HOURLY,
      run: () => createBackupIfDue(storage, getCurrentTime()),
    },
  ];
}
