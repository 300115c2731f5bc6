import type { SignInResponse } from '@well/domain/accounts';
import type { ServerConnection } from '../../mobile/src/platform/services.ts';
import { createApiClient, type ApiRequest } from '../../mobile/src/sync/api-client.ts';
import { loadSessionStore } from '../../mobile/src/sync/session/session-store.ts';
import { createMemorySecureStore } from './memory-secure-store.ts';
import { closeApp } from './render-app.tsx';
import { callServerWorker } from './server-worker-client.ts';

let isServerStarted = false;

afterEach(async () => {
  await closeApp();
  if (isServerStarted) callServerWorker('stopServer');
  isServerStarted = false;
});

export function setServerTime(time: string) {
  callServerWorker('setCurrentTime', time);
}

/** The real server, which all devices of one test share. */
const server: ServerConnection = {
  url: 'http://localhost',
  async sendRequest(url, { signal, ...init }) {
    if (!isServerStarted) {
      callServerWorker('startServer');
      setServerTime('2026-06-15T12:00:00Z');
      isServerStarted = true;
    }
    const { status, body } = callServerWorker('sendRequest', url, init);
    return new Response(Buffer.from(body), { status });
  },
};

function signIn(subject: string) {
  const request = { method: 'POST', json: { idToken: subject } } as const;
  return createApiClient(server).requestJson<SignInResponse>('/auth/google', request);
}

/** Returns the renderApp options of a device with a server, signed in as subject if given. */
export async function createAccountOptions(subject?: string) {
  const secureStore = createMemorySecureStore();
  if (subject !== undefined) {
    const { user, ...tokens } = await signIn(subject);
    const store = await loadSessionStore(secureStore);
    await store.updateSession(() => ({ type: 'account', user, tokens }));
  }
  return { server, services: { secureStore } };
}

export async function sendFromOtherDevice(
  subject: string,
  requestPath: string,
  request: ApiRequest,
) {
  const { sessionToken } = await signIn(subject);
  return createApiClient(server, sessionToken).requestJson(requestPath, request);
}
