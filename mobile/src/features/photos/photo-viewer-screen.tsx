import { Stack, useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { useDatabase } from '../../database/database-context.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useCloseScreen } from '../../ui/use-close-screen.ts';
import { useDeleteAction } from '../common/use-delete-action.ts';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { PhotoGallery } from './photo-gallery.tsx';
import type { PhotoSelection } from './photo-loader.tsx';

/** A taller caption scrolls, so that large text leaves room for the image. */
const MAX_CAPTION_HEIGHT = 132;

type PhotoViewerScreenProps = PhotoSelection & { onSelect: (photoId: string) => void };

export function PhotoViewerScreen({ photo, photos, onSelect }: PhotoViewerScreenProps) {
  const router = useRouter();
  const formatter = useFormatter();
  const deleteAction = useDeleteAction(useDatabase().photos, 'Photo deleted', useCloseScreen());
  const galleryRef = useRef<GalleryRefType>(null);
  const currentIndex = photos.indexOf(photo);

  function selectIndex(index: number) {
    const selectedPhoto = photos[index];
    if (selectedPhoto !== undefined) onSelect(selectedPhoto.id);
  }

  function moveSelection(offset: number) {
    const index = (currentIndex + offset + photos.length) % photos.length;
    galleryRef.current?.setIndex(index);
    selectIndex(index);
  }

  return (
    <Screen
      header={
        <StackHeader
          isTask
          title={formatter.formatDate(photo.takenAt)}
          subtitle={`${formatter.formatTime(photo.takenAt)} · ${currentIndex + 1} of ${photos.length}`}
        >
          {photos.length > 1 && (
            <>
              <IconButton
                label="Previous photo"
                icon={ChevronLeft}
                onPress={() => moveSelection(-1)}
              />
              <IconButton label="Next photo" icon={ChevronRight} onPress={() => moveSelection(1)} />
            </>
          )}
        </StackHeader>
      }
      footer={
        <>
          <ScrollView style={{ maxHeight: MAX_CAPTION_HEIGHT }}>
            <Text color={photo.caption === undefined ? 'textMuted' : 'text'}>
              {photo.caption ?? 'No caption'}
            </Text>
          </ScrollView>
          {deleteAction.hasFailed && <WriteErrorNotice title="Could not delete" />}
          <Row wrap gap="sm">
            <Button
              grow
              variant="secondary"
              icon={Pencil}
              label={photo.caption === undefined ? 'Add caption' : 'Edit caption'}
              onPress={() => router.navigate(`/wells/${photo.wellId}/photos/${photo.id}/caption`)}
            />
            <Button
              grow
              variant="destructive"
              icon={Trash}
              label="Delete"
              isBusy={deleteAction.isPending}
              onPress={() => deleteAction.startAction(photo.id)}
            />
          </Row>
        </>
      }
    >
      {/* The iOS back gesture would compete with a swipe to the previous photo. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PhotoGallery
        ref={galleryRef}
        photos={photos}
        currentIndex={currentIndex}
        onIndexChange={selectIndex}
      />
    </Screen>
  );
}
