const RETRY_DELAYS_MS = [30_000, 2 * 60_000, 10 * 60_000];
/** Joins the writes of one user action into one attempt. */
const WRITE_DELAY_MS = 1000;

export type AttemptResult = 'idle' | 'offline' | 'failed';

/** Runs one attempt at a time and retries a failed one with backoff. runAttempt must not reject. */
export function createScheduler(runAttempt: () => Promise<AttemptResult>) {
  let latestAttempt = Promise.resolve();
  let isAttemptQueued = false;
  let isClosed = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(retryTimer);
    clearTimeout(writeTimer);
    writeTimer = undefined;
  }

  function scheduleRetry(): void {
    if (isClosed) return;
    const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)];
    failureCount += 1;
    retryTimer = setTimeout(() => void requestAttempt(), delayMs);
  }

  async function runQueuedAttempt(): Promise<void> {
    isAttemptQueued = false;
    if (isClosed) return;
    clearTimers();
    if ((await runAttempt()) === 'failed') scheduleRetry();
    else failureCount = 0;
  }

  /** Resolves at the end of an attempt that starts after this call. */
  function requestAttempt(): Promise<void> {
    if (!isAttemptQueued) {
      isAttemptQueued = true;
      latestAttempt = latestAttempt.then(runQueuedAttempt);
    }
    return latestAttempt;
  }

  return {
    requestAttempt,
    scheduleAfterWrite(): void {
      writeTimer ??= setTimeout(() => void requestAttempt(), WRITE_DELAY_MS);
    },
    /** Resolves at the end of the running attempt. */
    close(): Promise<void> {
      isClosed = true;
      clearTimers();
      return latestAttempt;
    },
  };
}
