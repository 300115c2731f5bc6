import { compareVersions, MAX_CLOCK_LEAD_MS, type PushResult } from '@well/domain/sync';
import type { SyncRecord } from './validate-records.ts';

/** The stored records and wells that a batch refers to, by id. */
export type StoredState = {
  records: Map<string, SyncRecord | 'purged'>;
  /** A deleted well is `stored` until its purge, because the user can still restore it. */
  wells: Map<string, 'stored' | 'purged'>;
};

/** Returns `write` if record must be stored, and otherwise its result. */
export function evaluateWrite(
  record: SyncRecord,
  state: StoredState,
  currentTimeMs: number,
): PushResult | 'write' {
  const storedRecord = state.records.get(record.id);
  if (storedRecord === 'purged') return { status: 'purged' };
  if (storedRecord) {
    const order = compareVersions(record, storedRecord);
    if (order === 0) return { status: 'accepted' };
    if (order < 0) return { status: 'conflict', record: storedRecord };
    if (record.wellId !== storedRecord.wellId) {
      return { status: 'rejected', reason: 'invalid', message: 'wellId must not change' };
    }
  }
  if (record.wellId !== undefined) {
    const wellState = state.wells.get(record.wellId);
    if (wellState === 'purged') return { status: 'purged' };
    if (wellState === undefined) {
      const message = `wellId must be the id of a pushed well, received ${record.wellId}`;
      return { status: 'rejected', reason: 'unknown_well', message };
    }
  }
  if (Date.parse(record.updatedAt) > currentTimeMs + MAX_CLOCK_LEAD_MS) {
    const message = `updatedAt must be at most ${MAX_CLOCK_LEAD_MS} ms after serverTime, received ${record.updatedAt}`;
    return { status: 'rejected', reason: 'future_timestamp', message };
  }
  return 'write';
}
