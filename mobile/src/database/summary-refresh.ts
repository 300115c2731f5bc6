import { chunk } from 'es-toolkit';
import {
  catchError,
  concatMap,
  EMPTY,
  exhaustMap,
  from,
  ignoreElements,
  timer,
  type Observable,
} from 'rxjs';
import type { Services } from '../platform/services.ts';
import type { SummaryCache } from './summary-cache.ts';
import type { TaskQueue } from './task-queue.ts';

/** Polling covers midnight, a time zone change, a resumed app and a failed refresh alike. */
const POLL_INTERVAL_MS = 60_000;
/** A user's write waits for at most one batch. */
const BATCH_SIZE = 10;

/** Completes once the summaries that were stale are refreshed. Failures go to logError. */
export function refreshStaleSummaries(
  { findStaleWellIds, refreshSummaries }: SummaryCache,
  writeQueue: TaskQueue,
  logError: Services['logError'],
): Observable<void> {
  return from(writeQueue.runTask(findStaleWellIds)).pipe(
    concatMap((wellIds) => chunk(wellIds, BATCH_SIZE)),
    concatMap((batch) => writeQueue.runTask(() => refreshSummaries(batch)).catch(logError)),
    catchError((error: unknown) => {
      logError(error);
      return EMPTY;
    }),
  );
}

/** Refreshes stale summaries while subscribed. It never emits. */
export function pollStaleSummaries(
  summaryCache: SummaryCache,
  writeQueue: TaskQueue,
  logError: Services['logError'],
): Observable<never> {
  return timer(0, POLL_INTERVAL_MS).pipe(
    exhaustMap(() => refreshStaleSummaries(summaryCache, writeQueue, logError)),
    ignoreElements(),
  );
}
