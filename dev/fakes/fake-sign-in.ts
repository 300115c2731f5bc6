import type { ServerConnection } from '../../mobile/src/platform/services.ts';
import type { DevControls } from './dev-controls.ts';

/** Stands in for Google's account chooser. The dev server accepts a subject as its ID token. */
export function createFakeIdTokenRequester(controls: DevControls) {
  return () => Promise.resolve(controls.getState().signInSubject ?? undefined);
}

/** Fails every request while the controls say that the phone is offline. */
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
