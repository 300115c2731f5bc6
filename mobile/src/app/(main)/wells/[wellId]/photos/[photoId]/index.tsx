import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PhotoLoader } from '../../../../../../features/photos/photo-loader.tsx';
import { PhotoViewerScreen } from '../../../../../../features/photos/photo-viewer-screen.tsx';

export default function PhotoViewerRoute() {
  const { photoId: initialPhotoId } = useLocalSearchParams<{ photoId: string }>();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  return (
    <PhotoLoader photoId={photoId}>
      {(selection) => <PhotoViewerScreen {...selection} onSelect={setPhotoId} />}
    </PhotoLoader>
  );
}
