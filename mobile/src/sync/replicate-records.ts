import { lastValueFrom } from 'rxjs';
import { refreshStaleSummaries } from '../database/summary-refresh.ts';
import { pullRecords } from './pull.ts';
import { pushRecords } from './push.ts';
import type { SyncContext } from './sync-context.ts';

/** A new epoch, a future timestamp and an unknown well each need one more round. */
const MAX_ROUND_COUNT = 4;

/** Pulls before it pushes, so that the clock, the epoch and deleted wells are known to the push. */
export async function replicateRecords(context: SyncContext): Promise<void> {
  const { summaryCache, writeQueue, logError } = context;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    if ((await pullRecords(context)) && (await pushRecords(context))) {
      const refresh = refreshStaleSummaries(summaryCache, writeQueue, logError);
      return lastValueFrom(refresh, { defaultValue: undefined });
    }
  }
  throw new Error(`Records still need a retry after ${MAX_ROUND_COUNT} rounds`);
}
