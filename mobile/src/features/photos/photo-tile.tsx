import type { Photo } from '@well/domain/records';
import { useRouter } from 'expo-router';
import { Badge } from '../../ui/badge.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useSyncStatus } from '../account/account-context.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { describePhoto } from './photo-text.ts';
import { PhotoThumbnail } from './photo-thumbnail.tsx';
import { getUploadBadge } from './upload-status.ts';

export function PhotoTile({ photo }: { photo: Photo }) {
  const router = useRouter();
  const formatter = useFormatter();
  const uploadBadge = getUploadBadge(photo.id, useSyncStatus());
  return (
    <Touchable
      label={[describePhoto(photo, formatter), uploadBadge?.label].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/wells/${photo.wellId}/photos/${photo.id}`)}
      style={{ padding: SPACING.xs }}
    >
      <PhotoThumbnail photoId={photo.id} aspectRatio={1} />
      <Column style={{ padding: SPACING.xs }}>
        {photo.caption !== undefined && (
          <Text variant="label" numberOfLines={1}>
            {photo.caption}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {formatter.formatDate(photo.takenAt)}
        </Text>
        {uploadBadge && (
          <Column align="flex-start" style={{ marginTop: SPACING.xs }}>
            <Badge {...uploadBadge} />
          </Column>
        )}
      </Column>
    </Touchable>
  );
}
