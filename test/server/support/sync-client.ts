import type { SignInResponse } from '@well/domain/accounts';
import type { CollectionName, PullResponse, PushResponse } from '@well/domain/sync';

type RequestSender = (path: string, init: RequestInit) => Response | Promise<Response>;

export type SyncClient = Awaited<ReturnType<typeof createSyncClient>>;

async function readJson<Body>(response: Response): Promise<Body> {
  if (!response.ok) throw new Error(`Request failed with status ${response.status}`);
  return (await response.json()) as Body;
}

/** Signs in as subject on a test server. */
export async function createSyncClient(sendAnonymousRequest: RequestSender, subject: string) {
  const { sessionToken, user } = await readJson<SignInResponse>(
    await sendAnonymousRequest('/auth/google', {
      method: 'POST',
      body: JSON.stringify({ idToken: subject }),
    }),
  );

  async function sendRequest(path: string, init: RequestInit = {}): Promise<Response> {
    return await sendAnonymousRequest(path, {
      ...init,
      headers: { Authorization: `Bearer ${sessionToken}` },
    });
  }

  return {
    userId: user.id,
    sendRequest,
    pushRecords: async (collection: CollectionName, records: unknown[]) => {
      const body = JSON.stringify({ collection, records });
      const response = await sendRequest('/sync/push', { method: 'POST', body });
      return (await readJson<PushResponse>(response)).results;
    },
    pullPage: async (collection: CollectionName, since = 0) =>
      readJson<PullResponse>(
        await sendRequest(`/sync/pull?collection=${collection}&since=${since}`),
      ),
    uploadPhoto: (id: string, bytes: Uint8Array) =>
      sendRequest(`/photos/${id}`, { method: 'PUT', body: new Uint8Array(bytes) }),
    downloadPhoto: (id: string) => sendRequest(`/photos/${id}`),
  };
}
