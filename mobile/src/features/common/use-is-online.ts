import { useSyncExternalStore } from 'react';
import { useServices } from '../../platform/services-context.ts';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.addListener, network.isOnline);
}
