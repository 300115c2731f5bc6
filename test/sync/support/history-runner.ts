import type { RecordMetadata } from '@well/domain/records';
import { expect } from 'vitest';
import type { Operation, Session } from './history.ts';
import { HOUR_MS, type SyncTestContext } from './sync-test-context.ts';
import type { RequestHook, TestDevice } from './test-device.ts';
import { createWriteLog } from './write-log.ts';

export async function readDocuments({ database: { replica } }: TestDevice) {
  const wells = await replica.stores.wells.findByFields({});
  const measurements = await replica.stores.measurements.findByFields({});
  const visibleWells = wells.filter(({ isDeleted }) => !isDeleted);
  const reachableMeasurements = measurements.filter(({ wellId }) =>
    visibleWells.some(({ id }) => id === wellId),
  );
  return {
    records: [...wells, ...measurements].map(({ record }): RecordMetadata => record),
    visibleWells,
    visibleMeasurements: reachableMeasurements.filter(({ isDeleted }) => !isDeleted),
    restorable: [...wells, ...reachableMeasurements].filter(
      ({ isDeleted, orphanState }) => isDeleted && !orphanState,
    ),
  };
}

function loseResponse(pathPrefix: string, failureIndex: number): RequestHook {
  let requestIndex = 0;
  return async (path, sendRequest) => {
    const response = await sendRequest();
    if (path.startsWith(pathPrefix) && requestIndex++ === failureIndex) {
      throw new TypeError('Network request failed');
    }
    return response;
  };
}

async function changeRecord(
  device: TestDevice,
  { type, targetIndex }: Extract<Operation, { targetIndex: number }>,
) {
  const { visibleWells, visibleMeasurements, restorable } = await readDocuments(device);
  const visible = [...visibleWells, ...visibleMeasurements];
  const candidates = {
    insertMeasurement: visibleWells,
    edit: visible,
    delete: visible,
    restore: restorable,
  }[type];
  const target = candidates[targetIndex % candidates.length];
  if (target === undefined) return;
  const { wells, measurements } = device.database;
  const isWell = target.id === target.wellId;
  const repository = isWell ? wells : measurements;
  if (type === 'insertMeasurement') await device.insertMeasurement(target.id);
  else if (type === 'delete') await repository.markDeleted(target.id);
  else if (type === 'restore') await repository.restore(target.id);
  else if (isWell) await wells.update(target.id, { name: `Well ${targetIndex}` });
  else await measurements.update(target.id, { note: `Note ${targetIndex}` });
}

/** Runs sessions, logs their writes, and asserts that no sync hides an unsynced measurement. */
export function createHistoryRunner(context: SyncTestContext) {
  const writeLog = createWriteLog();
  let device: TestDevice;
  let deviceIndex: number;

  async function logWrites(runUserAction: () => Promise<unknown>): Promise<void> {
    const previousRecords = (await readDocuments(device)).records;
    await runUserAction();
    for (const record of (await readDocuments(device)).records) {
      const previous = previousRecords.find(({ id }) => id === record.id);
      if (previous?.writeId !== record.writeId) writeLog.addWrite(deviceIndex, record, previous);
    }
  }

  async function runCheckedSync(hook?: RequestHook) {
    const unsynced = (await readDocuments(device)).visibleMeasurements.filter(
      ({ id, syncState }) => syncState !== 'synced' && !writeLog.hasDeletion(id),
    );
    const status = await device.runSync(hook);
    const { visibleMeasurements, records } = await readDocuments(device);
    for (const { id, wellId } of unsynced) {
      const isOrphaned = status.orphanedWells.some((orphan) => orphan.wellId === wellId);
      expect((isOrphaned ? records : visibleMeasurements).map((entry) => entry.id)).toContain(id);
    }
    return status;
  }

  async function syncAndResolveOrphans(choice: 'keep' | 'discard'): Promise<void> {
    const { activity, orphanedWells, pendingIds } = await runCheckedSync();
    expect(activity).toBe('idle');
    writeLog.settleWrites(deviceIndex, 'known');
    if (orphanedWells.length === 0) return expect([...pendingIds]).toEqual([]);
    for (const { wellId } of orphanedWells) {
      const orphanedMeasurements = await device.database.replica.stores.measurements.findByFields({
        isDeleted: false,
        wellId,
      });
      const previousCount = (await readDocuments(device)).visibleMeasurements.length;
      await logWrites(() => device.engine.resolveOrphanedWell(wellId, choice));
      const expectedCount = previousCount + (choice === 'keep' ? orphanedMeasurements.length : 0);
      expect((await readDocuments(device)).visibleMeasurements).toHaveLength(expectedCount);
    }
    await syncAndResolveOrphans(choice);
  }

  async function syncWithStorageFailure(failureIndex: number): Promise<void> {
    let writeIndex = 0;
    device.storage.setStatementHook((sql) => {
      if (/^(INSERT|DELETE)/.test(sql) && writeIndex++ >= failureIndex) {
        throw new Error('disk I/O error');
      }
    });
    await runCheckedSync();
    device.storage.clearFailures();
  }

  async function runOperation(operation: Operation): Promise<unknown> {
    switch (operation.type) {
      case 'restart':
        device = await context.startDevice(deviceIndex);
        return;
      case 'setClock':
        writeLog.settleWrites(deviceIndex, 'unknown');
        return context.setClockError(deviceIndex, operation.errorMs);
      case 'sync':
        return syncAndResolveOrphans(operation.choice);
      case 'loseResponse':
        return runCheckedSync(loseResponse('/sync', operation.failureIndex));
      case 'losePushResponse':
        return runCheckedSync(loseResponse('/sync/push', operation.failureIndex));
      case 'failStorage':
        return syncWithStorageFailure(operation.failureIndex);
      case 'insertWell':
        return logWrites(device.insertWell);
      default:
        return logWrites(() => changeRecord(device, operation));
    }
  }

  async function runSession(session: Session): Promise<TestDevice> {
    deviceIndex = session.deviceIndex;
    device = await context.startDevice(deviceIndex);
    for (const operation of session.operations) {
      context.advanceTime(HOUR_MS);
      await runOperation(operation);
    }
    return device;
  }

  return { writeLog, runSession };
}
