import { createContext, use } from 'react';
import type { Profile } from '../../sync/session/profile.ts';
import type { Session, SessionStore } from '../../sync/session/session-store.ts';
import type { SyncStatus } from '../../sync/types.ts';

export type Account = Profile & { session: Session; sessionStore: SessionStore };

export const AccountContext = createContext<Account | null>(null);
export const SyncStatusContext = createContext<SyncStatus | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) throw new Error('useAccount requires an AccountProvider');
  return account;
}

/** Returns undefined for a guest, and until the first status is known. */
export function useSyncStatus(): SyncStatus | undefined {
  return use(SyncStatusContext);
}

export function useIsPending(recordId: string): boolean {
  return useSyncStatus()?.pendingIds.has(recordId) ?? false;
}
