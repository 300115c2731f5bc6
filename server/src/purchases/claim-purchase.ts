import { AD_FREE_PRODUCT_ID, type PurchaseClaim } from '@well/domain/purchases';
import type { Services } from '../services.ts';
import { updatePurchase } from './update-purchase.ts';
import { getVerifier, type PurchaseStatus } from './verifier.ts';

/** Assigns an active purchase to userId. A guest's claim, without userId, creates and moves no row. */
export async function claimPurchase(
  services: Services,
  { productId, platform, purchaseToken }: PurchaseClaim,
  userId: string | undefined,
): Promise<PurchaseStatus> {
  const verifier = getVerifier(services.purchaseVerifiers, platform);
  if (productId !== AD_FREE_PRODUCT_ID) return 'rejected';
  const verification = await verifier.verifyToken(productId, purchaseToken);
  if (verification.status === 'rejected') return 'rejected';

  const { status, storeId } = verification;
  if (status === 'refunded') await updatePurchase(services, { platform, storeId }, status);
  if (status === 'active' && userId !== undefined) {
    const verifiedAtMs = services.getCurrentTime().getTime();
    await services.database
      .insertInto('purchases')
      .orReplace()
      .values({ platform, storeId, userId, productId, isActive: 1, verifiedAtMs })
      .execute();
  }
  return status;
}
