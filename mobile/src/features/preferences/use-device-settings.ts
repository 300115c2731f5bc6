import { useMemo } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useQuery } from '../common/use-query.ts';

export function useDeviceSettings() {
  const { deviceSettings } = useDatabase();
  return useQuery(useMemo(() => deviceSettings.observe(), [deviceSettings]));
}
