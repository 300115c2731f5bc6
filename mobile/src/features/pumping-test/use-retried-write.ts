import { useEffect, useEffectEvent, useState } from 'react';
import { defer, retry, tap } from 'rxjs';
import { useServices } from '../../platform/services-context.ts';

const RETRY_DELAY_MS = 3000;

/** Calls performWrite for each new truthy trigger until it succeeds. Returns true while it fails. */
export function useRetriedWrite(trigger: unknown, performWrite: () => Promise<void>): boolean {
  const { logError } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const attemptWrite = useEffectEvent(performWrite);

  useEffect(() => {
    if (!trigger) return;
    function reportFailure(error: unknown) {
      logError(error);
      setHasFailed(true);
    }
    const subscription = defer(() => attemptWrite())
      .pipe(tap({ error: reportFailure }), retry({ delay: RETRY_DELAY_MS }))
      .subscribe(() => setHasFailed(false));
    return () => subscription.unsubscribe();
  }, [trigger, logError]);

  return Boolean(trigger) && hasFailed;
}
