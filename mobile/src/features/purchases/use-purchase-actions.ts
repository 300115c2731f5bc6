import { useState } from 'react';
import type { StoreResult } from '../../platform/purchases/types.ts';
import { useServices } from '../../platform/services-context.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { useEntitlement } from './entitlement-provider.tsx';
import { PURCHASE_NOTICES } from './purchase-notices.ts';

type Operation = 'buy' | 'restore';

export function usePurchaseActions() {
  const { purchases } = useServices();
  const { isPaymentPending, purchaseStatus, handleStoreResult } = useEntitlement();
  const [attempt, setAttempt] = useState<{
    operation: Operation;
    status?: StoreResult['status'];
  }>();

  async function callStore(operation: Operation): Promise<StoreResult> {
    if (operation === 'restore') return purchases.restore();
    return (await purchases.isActive()) ? purchases.getPurchase() : purchases.buy();
  }

  const action = useAsyncAction(async (operation: Operation) => {
    setAttempt({ operation });
    const result = await callStore(operation);
    await handleStoreResult(result);
    setAttempt({ operation, status: result.status });
  });

  function getNotice() {
    if (attempt && action.hasFailed) return PURCHASE_NOTICES[`${attempt.operation}Failed`];
    if (isPaymentPending) return PURCHASE_NOTICES.pending;
    if (attempt?.status && attempt.status !== 'purchased') return PURCHASE_NOTICES[attempt.status];
    const isRevoked = purchaseStatus === 'refunded' || purchaseStatus === 'rejected';
    return isRevoked ? PURCHASE_NOTICES[purchaseStatus] : undefined;
  }

  return {
    startOperation: action.startAction,
    activeOperation: action.isPending ? attempt?.operation : undefined,
    notice: getNotice(),
  };
}
