import { COLLECTION_NAMES, MAX_CLOCK_LEAD_MS } from '@well/domain/sync';
import { getRecordStore } from '../database/collections.ts';
import type { RecordDocument } from '../database/schemas.ts';
import type { SyncContext } from './sync-context.ts';

/**
 * Stores the server's clock offset, and restamps the pending writes that a wrong device clock may
 * have stamped. The server holds none of those: it rejects a future updatedAt, and a write with an
 * unverified clock is not pushed. Must run in a task of the write queue.
 */
export async function correctClock(
  { stores, syncProgress }: SyncContext,
  serverTime: string,
  receivedAt: Date,
): Promise<void> {
  const serverTimeMs = Date.parse(serverTime);
  const offsetMs = serverTimeMs - receivedAt.getTime();

  function needsRestamp({ record, writeTiming }: RecordDocument): boolean {
    const isInFuture = Date.parse(record.updatedAt) > serverTimeMs + MAX_CLOCK_LEAD_MS;
    return isInFuture || writeTiming?.isClockUnverified === true;
  }

  function restampDocument(document: RecordDocument): RecordDocument {
    const { record, writeTiming } = document;
    // The time of the edit, not of this sync: an old edit must not supersede a newer one.
    const timeMs = writeTiming
      ? Math.max(Math.min(writeTiming.deviceTimeMs + offsetMs, serverTimeMs), writeTiming.minTimeMs)
      : serverTimeMs;
    const updatedAt = new Date(timeMs).toISOString();
    return { ...document, record: { ...record, updatedAt }, writeTiming: undefined };
  }

  for (const collection of COLLECTION_NAMES) {
    const store = getRecordStore(stores, collection);
    const documents = (await store.findByFields({ syncState: 'pending' })).filter(needsRestamp);
    await store.writeSilently(
      documents.map((previous) => ({ previous, document: restampDocument(previous) })),
    );
  }
  await syncProgress.updateProgress({ clock: { serverTimeMs, offsetMs } });
}
