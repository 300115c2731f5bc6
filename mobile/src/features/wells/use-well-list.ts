import { useMemo } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useQuery } from '../common/use-query.ts';

export function useWellList() {
  const database = useDatabase();
  return useQuery(useMemo(() => database.observeWellList(), [database]));
}
