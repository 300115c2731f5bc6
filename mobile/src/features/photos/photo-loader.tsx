import type { Photo } from '@well/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StackHeader } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryFallback } from '../common/query-fallback.tsx';
import { RecordGuard } from '../navigation/record-guard.tsx';
import { usePhotos } from './use-photos.ts';

/** One photo, and all photos of its well, newest first. */
export type PhotoSelection = { photo: Photo; photos: Photo[] };

type PhotoLoaderProps = { photoId: string; children: (selection: PhotoSelection) => ReactNode };

/** Loads a photo of the route's well, and renders the loading, error and not-found screens. */
export function PhotoLoader({ photoId, children }: PhotoLoaderProps) {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const query = usePhotos(wellId);
  const selection = useMemo(() => {
    if (query.status !== 'ready') return undefined;
    const photo = query.data.find(({ id }) => id === photoId);
    return photo && { photo, photos: query.data };
  }, [query, photoId]);

  if (query.status !== 'ready') {
    return (
      <Screen header={<StackHeader title="Photo" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <RecordGuard record={selection} title="Photo not found">
      {children}
    </RecordGuard>
  );
}
