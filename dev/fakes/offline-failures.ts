import type { ServerConnection } from '../../mobile/src/platform/services.ts';
import type { DevControls } from './dev-controls.ts';

/** Returns a connection whose requests reject while isOffline is set. */
export function injectOfflineFailures(
  server: ServerConnection,
  controls: DevControls,
): ServerConnection {
  return {
    url: server.url,
    sendRequest: (url, init) =>
      controls.getState().isOffline
        ? Promise.reject(new TypeError('Request failed: isOffline is true'))
        : server.sendRequest(url, init),
  };
}
