import type { ApiClient } from './api-client.ts';

/** Once signal aborts, each request rejects at once, and a late response is ignored. */
export function createAbortableApi(api: ApiClient, signal: AbortSignal): ApiClient {
  function runRequest<Body>(sendRequest: () => Promise<Body>): Promise<Body> {
    return new Promise((resolve, reject) => {
      const rejectRequest = () => reject(new Error('The request was aborted'));
      if (signal.aborted) {
        rejectRequest();
        return;
      }
      signal.addEventListener('abort', rejectRequest);
      void sendRequest()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', rejectRequest));
    });
  }

  return {
    requestJson: (path, request) => runRequest(() => api.requestJson(path, request)),
    requestBytes: (path, request) => runRequest(() => api.requestBytes(path, request)),
  };
}
