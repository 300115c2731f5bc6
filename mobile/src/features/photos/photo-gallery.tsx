import type { Photo } from '@well/domain/records';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type Ref } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { Column } from '../../ui/layout.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { PhotoImage } from './photo-image.tsx';

/** The current photo and its two neighbours, each decoded at full resolution. */
const MOUNTED_PAGE_COUNT = 3;

type Size = { width: number; height: number };
type GalleryPageProps = { photoId: string; containerSize: Size; isCurrent: boolean };

/** Takes the size of the image once it has loaded, so that panning stops at the image's edges. */
function GalleryPage({ photoId, containerSize, isCurrent }: GalleryPageProps) {
  const [aspectRatio, setAspectRatio] = useState<number>();
  const size = aspectRatio === undefined ? containerSize : fitContainer(aspectRatio, containerSize);
  return (
    <Column aria-hidden={!isCurrent} style={size}>
      <PhotoImage
        photoId={photoId}
        contentFit="contain"
        onLoad={({ width, height }) => setAspectRatio(width / height)}
        fallback={
          <MessageState
            icon={ImageOff}
            tone="neutral"
            title="Photo missing"
            message="This photo is not on this phone, or it is damaged. You can delete it and add it again."
          />
        }
      />
    </Column>
  );
}

type PhotoGalleryProps = {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  /** Positions the gallery when it mounts. Call setIndex on ref to move it afterwards. */
  currentIndex: number;
  onIndexChange: (index: number) => void;
};

/** Pages on a swipe, and zooms on a pinch or a double tap. */
export function PhotoGallery({ ref, photos, currentIndex, onIndexChange }: PhotoGalleryProps) {
  const [containerSize, setContainerSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <Column
      fill
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      <GestureHandlerRootView>
        <Gallery
          // Gallery tracks an index, which refers to another photo after an insertion or deletion.
          key={photos.map(({ id }) => id).join()}
          ref={ref}
          data={photos}
          keyExtractor={({ id }) => id}
          initialIndex={currentIndex}
          windowSize={MOUNTED_PAGE_COUNT}
          tapOnEdgeToItem={false}
          onIndexChange={onIndexChange}
          renderItem={({ id }, index) => (
            <GalleryPage
              photoId={id}
              containerSize={containerSize}
              isCurrent={index === currentIndex}
            />
          )}
        />
      </GestureHandlerRootView>
    </Column>
  );
}
