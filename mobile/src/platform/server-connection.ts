import type { ServerConnection } from './services.ts';

export function createServerConnection(url: string): ServerConnection {
  return {
    url: url.replace(/\/$/, ''),
    sendRequest: (requestUrl, init) => fetch(requestUrl, init),
  };
}
