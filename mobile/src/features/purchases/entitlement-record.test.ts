import type { PurchaseClaim } from '@well/domain/purchases';
import { expect, it } from 'vitest';
import { addPurchase, isAdFree, markRefunded, setPurchaseStatus } from './entitlement-record.ts';

const CLAIM: PurchaseClaim = { productId: 'ad_free', platform: 'ios', purchaseToken: 'first' };
const NEWER_CLAIM = { ...CLAIM, purchaseToken: 'second' };
const REFUNDED_RECORD = markRefunded(addPurchase({}, CLAIM));

it('does not unlock for a refunded token that the store lists again', () => {
  expect(isAdFree(addPurchase(REFUNDED_RECORD, CLAIM))).toBe(false);
});

it('unlocks for a new purchase after a refund', () => {
  expect(isAdFree(addPurchase(REFUNDED_RECORD, NEWER_CLAIM))).toBe(true);
});

it('ignores the rejection of a replaced claim', () => {
  expect(isAdFree(setPurchaseStatus(addPurchase({}, NEWER_CLAIM), CLAIM, 'rejected'))).toBe(true);
});

it.each(['other-user', undefined])('does not extend an account unlock to userId %s', (userId) => {
  expect(isAdFree({ adFreeUserId: 'buyer' }, userId)).toBe(false);
});
