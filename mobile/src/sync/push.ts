import type { RecordMetadata } from '@well/domain/records';
import {
  COLLECTION_NAMES,
  MAX_PUSH_RECORD_COUNT,
  type CollectionName,
  type PushRequest,
  type PushResponse,
  type PushResult,
} from '@well/domain/sync';
import { batchArray } from 'rxdb';
import { getRecordStore } from '../database/collections.ts';
import { hasStatus } from './api-client.ts';
import { findOrphanedWells } from './deleted-wells.ts';
import { applyPushResults } from './push-results.ts';
import type { SyncContext } from './sync-context.ts';

const TOO_LARGE_RESULT: PushResult = {
  status: 'rejected',
  reason: 'invalid',
  message: 'The record exceeds the request size limit',
};

async function pushBatch(
  context: SyncContext,
  collection: CollectionName,
  records: RecordMetadata[],
): Promise<boolean> {
  const { api, writeQueue, syncProgress } = context;
  const json: PushRequest = { collection, records };
  let results: PushResult[];
  try {
    const response = await api.requestJson<PushResponse>('/sync/push', { method: 'POST', json });
    // The pull of the next round adopts the new epoch.
    if (response.epoch !== syncProgress.getProgress().epoch) return false;
    results = response.results;
  } catch (error) {
    if (!hasStatus(error, 413)) throw error;
    if (records.length > 1) {
      return pushBatches(context, collection, records, Math.ceil(records.length / 2));
    }
    results = [TOO_LARGE_RESULT];
  }
  return writeQueue.runTask(() => applyPushResults(context, collection, records, results));
}

async function pushBatches(
  context: SyncContext,
  collection: CollectionName,
  records: RecordMetadata[],
  batchSize: number,
): Promise<boolean> {
  let isComplete = true;
  for (const batch of batchArray(records, batchSize)) {
    if (!(await pushBatch(context, collection, batch))) isComplete = false;
  }
  return isComplete;
}

/** Pushes the pending records, except those of orphaned wells. Returns false if another round is needed. */
export async function pushRecords(context: SyncContext): Promise<boolean> {
  let isComplete = true;
  for (const collection of COLLECTION_NAMES) {
    const documents = await getRecordStore(context.stores, collection).findByFields({
      syncState: 'pending',
    });
    if (documents.length === 0) continue;
    const orphanedWells = await findOrphanedWells(context);
    const records = documents
      .filter(({ wellId }) => !orphanedWells.has(wellId))
      // Such a write followed this round's clock correction, and has scheduled its own sync.
      .filter(({ writeTiming }) => !writeTiming?.isClockUnverified)
      .map(({ record }) => record);
    if (!(await pushBatches(context, collection, records, MAX_PUSH_RECORD_COUNT))) {
      isComplete = false;
    }
  }
  return isComplete;
}
