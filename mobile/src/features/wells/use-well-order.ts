import type { WellOrder } from '@well/domain/summary';
import { useState } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import { useDeviceSettings } from '../preferences/use-device-settings.ts';

const DEFAULT_ORDER: WellOrder = 'severity';

/** Stores the order in deviceSettings. A selection applies even if its write fails. */
export function useWellOrder() {
  const { logError } = useServices();
  const { deviceSettings } = useDatabase();
  const query = useDeviceSettings();
  const [selectedOrder, setSelectedOrder] = useState<WellOrder>();
  const storedOrder = query.status === 'ready' ? query.data.wellOrder : undefined;

  function changeOrder(wellOrder: WellOrder) {
    setSelectedOrder(wellOrder);
    deviceSettings.update({ wellOrder }).catch(logError);
  }

  return {
    isLoading: query.status === 'loading',
    order: selectedOrder ?? storedOrder ?? DEFAULT_ORDER,
    changeOrder,
  };
}
