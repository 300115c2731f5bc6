import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import type { TaskOutcome } from './export-text.ts';

export type TaskProgress = { label: string; fraction: number };
export type ProgressReporter = (progress: TaskProgress) => void;
export type FileTask = ReturnType<typeof useFileTask>;

/** Runs one export or restore at a time, and keeps the screen on meanwhile. */
export function useFileTask() {
  const { acquireWakeLock, logError } = useServices();
  const [progress, setProgress] = useState<TaskProgress>();
  const [outcome, setOutcome] = useState<TaskOutcome>();

  async function runTask(
    performTask: (reportProgress: ProgressReporter) => Promise<TaskOutcome | undefined>,
    describeError: (error: unknown) => TaskOutcome,
  ) {
    const releaseWakeLock = acquireWakeLock();
    setOutcome(undefined);
    try {
      setOutcome(await performTask(setProgress));
    } catch (error) {
      logError(error);
      setOutcome(describeError(error));
    }
    setProgress(undefined);
    releaseWakeLock();
  }

  const { startAction } = useAsyncAction(runTask);
  return { startTask: startAction, progress, outcome, clearOutcome: () => setOutcome(undefined) };
}
