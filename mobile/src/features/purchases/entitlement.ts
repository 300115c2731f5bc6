import {
  AD_FREE_PRODUCT_ID,
  type ClaimResponse,
  type PurchasesResponse,
} from '@well/domain/purchases';
import { isEqual } from 'es-toolkit';
import { BehaviorSubject, type Observable } from 'rxjs';
import { createTaskQueue } from '../../database/task-queue.ts';
import type { StoreResult } from '../../platform/purchases/types.ts';
import type { Services } from '../../platform/services.ts';
import { createApiClient, type ApiClient } from '../../sync/api-client.ts';
import {
  addPurchase,
  isAdFree,
  markRefunded,
  readRecord,
  setPurchaseStatus,
  writeRecord,
  type EntitlementRecord,
  type PurchaseStatus,
} from './entitlement-record.ts';

export type EntitlementState = {
  /** True until the store and the server have been asked while online. */
  isLoading: boolean;
  isAdFree: boolean;
  isPaymentPending: boolean;
  purchaseStatus?: PurchaseStatus;
};

export const INITIAL_STATE: EntitlementState = {
  isLoading: true,
  isAdFree: false,
  isPaymentPending: false,
};

export type Entitlement = {
  observeState: () => Observable<EntitlementState>;
  refreshState: () => Promise<void>;
  /** Resolves once result applies on the device, without waiting for the server. */
  handleStoreResult: (result: StoreResult) => Promise<void>;
};

/** A guest has neither accountApi nor userId. An expired sign-in has only userId. */
export function createEntitlement(
  { purchases, secureStore, network, server, logError }: Services,
  accountApi?: ApiClient,
  userId?: string,
): Entitlement {
  const states = new BehaviorSubject(INITIAL_STATE);
  const writeQueue = createTaskQueue();

  function updateState(changes: Partial<EntitlementState>): void {
    const state = { ...states.value, ...changes };
    if (!isEqual(state, states.value)) states.next(state);
  }

  function publishRecord(record: EntitlementRecord): void {
    updateState({ isAdFree: isAdFree(record, userId), purchaseStatus: record.purchase?.status });
  }

  function updateRecord(getNextRecord: (record: EntitlementRecord) => EntitlementRecord) {
    return writeQueue.runTask(async () => {
      const record = getNextRecord(await readRecord(secureStore));
      await writeRecord(secureStore, record);
      publishRecord(record);
    });
  }

  async function applyStoreResult(result: StoreResult): Promise<void> {
    if (result.status === 'cancelled') return;
    updateState({ isPaymentPending: result.status === 'pending' });
    // The App Store can repeat an earlier refund after the user has bought again.
    if (result.status === 'refunded' && !(await purchases.isActive()))
      await updateRecord(markRefunded);
    if (result.status === 'purchased') {
      // If the write fails, the transaction stays unfinished and the next refresh repeats both.
      await updateRecord((record) => addPurchase(record, result.claim));
      await result.finishTransaction().catch(logError);
    }
  }

  async function verifyPurchase(): Promise<void> {
    if (!server) return;
    const api = accountApi ?? createApiClient(server);
    const { purchase } = await readRecord(secureStore);
    if (!purchase || purchase.status === 'refunded') return;
    const request = { method: 'POST', json: purchase.claim } as const;
    const { status } = await api.requestJson<ClaimResponse>('/purchases/claim', request);
    if (status === 'pending') return;
    await updateRecord((record) => setPurchaseStatus(record, purchase.claim, status));
    // Without accountApi, GET /purchases cannot revoke the account's copy of the unlock.
    if (status === 'refunded' && !accountApi)
      await updateRecord((record) => ({ ...record, adFreeUserId: undefined }));
  }

  async function fetchAccountPurchases(): Promise<void> {
    if (!accountApi) return;
    const response = await accountApi.requestJson<PurchasesResponse>('/purchases');
    const isOwned = response.purchases.some(
      ({ productId, active }) => productId === AD_FREE_PRODUCT_ID && active,
    );
    await updateRecord((record) => ({ ...record, adFreeUserId: isOwned ? userId : undefined }));
  }

  return {
    observeState: () => states,
    async refreshState() {
      await writeQueue.runTask(async () => publishRecord(await readRecord(secureStore)));
      const result = await purchases.getPurchase().catch(logError);
      if (result) await applyStoreResult(result);
      if (!network.isOnline()) return;
      await verifyPurchase().catch(logError);
      await fetchAccountPurchases().catch(logError);
      updateState({ isLoading: false });
    },
    async handleStoreResult(result) {
      await applyStoreResult(result);
      if (network.isOnline()) verifyPurchase().then(fetchAccountPurchases).catch(logError);
    },
  };
}
