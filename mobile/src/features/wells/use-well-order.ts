import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { isWellOrder, type WellOrder } from './well-search.ts';

const STORAGE_KEY = 'wellOrder';
const DEFAULT_ORDER: WellOrder = 'severity';

/** Keeps the order in the device's key-value store. order is undefined until it has been read. */
export function useWellOrder() {
  const { secureStore, logError } = useServices();
  const [order, setOrder] = useState<WellOrder>();

  useEffect(() => {
    void secureStore
      .getItem(STORAGE_KEY)
      .catch(logError)
      .then((storedValue) => setOrder(isWellOrder(storedValue) ? storedValue : DEFAULT_ORDER));
  }, [secureStore, logError]);

  function changeOrder(nextOrder: WellOrder) {
    setOrder(nextOrder);
    secureStore.setItem(STORAGE_KEY, nextOrder).catch(logError);
  }

  return { order, changeOrder };
}
