import type { Services } from '../services.ts';
import type { Platform } from './verifier.ts';

/** Stores the store's answer if the purchase is recorded. The owner stays the same. */
export async function updatePurchase(
  { database, getCurrentTime }: Services,
  { platform, storeId }: { platform: Platform; storeId: string },
  status: 'active' | 'refunded',
): Promise<void> {
  await database
    .updateTable('purchases')
    .set({ isActive: status === 'active' ? 1 : 0, verifiedAtMs: getCurrentTime().getTime() })
    .where('platform', '=', platform)
    .where('storeId', '=', storeId)
    .execute();
}
