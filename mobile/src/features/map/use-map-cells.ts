import type { MapCellsResponse } from '@well/domain/map';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { defer, NEVER } from 'rxjs';
import type { ApiClient } from '../../sync/api-client.ts';
import { useQuery, type Query } from '../common/use-query.ts';
import { getRequestBounds, type Region } from './request-bounds.ts';

export type CellsResult = MapCellsResponse & {
  query: Query<MapCellsResponse>;
  hasResponse: boolean;
};

const INITIAL_RESPONSE: MapCellsResponse = { cells: [], isTruncated: false };

/**
 * Requests the cells of region, and again whenever the screen gains focus. It returns the previous
 * response until the next one arrives, so that the overlay does not flicker during a pan.
 */
export function useMapCells(api: ApiClient, region: Region): CellsResult {
  const isFocused = useIsFocused();
  const path = `/map/cells?bbox=${getRequestBounds(region).join(',')}`;
  const query = useQuery(
    useMemo(
      () => (isFocused ? defer(() => api.requestJson<MapCellsResponse>(path)) : NEVER),
      [api, path, isFocused],
    ),
  );
  const [response, setResponse] = useState(INITIAL_RESPONSE);
  if (query.status === 'ready' && query.data !== response) setResponse(query.data);
  return { ...response, query, hasResponse: response !== INITIAL_RESPONSE };
}
