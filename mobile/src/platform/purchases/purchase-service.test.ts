import { EventEmitter } from 'node:events';
import { beforeEach, expect, it, vi } from 'vitest';
import { createPurchaseService } from './purchase-service.ts';

const expoIap = vi.hoisted(() => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  finishTransaction: vi.fn(),
  getAvailablePurchases: vi.fn(),
  initConnection: vi.fn(),
  purchaseErrorListener: vi.fn(),
  purchaseUpdatedListener: vi.fn(),
  requestPurchase: vi.fn(),
}));
vi.mock('expo-iap', () => expoIap);

const PURCHASE = { productId: 'ad_free', purchaseState: 'purchased', purchaseToken: 'token' };
const service = createPurchaseService('android');
const events = new EventEmitter();

function addEventListener(eventName: string, listener: () => void) {
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

function answerRequest(eventName: string, payload: object) {
  expoIap.requestPurchase.mockImplementation(async () => events.emit(eventName, payload));
}

beforeEach(() => {
  vi.resetAllMocks();
  expoIap.initConnection.mockResolvedValue(true);
  expoIap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  expoIap.purchaseUpdatedListener.mockImplementation((listener) =>
    addEventListener('update', listener),
  );
  expoIap.purchaseErrorListener.mockImplementation((listener) =>
    addEventListener('failure', listener),
  );
});

it.each([
  [{}, 'purchased'],
  [{ purchaseState: 'pending' }, 'pending'],
  [{ revocationDateIOS: 1_800_000_000_000 }, 'refunded'],
])('converts an update with %o to %s', async (overrides, status) => {
  answerRequest('update', { ...PURCHASE, ...overrides });

  expect(await service.buy()).toMatchObject({ status });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'purchased'],
])('converts the error code %s to %s', async (code, status) => {
  answerRequest('failure', { code });

  expect(await service.buy()).toMatchObject({ status });
});

it('rejects and removes its listeners when requestPurchase rejects', async () => {
  expoIap.requestPurchase.mockRejectedValue(new Error('Billing unavailable'));

  await expect(service.buy()).rejects.toThrow('Billing unavailable');
  expect(events.eventNames()).toEqual([]);
});

it('finishes a purchase without consuming it', async () => {
  const result = await service.getPurchase();
  if (result.status === 'purchased') await result.finishTransaction();

  expect(expoIap.finishTransaction.mock.calls).toEqual([
    [{ purchase: PURCHASE, isConsumable: false }],
  ]);
});
