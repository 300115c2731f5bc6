import type { PurchaseClaim } from '@well/domain/purchases';
import type { SecureStore } from '../../platform/services.ts';

const ENTITLEMENT_KEY = 'entitlement';

export type PurchaseStatus = 'unverified' | 'active' | 'refunded' | 'rejected';

export type EntitlementRecord = {
  /** The purchase of this device's store account. It applies to every user of the device. */
  purchase?: { claim: PurchaseClaim; status: PurchaseStatus };
  /** The user for whom GET /purchases last listed an active purchase. */
  adFreeUserId?: string;
};

export async function readRecord(secureStore: SecureStore): Promise<EntitlementRecord> {
  const storedText = await secureStore.getItem(ENTITLEMENT_KEY);
  return storedText === null ? {} : (JSON.parse(storedText) as EntitlementRecord);
}

export function writeRecord(secureStore: SecureStore, record: EntitlementRecord): Promise<void> {
  return secureStore.setItem(ENTITLEMENT_KEY, JSON.stringify(record));
}

/** A known token keeps its status, because a store can still list a refunded purchase. */
export function addPurchase(record: EntitlementRecord, claim: PurchaseClaim): EntitlementRecord {
  if (record.purchase?.claim.purchaseToken === claim.purchaseToken) return record;
  return { ...record, purchase: { claim, status: 'unverified' } };
}

/** Ignores a late response about a claim that a newer purchase has replaced. */
export function setPurchaseStatus(
  record: EntitlementRecord,
  claim: PurchaseClaim,
  status: PurchaseStatus,
): EntitlementRecord {
  if (record.purchase?.claim.purchaseToken !== claim.purchaseToken) return record;
  return { ...record, purchase: { claim, status } };
}

export function markRefunded(record: EntitlementRecord): EntitlementRecord {
  return record.purchase ? setPurchaseStatus(record, record.purchase.claim, 'refunded') : record;
}

export function isAdFree({ purchase, adFreeUserId }: EntitlementRecord, userId?: string): boolean {
  if (purchase?.status === 'active' || purchase?.status === 'unverified') return true;
  return userId !== undefined && userId === adFreeUserId;
}
