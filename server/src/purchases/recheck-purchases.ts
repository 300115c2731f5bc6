import { sql } from 'kysely';
import { DAY_MS } from '../durations.ts';
import type { Services } from '../services.ts';
import type { PurchaseTables } from './tables.ts';
import { updatePurchase } from './update-purchase.ts';
import { getVerifier } from './verifier.ts';

const RECHECK_INTERVAL_MS = DAY_MS;
/** Bounds the job's use of the stores' API quotas, which claims need too. */
const MAX_PURCHASES_PER_RUN = 2000;

async function recheckPurchase(
  services: Services,
  purchase: PurchaseTables['purchases'],
): Promise<void> {
  const verifier = getVerifier(services.purchaseVerifiers, purchase.platform);
  const status = await verifier.fetchStatus(purchase.productId, purchase.storeId);
  // The store confirmed this purchase before, so a rejection suggests another app's credentials.
  if (status === 'rejected' || status === 'pending') {
    throw new Error(`The store reports status ${status} for a previously verified purchase`);
  }
  await updatePurchase(services, purchase, status);
}

/** Asks the stores about active purchases verified at least a day ago. Only a refund revokes one. */
export async function recheckPurchases(services: Services, signal?: AbortSignal): Promise<void> {
  const duePurchases = await services.database
    .selectFrom('purchases')
    .selectAll()
    .where('isActive', '=', 1)
    .where('verifiedAtMs', '<=', services.getCurrentTime().getTime() - RECHECK_INTERVAL_MS)
    // In a fixed order, purchases whose check always fails could fill every run.
    .orderBy(sql`random()`)
    .limit(MAX_PURCHASES_PER_RUN)
    .execute();

  for (const purchase of duePurchases) {
    if (signal?.aborted) return;
    try {
      await recheckPurchase(services, purchase);
    } catch (error) {
      services.logger.error({ platform: purchase.platform, err: error }, 'Purchase check failed');
    }
  }
}
