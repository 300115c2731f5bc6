import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useDatabase } from '../../database/database-context.ts';
import { useServices } from '../../platform/services-context.ts';
import type { ImageViewProps } from '../../platform/services.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useQuery } from '../common/use-query.ts';

const DEFAULT_FALLBACK = (
  <Column fill gap="xs" align="center" justify="center">
    <Icon icon={ImageOff} size={28} color="textMuted" />
    <Text variant="caption" color="textMuted" align="center">
      Photo missing
    </Text>
  </Column>
);

type PhotoImageProps = Pick<ImageViewProps, 'contentFit' | 'onLoad'> & {
  photoId: string;
  /** Replaces the image when its file is missing or cannot be decoded. */
  fallback?: ReactNode;
};

/** Fills its parent with the image of a photo. */
export function PhotoImage({
  photoId,
  fallback = DEFAULT_FALLBACK,
  ...imageProps
}: PhotoImageProps) {
  const { ImageView } = useServices();
  const { photoFiles } = useDatabase();
  const query = useQuery(useMemo(() => photoFiles.observeUri(photoId), [photoFiles, photoId]));
  // An id instead of a flag, because the grid recycles this component for other photos.
  const [failedPhotoId, setFailedPhotoId] = useState<string>();

  if (query.status === 'loading') return null;
  if (query.status === 'error' || query.data === undefined || failedPhotoId === photoId)
    return fallback;
  return <ImageView uri={query.data} onError={() => setFailedPhotoId(photoId)} {...imageProps} />;
}
