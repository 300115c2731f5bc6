import { useEffect, useState } from 'react';
import type { Observable } from 'rxjs';
import { useServices } from '../../platform/services-context.ts';

export type UnresolvedQuery = { status: 'loading' } | { status: 'error'; retryQuery: () => void };
export type Query<Data> = UnresolvedQuery | { status: 'ready'; data: Data };

/** Subscribes to source, which the caller must memoize. */
export function useQuery<Data>(source: Observable<Data>): Query<Data> {
  const { logError } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ source: Observable<Data>; query: Query<Data> }>();

  useEffect(() => {
    function retryQuery() {
      setResult(undefined);
      setAttemptCount(attemptCount + 1);
    }
    const subscription = source.subscribe({
      next: (data) => setResult({ source, query: { status: 'ready', data } }),
      error: (error: unknown) => {
        logError(error);
        setResult({ source, query: { status: 'error', retryQuery } });
      },
    });
    return () => subscription.unsubscribe();
  }, [source, attemptCount, logError]);

  return result?.source === source ? result.query : { status: 'loading' };
}
