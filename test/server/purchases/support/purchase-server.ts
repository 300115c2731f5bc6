import type { ClaimResponse, PurchaseClaim, PurchasesResponse } from '@well/domain/purchases';
import { pino } from 'pino';
import type { TestServerOptions } from '../../../support/test-server.ts';
import { startServer } from '../../support/start-server.ts';

export const CLAIM_TIME = '2026-06-01T00:00:00.000Z';
export const RECHECK_TIME = '2026-06-02T00:00:00.000Z';

/** Starts the test server at CLAIM_TIME. A claim without a subject is a guest's. */
export async function startPurchaseServer(
  options: TestServerOptions = {},
  platform: PurchaseClaim['platform'] = 'android',
) {
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => void logLines.push(line) });
  const server = await startServer({ ...options, logger });
  server.setCurrentTime(CLAIM_TIME);

  async function createHeaders(subject?: string): Promise<Record<string, string>> {
    if (subject === undefined) return {};
    return { Authorization: `Bearer ${(await server.signIn(subject)).sessionToken}` };
  }

  async function postClaim(fields: object, headers: Record<string, string> = {}) {
    const body = JSON.stringify({ productId: 'ad_free', platform, ...fields });
    return await server.app.request('/purchases/claim', { method: 'POST', headers, body });
  }

  return {
    ...server,
    createHeaders,
    postClaim,
    readLog: () => logLines.join(''),
    /** Returns the purchase status, or the HTTP status of a failure. */
    claimToken: async (purchaseToken: string, subject?: string) => {
      const response = await postClaim({ purchaseToken }, await createHeaders(subject));
      return response.ok ? ((await response.json()) as ClaimResponse).status : response.status;
    },
    listPurchases: async (subject: string) => {
      const headers = await createHeaders(subject);
      const response = await server.app.request('/purchases', { headers });
      return ((await response.json()) as PurchasesResponse).purchases;
    },
  };
}
