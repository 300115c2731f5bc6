import { useLocalSearchParams } from 'expo-router';
import { CaptionFormScreen } from '../../../../../../features/photos/caption-form-screen.tsx';
import { PhotoLoader } from '../../../../../../features/photos/photo-loader.tsx';

export default function PhotoCaptionRoute() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <PhotoLoader photoId={photoId}>
      {({ photo }) => <CaptionFormScreen photo={photo} />}
    </PhotoLoader>
  );
}
