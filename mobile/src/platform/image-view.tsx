import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { ImageViewProps } from './services.ts';

export function ImageView({ uri, contentFit, onLoad, onError }: ImageViewProps) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit={contentFit}
      // A contained image can be zoomed, so it needs its full resolution.
      allowDownscaling={contentFit === 'cover'}
      // A disk cache would keep a copy of a purged photo.
      cachePolicy="memory"
      onLoad={({ source }) => onLoad?.(source)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
