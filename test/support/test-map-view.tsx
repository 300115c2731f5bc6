import { View } from 'react-native';
import type { MapViewProps } from '../../mobile/src/platform/map/types.ts';

/** Exposes its props on a host view, so that a test can read them and fire their events. */
export function TestMapView({ markers, ...props }: MapViewProps) {
  return (
    <View testID="map-view" {...props}>
      {markers.map(({ id, element }) => (
        <View key={id}>{element}</View>
      ))}
    </View>
  );
}
