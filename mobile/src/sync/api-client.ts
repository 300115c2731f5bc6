import type { ServerConnection } from '../platform/services.ts';

/** The server answered with a status outside 200 to 299. */
export class ApiError extends Error {
  readonly status: number;

  constructor(path: string, status: number) {
    super(`Request to ${path} failed with status ${status}`);
    this.status = status;
  }
}

export type ApiRequest = {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  json?: unknown;
  jpeg?: Uint8Array<ArrayBuffer>;
};

export type ApiClient = {
  /** Rejects with an ApiError, or with another error after a network failure or a timeout. */
  requestJson: <Body>(path: string, request?: ApiRequest) => Promise<Body>;
  requestBytes: (path: string, request?: ApiRequest) => Promise<Uint8Array<ArrayBuffer>>;
};

/** Covers the upload of a photo over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 60_000;

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

function createRequestInit(
  { method = 'GET', json, jpeg }: ApiRequest,
  sessionToken?: string,
): RequestInit {
  const headers: Record<string, string> = {};
  if (sessionToken !== undefined) headers.Authorization = `Bearer ${sessionToken}`;
  if (jpeg) headers['Content-Type'] = 'image/jpeg';
  else if (json !== undefined) headers['Content-Type'] = 'application/json';
  return { method, headers, body: jpeg ?? JSON.stringify(json) };
}

export function createApiClient(server: ServerConnection, sessionToken?: string): ApiClient {
  async function sendRequest<Body>(
    path: string,
    request: ApiRequest,
    readBody: (response: Response) => Promise<Body>,
  ): Promise<Body> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const init = { ...createRequestInit(request, sessionToken), signal: controller.signal };
      const response = await server.sendRequest(server.url + path, init);
      if (!response.ok) throw new ApiError(path, response.status);
      return await readBody(response);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    requestJson: (path, request = {}) => sendRequest(path, request, (response) => response.json()),
    requestBytes: (path, request = {}) =>
      sendRequest(path, request, async (response) => new Uint8Array(await response.arrayBuffer())),
  };
}
