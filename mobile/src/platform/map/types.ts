import type { CircleLayerStyle, FillLayerStyle, LineLayerStyle } from '@rnmapbox/maps';
import type { Bounds } from '@well/domain/map';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

export type Coordinates = { lat: number; lon: number };

/** paint holds the paint properties of the Mapbox style specification, with camelCase keys. */
export type MapLayer =
  | { id: string; type: 'fill'; paint: FillLayerStyle }
  | { id: string; type: 'line'; paint: LineLayerStyle }
  | { id: string; type: 'circle'; paint: CircleLayerStyle };

export type MapSource = { id: string; data: FeatureCollection; layers: MapLayer[] };

/** A view centred on coordinates. It receives no touches. */
export type MapMarker = { id: string; coordinates: Coordinates; element: ReactElement };

export type MapCamera = { center: Coordinates; zoom: number };

export type MapViewProps = {
  /** Must be constant while the view is mounted, as must the ids and layers of sources. */
  styleUrl: string;
  /** Drawn above the base map, the first one lowest. */
  sources: MapSource[];
  markers: MapMarker[];
  /** The view moves to camera whenever the identity of this object changes. */
  camera: MapCamera;
  /** The height of the bottom edge that another view covers. The attribution stays above it. */
  bottomInset: number;
  /** Called when the view comes to rest. The longitudes may exceed ±180°. */
  onIdle: (bounds: Bounds, camera: MapCamera) => void;
  onPress: (coordinates: Coordinates) => void;
  /** Called when the style or a tile fails to load, possibly several times. */
  onError: () => void;
};
