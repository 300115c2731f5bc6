import { useMemo, type ReactNode } from 'react';
import { Observable } from 'rxjs';
import { DatabaseContext } from '../../database/database-context.ts';
import { openDatabase } from '../../database/open-database.ts';
import type { Database } from '../../database/types.ts';
import { useServices } from '../../platform/services-context.ts';
import type { Services } from '../../platform/services.ts';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useQuery } from '../common/use-query.ts';

/** Opens the database on subscription and closes it on unsubscription. */
function observeDatabase(services: Services): Observable<Database> {
  return new Observable((subscriber) => {
    openDatabase(services).then(
      (database) => {
        subscriber.add(() => void database.close().catch(services.logError));
        subscriber.next(database);
      },
      (error: unknown) => subscriber.error(error),
    );
  });
}

export function DatabaseProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const query = useQuery(useMemo(() => observeDatabase(services), [services]));
  if (query.status !== 'ready') return <QueryFallback query={query} />;
  return <DatabaseContext value={query.data}>{children}</DatabaseContext>;
}
