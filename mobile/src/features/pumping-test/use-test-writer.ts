import { getRecoveryStatus, insertReading } from '@well/domain/pumping-schedule';
import type { PumpingTest, TestReading, Well } from '@well/domain/records';
import { useMemo, useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { finishTest, logStaticLevel, type TestFields } from './log-entries.ts';
import { useRetriedWrite } from './use-retried-write.ts';

/** Must be idempotent, since it can be applied to a record that already contains it. */
type TestChange = (test: PumpingTest) => TestFields;

/** Writes changes in order and retries failures. The returned test includes the unwritten ones. */
export function useTestWriter(queriedTest: PumpingTest, well: Well) {
  const database = useDatabase();
  const [pendingChanges, setPendingChanges] = useState<TestChange[]>([]);
  const [writtenTest, setWrittenTest] = useState(queriedTest);
  const [isFinishRequested, setIsFinishRequested] = useState(false);

  // The query can emit later than the write resolves.
  const storedTest = writtenTest.updatedAt > queriedTest.updatedAt ? writtenTest : queriedTest;
  const test = useMemo(
    () => pendingChanges.reduce((result, change) => ({ ...result, ...change(result) }), storedTest),
    [pendingChanges, storedTest],
  );

  const [nextChange] = pendingChanges;
  const hasChangeFailed = useRetriedWrite(nextChange, async () => {
    if (!nextChange) return;
    setWrittenTest(await database.pumpingTests.update(test.id, nextChange));
    setPendingChanges((changes) => changes.filter((change) => change !== nextChange));
  });

  const isStaticLevelPending = test.pendingStaticLevel !== undefined;
  const hasLogFailed = useRetriedWrite(isStaticLevelPending, () =>
    logStaticLevel(database, test, well),
  );

  const isFinishing = isFinishRequested || getRecoveryStatus(test) === 'complete';
  const canFinish = isFinishing && !nextChange && !isStaticLevelPending;
  const hasFinishFailed = useRetriedWrite(canFinish, () => finishTest(database, test));

  function enqueueChange(change: TestChange) {
    setPendingChanges((changes) => [...changes, change]);
  }

  return {
    test,
    isFinishing,
    hasPendingChanges: nextChange !== undefined,
    hasFailed: hasChangeFailed || hasLogFailed || hasFinishFailed,
    updateTest: (fields: TestFields) => enqueueChange(() => fields),
    addReading: (reading: TestReading) =>
      enqueueChange(({ readings }) => ({ readings: insertReading(readings, reading) })),
    requestFinish: () => setIsFinishRequested(true),
  };
}
