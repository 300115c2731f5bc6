import type { SessionTokens, User } from '@well/domain/accounts';
import { BehaviorSubject, type Observable } from 'rxjs';
import { createTaskQueue } from '../../database/task-queue.ts';
import type { SecureStore } from '../../platform/services.ts';

const SESSION_KEY = 'session';

export type Session =
  | { type: 'guest' }
  /** tokens is absent once the sign-in has expired. The account's records stay usable. */
  | { type: 'account'; user: User; tokens?: SessionTokens }
  /** Stored before local data is erased, so that a restart completes an interrupted erasure. */
  | { type: 'erasing'; userId?: string };

export type SessionStore = {
  getSession: () => Session;
  observeSession: () => Observable<Session>;
  /** Updates run one at a time, and each is stored before it is emitted. */
  updateSession: (getNextSession: (session: Session) => Session) => Promise<void>;
};

export async function loadSessionStore(secureStore: SecureStore): Promise<SessionStore> {
  const storedText = await secureStore.getItem(SESSION_KEY);
  const sessions = new BehaviorSubject<Session>(
    storedText === null ? { type: 'guest' } : (JSON.parse(storedText) as Session),
  );
  const queue = createTaskQueue();
  return {
    getSession: () => sessions.value,
    observeSession: () => sessions,
    updateSession: (getNextSession) =>
      queue.runTask(async () => {
        const session = getNextSession(sessions.value);
        await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
        sessions.next(session);
      }),
  };
}
