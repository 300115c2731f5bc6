import type { DevControls, DevState } from './dev-controls.ts';

const STORE_ACCOUNT_KEY = 'fakeStoreAccount';

type AccountStorage = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
};

/** Loads storePurchase from storage, and saves it after each change of the controls. */
export function persistStoreAccount(controls: DevControls, storage: AccountStorage): void {
  const storedText = storage.getItem(STORE_ACCOUNT_KEY);
  if (storedText !== null) {
    controls.setState({ storePurchase: JSON.parse(storedText) as DevState['storePurchase'] });
  }
  controls.addChangeListener(() =>
    storage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(controls.getState().storePurchase)),
  );
}
