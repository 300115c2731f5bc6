import type { Platform } from './verifier.ts';

export type PurchaseTables = {
  /** The primary key is (platform, storeId), so a purchase belongs to at most one account. */
  purchases: {
    platform: Platform;
    storeId: string;
    userId: string;
    productId: string;
    isActive: 0 | 1;
    verifiedAtMs: number;
  };
};
