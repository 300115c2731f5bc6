import type { ServerConnection } from '../../mobile/src/platform/services.ts';
import type { TestServer } from './test-server.ts';

/** Sends requests to the real app in this process. */
export function connectToServer(server: TestServer): ServerConnection {
  return {
    url: 'http://localhost',
    sendRequest: async (url, { signal, ...init }) => server.app.request(url, init),
  };
}
