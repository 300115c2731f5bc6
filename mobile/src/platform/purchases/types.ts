import type { PurchaseClaim } from '@well/domain/purchases';

export type StoreResult =
  /** Google Play refunds a purchase unless finishTransaction is called within 3 days. */
  | { status: 'purchased'; claim: PurchaseClaim; finishTransaction: () => Promise<void> }
  | { status: 'pending' | 'refunded' | 'cancelled' | 'notOwned' };

/** The store's view of the ad-free product. Each method rejects when the store fails. */
export type PurchaseService = {
  /** Returns the price as the store formats it, in the currency of the store account. */
  getPrice: () => Promise<string>;
  buy: () => Promise<StoreResult>;
  /** May ask for the store password, so only a user action may call it. */
  restore: () => Promise<StoreResult>;
  /** Whether the store account owns the product. It shows no dialog. */
  isActive: () => Promise<boolean>;
  /** Shows no dialog, and includes a purchase that completed while the app was closed. */
  getPurchase: () => Promise<StoreResult>;
  /** Reports changes while the app runs. Returns the function that removes the listener. */
  addListener: (onResult: (result: StoreResult) => void) => () => void;
};
