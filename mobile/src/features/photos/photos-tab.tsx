import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { QueryFallback } from '../common/query-fallback.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { AddPhotoControls } from './add-photo-controls.tsx';
import { PhotoImportStatus } from './photo-import-status.tsx';
import { PhotoTile } from './photo-tile.tsx';
import { usePhotos } from './use-photos.ts';

export function PhotosTab({ log }: { log: WellLog }) {
  const wellId = log.well.id;
  const query = usePhotos(wellId);

  if (query.status !== 'ready') return <QueryFallback query={query} />;
  return (
    <FlashList
      data={query.data}
      numColumns={2}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <AddPhotoControls wellId={wellId} />
          <PhotoImportStatus wellId={wellId} />
        </Column>
      }
      renderItem={({ item }) => <PhotoTile photo={item} />}
      ListEmptyComponent={
        <MessageState
          icon={Camera}
          tone="neutral"
          title="No photos yet"
          message="Add the wellhead, the label on the pump and the driller’s papers, so you have them at hand for a repair."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The padding of the tiles and the header completes the screen margin.
  content: { paddingHorizontal: SPACING.lg - SPACING.xs, paddingBottom: SPACING.xl },
  header: { padding: SPACING.xs, paddingBottom: SPACING.sm },
});
