import type { PullResponse } from '@well/domain/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getWellId } from '../../mobile/src/database/record-document.ts';
import { createHistoryRunner, readDocuments } from './support/history-runner.ts';
import {
  DEVICE_INDEXES,
  historyArbitrary,
  type Operation,
  type Session,
} from './support/history.ts';
import { createSyncTestContext, type SyncTestContext } from './support/sync-test-context.ts';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const SYNC: Operation = { type: 'sync', choice: 'keep' };
const INSERT_MEASUREMENT: Operation = { type: 'insertMeasurement', targetIndex: 0 };
const SETUP_SESSIONS: Session[] = [
  { deviceIndex: 0, operations: [{ type: 'insertWell' }, INSERT_MEASUREMENT, SYNC] },
  { deviceIndex: 1, operations: [SYNC] },
  { deviceIndex: 2, operations: [SYNC] },
];

async function readServerState({ sendToServer }: SyncTestContext) {
  const pages: PullResponse[] = [];
  for (const name of ['wells', 'measurements']) {
    const response = await sendToServer(`/sync/pull?collection=${name}&since=0`);
    pages.push((await response.json()) as PullResponse);
  }
  return {
    records: pages.flatMap(({ records }) => records),
    purgedIds: pages.flatMap(({ purgedIds }) => purgedIds),
  };
}

const convergenceProperty = fc.asyncProperty(historyArbitrary, async (history) => {
  const context = await createSyncTestContext();
  const { runSession, writeLog } = createHistoryRunner(context);
  const syncDevice = (deviceIndex: number) => runSession({ deviceIndex, operations: [SYNC] });
  try {
    for (const session of [
      ...SETUP_SESSIONS,
      ...history.earlySessions,
      ...history.offlineSessions,
    ]) {
      await runSession(session);
    }
    const deletedIds = (await readServerState(context)).records
      .filter(({ deleted }) => deleted)
      .map(({ id }) => id);
    await context.expireDeletions();
    for (const session of history.lateSessions) await runSession(session);
    // The first round can push a deletion that an earlier device answers with `keep` in the second.
    for (const deviceIndex of [...DEVICE_INDEXES, ...DEVICE_INDEXES]) await syncDevice(deviceIndex);

    const { records } = await readServerState(context);
    for (const deviceIndex of DEVICE_INDEXES) {
      const device = await syncDevice(deviceIndex);
      expect(new Set((await readDocuments(device)).records)).toEqual(new Set(records));
    }
    for (const written of writeLog.listRecords()) {
      const stored = records.find(({ id }) => id === written.id);
      const isPurged = deletedIds.includes(written.id) || deletedIds.includes(getWellId(written));
      if (isPurged) expect(stored).toBeUndefined();
      else expect(writeLog.listAllowedWriteIds(written.id)).toContain(stored?.writeId);
    }
  } finally {
    await context.dispose();
  }
});

it(
  'converges on three devices, loses no write and revives no deletion',
  { timeout: 0 },
  async () => {
    // Shrinking would replay hundreds of histories, which takes minutes.
    await fc.assert(convergenceProperty, {
      numRuns: HISTORY_COUNT,
      seed: SEED,
      endOnFailure: true,
    });
  },
);
