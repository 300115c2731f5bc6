import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { logError } from './log-error.ts';
import type { NetworkService } from './services.ts';

/** The native subscription lasts for the lifetime of the process. */
export function createNetworkService(): NetworkService {
  const listeners = new Set<() => void>();
  let currentState: NetworkState | undefined;

  function updateState(state: NetworkState): void {
    currentState = state;
    listeners.forEach((onChange) => onChange());
  }

  addNetworkStateListener(updateState);
  getNetworkStateAsync().then((initialState) => {
    // An event that arrived during the query is more recent than initialState.
    if (!currentState) updateState(initialState);
  }, logError);

  return {
    // An unknown state counts as online, so the offline notice does not appear on every launch.
    isOnline: () => currentState?.isInternetReachable ?? true,
    addListener(onChange) {
      listeners.add(onChange);
      return () => {
        listeners.delete(onChange);
      };
    },
  };
}
