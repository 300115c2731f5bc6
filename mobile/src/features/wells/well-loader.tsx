import type { Measurement, PumpingTest, ServiceEvent, Well } from '@well/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { combineLatest, map, type Observable } from 'rxjs';
import { useDatabase } from '../../database/database-context.ts';
import type { Database } from '../../database/types.ts';
import { StackHeader } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { useQuery } from '../common/use-query.ts';
import { RecordGuard } from '../navigation/record-guard.tsx';

/** A well with its records, each list oldest first. */
export type WellLog = {
  well: Well;
  measurements: Measurement[];
  serviceEvents: ServiceEvent[];
  pumpingTests: PumpingTest[];
};

function observeWellLog(database: Database, wellId: string): Observable<WellLog | null> {
  return combineLatest({
    well: database.wells.observeById(wellId),
    measurements: database.measurements.observeByWell(wellId),
    serviceEvents: database.serviceEvents.observeByWell(wellId),
    pumpingTests: database.pumpingTests.observeByWell(wellId),
  }).pipe(map(({ well, ...records }) => well && { well, ...records }));
}

/** Loads the well of the route's wellId, and renders the loading, error and not-found screens. */
export function WellLoader({ children }: { children: (log: WellLog) => ReactNode }) {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const database = useDatabase();
  const query = useQuery(useMemo(() => observeWellLog(database, wellId), [database, wellId]));

  if (query.status !== 'ready') {
    return (
      <Screen header={<StackHeader title="" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <RecordGuard record={query.data ?? undefined} title="Well not found">
      {children}
    </RecordGuard>
  );
}
