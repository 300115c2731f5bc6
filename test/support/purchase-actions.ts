import { act, screen } from '@testing-library/react-native';
import { pressButton } from './screen-actions.ts';
import { callServerWorker } from './server-worker-client.ts';

export const BANNER_TEXT = 'Ad placeholder';
export const BUY_LABEL = 'Remove ads for $4.99';
export const CONFIRMED_TEXT = 'Thank you for supporting the app.';

export function refundToken(purchaseToken: string) {
  callServerWorker('refundToken', purchaseToken);
}

export function setStoreOutage(isEnabled: boolean) {
  callServerWorker('setStoreOutage', isEnabled);
}

export async function buyAdFree() {
  await pressButton(BUY_LABEL);
  await screen.findByText('Ads are removed');
}

/** Lets pending work finish, before a test asserts that something did not happen. */
export function flushTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}
