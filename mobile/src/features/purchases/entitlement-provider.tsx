import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { useAccount } from '../account/account-context.ts';
import { addForegroundListener } from '../common/foreground-listener.ts';
import { useQuery } from '../common/use-query.ts';
import {
  createEntitlement,
  INITIAL_STATE,
  type Entitlement,
  type EntitlementState,
} from './entitlement.ts';

type EntitlementValue = EntitlementState & Pick<Entitlement, 'handleStoreResult'>;

const EntitlementContext = createContext<EntitlementValue | null>(null);

export function useEntitlement(): EntitlementValue {
  const entitlement = use(EntitlementContext);
  if (entitlement === null) throw new Error('useEntitlement requires an EntitlementProvider');
  return entitlement;
}

export function EntitlementProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { session, api } = useAccount();
  const userId = session.type === 'account' ? session.user.id : undefined;
  const accountApi = session.type === 'account' && session.tokens ? api : undefined;
  const entitlement = useMemo(
    () => createEntitlement(services, accountApi, userId),
    [services, accountApi, userId],
  );
  const query = useQuery(useMemo(() => entitlement.observeState(), [entitlement]));

  useEffect(() => {
    const { purchases, network, logError } = services;
    const startRefresh = () => void entitlement.refreshState().catch(logError);
    const removeStoreListener = purchases.addListener((result) => {
      entitlement.handleStoreResult(result).catch(logError);
    });
    const removeNetworkListener = network.addListener(startRefresh);
    const removeForegroundListener = addForegroundListener(startRefresh);
    startRefresh();
    return () => {
      removeStoreListener();
      removeNetworkListener();
      removeForegroundListener();
    };
  }, [services, entitlement]);

  const state = query.status === 'ready' ? query.data : INITIAL_STATE;
  return (
    <EntitlementContext value={{ ...state, handleStoreResult: entitlement.handleStoreResult }}>
      {children}
    </EntitlementContext>
  );
}
