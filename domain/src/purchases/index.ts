export const AD_FREE_PRODUCT_ID = 'ad_free';

/** The body of POST /purchases/claim. On iOS, purchaseToken is the signed transaction. */
export type PurchaseClaim = {
  productId: string;
  platform: 'ios' | 'android';
  purchaseToken: string;
};

/** The store's definite answer. Without one, the server responds with 503. */
export type ClaimResponse = { status: 'active' | 'pending' | 'refunded' | 'rejected' };

/** The response of GET /purchases. */
export type PurchasesResponse = {
  purchases: (Omit<PurchaseClaim, 'purchaseToken'> & { active: boolean; verifiedAt: string })[];
};
