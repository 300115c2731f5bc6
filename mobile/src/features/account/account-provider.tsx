import { useEffect, useMemo, type ReactNode } from 'react';
import { combineLatest, defer, map, NEVER, switchMap, type Observable } from 'rxjs';
import { DatabaseContext } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import type { Services } from '../../platform/services.ts';
import { observeProfile } from '../../sync/session/profile.ts';
import { loadSessionStore } from '../../sync/session/session-store.ts';
import type { SyncEngine } from '../../sync/types.ts';
import { LoadingState } from '../../ui/message-state.tsx';
import { addForegroundListener } from '../common/foreground-listener.ts';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useQuery } from '../common/use-query.ts';
import { AccountContext, SyncStatusContext, type Account } from './account-context.ts';

function observeAccount(services: Services): Observable<Account | null> {
  return defer(() => loadSessionStore(services.secureStore)).pipe(
    switchMap((sessionStore) =>
      combineLatest([observeProfile(services, sessionStore), sessionStore.observeSession()]).pipe(
        map(([profile, session]) => profile && { ...profile, session, sessionStore }),
      ),
    ),
  );
}

function SyncStatusProvider({
  syncEngine,
  children,
}: {
  syncEngine?: SyncEngine;
  children: ReactNode;
}) {
  const query = useQuery(useMemo(() => syncEngine?.observeStatus() ?? NEVER, [syncEngine]));

  useEffect(() => addForegroundListener(() => void syncEngine?.syncNow()), [syncEngine]);

  return (
    <SyncStatusContext value={query.status === 'ready' ? query.data : undefined}>
      {children}
    </SyncStatusContext>
  );
}

/** Remounts its children when the user changes, so that no screen keeps another user's data. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const query = useQuery(useMemo(() => observeAccount(services), [services]));
  if (query.status !== 'ready') return <QueryFallback query={query} />;
  const account = query.data;
  if (account === null) return <LoadingState />;
  return (
    <AccountContext key={account.instanceId} value={account}>
      <DatabaseContext value={account.database}>
        <SyncStatusProvider syncEngine={account.syncEngine}>{children}</SyncStatusProvider>
      </DatabaseContext>
    </AccountContext>
  );
}
