import { Column } from '../../ui/layout.tsx';
import { RADII } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { PhotoImage } from './photo-image.tsx';

export function PhotoThumbnail({ photoId, aspectRatio }: { photoId: string; aspectRatio: number }) {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <Column
      style={{ aspectRatio, backgroundColor, borderRadius: RADII.button, overflow: 'hidden' }}
    >
      <PhotoImage photoId={photoId} contentFit="cover" />
    </Column>
  );
}
