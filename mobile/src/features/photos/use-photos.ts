import type { Photo } from '@well/domain/records';
import { useMemo } from 'react';
import { map } from 'rxjs';
import { useDatabase } from '../../database/database-context.ts';
import { useQuery, type Query } from '../common/use-query.ts';

/** Returns the photos of a well, newest first. */
export function usePhotos(wellId: string): Query<Photo[]> {
  const { photos } = useDatabase();
  return useQuery(
    useMemo(
      () => photos.observeByWell(wellId).pipe(map((records) => [...records].reverse())),
      [photos, wellId],
    ),
  );
}
