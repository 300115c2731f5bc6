import { distinctUntilChanged, Observable, switchMap } from 'rxjs';
import { eraseDatabase } from '../../database/erase-database.ts';
import { openDatabase } from '../../database/open-database.ts';
import { createTaskQueue } from '../../database/task-queue.ts';
import type { Database } from '../../database/types.ts';
import type { Services } from '../../platform/services.ts';
import type { ApiClient } from '../api-client.ts';
import { createSyncEngine } from '../sync-engine.ts';
import type { SyncEngine } from '../types.ts';
import { createAccountApi } from './account-api.ts';
import type { Session, SessionStore } from './session-store.ts';

/** The open resources of the guest or of one account. A guest has only the database. */
export type Profile = {
  instanceId: string;
  database: Database;
  api?: ApiClient;
  syncEngine?: SyncEngine;
};

function getProfileKey(session: Session): string {
  return session.type === 'account' ? session.user.id : session.type;
}

async function openProfile(
  services: Services,
  store: SessionStore,
  userId?: string,
): Promise<Profile> {
  const instanceId = services.generateId();
  const database = await openDatabase(services, userId);
  if (userId === undefined || !services.server) return { instanceId, database };
  const api = createAccountApi(services.server, store, userId);
  return {
    instanceId,
    database,
    api,
    syncEngine: createSyncEngine({ ...services, database, api }),
  };
}

async function closeProfile(profile: Profile | undefined): Promise<void> {
  await profile?.syncEngine?.close();
  await profile?.database.close();
}

async function eraseLocalData(
  services: Services,
  store: SessionStore,
  userId?: string,
): Promise<void> {
  if (userId !== undefined) await eraseDatabase(services, userId);
  await eraseDatabase(services);
  await store.updateSession(() => ({ type: 'guest' }));
}

/** Emits the profile of the current session, and null while it changes. */
export function observeProfile(
  services: Services,
  store: SessionStore,
): Observable<Profile | null> {
  // One profile must be closed before the next one opens or is erased.
  const queue = createTaskQueue();

  function observeSessionProfile(session: Session): Observable<Profile | null> {
    return new Observable((subscriber) => {
      let profile: Profile | undefined;

      async function startSession() {
        if (session.type === 'erasing') return eraseLocalData(services, store, session.userId);
        profile = await openProfile(
          services,
          store,
          session.type === 'account' ? session.user.id : undefined,
        );
        subscriber.next(profile);
      }

      subscriber.next(null);
      queue.runTask(startSession).catch((error: unknown) => subscriber.error(error));
      return () => void queue.runTask(() => closeProfile(profile)).catch(services.logError);
    });
  }

  return store.observeSession().pipe(
    distinctUntilChanged((previous, next) => getProfileKey(previous) === getProfileKey(next)),
    switchMap(observeSessionProfile),
  );
}
