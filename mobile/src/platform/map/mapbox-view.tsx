import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  type MapState,
} from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinates, MapCamera, MapLayer, MapViewProps } from './types.ts';

const CAMERA_ANIMATION_MS = 400;
const LOGO_MARGIN = 8;
const LOGO_WIDTH = 88;

function convertToCoordinates(position: Position): Coordinates {
  const [lon, lat] = position as [number, number];
  return { lat, lon };
}

function convertToCameraStop({ center, zoom }: MapCamera) {
  return { centerCoordinate: [center.lon, center.lat], zoomLevel: zoom };
}

/** Not a component, because ShapeSource sets sourceID on its direct children only. */
function renderLayer({ id, type, paint }: MapLayer) {
  switch (type) {
    case 'fill':
      return <FillLayer key={id} id={id} style={paint} />;
    case 'line':
      return <LineLayer key={id} id={id} style={paint} />;
    case 'circle':
      return <CircleLayer key={id} id={id} style={paint} />;
  }
}

export function MapboxView(props: MapViewProps) {
  const { styleUrl, sources, markers, camera, bottomInset, onIdle, onPress, onError } = props;
  const cameraRef = useRef<Camera>(null);
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  // Camera's props are compared by value, so they could not return to the same location twice.
  useEffect(() => {
    cameraRef.current?.setCamera({ ...convertToCameraStop(camera), animationDuration });
  }, [camera, animationDuration]);

  function handleIdle({ properties: { bounds, center, zoom } }: MapState) {
    const { lon: west, lat: south } = convertToCoordinates(bounds.sw);
    const { lon: east, lat: north } = convertToCoordinates(bounds.ne);
    onIdle([west, south, east, north], { center: convertToCoordinates(center), zoom });
  }

  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={styleUrl}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: bottomInset + LOGO_MARGIN, left: LOGO_MARGIN }}
      attributionPosition={{ bottom: bottomInset + LOGO_MARGIN, left: LOGO_MARGIN + LOGO_WIDTH }}
      onMapIdle={handleIdle}
      onMapLoadingError={onError}
      onPress={({ geometry }) => onPress(convertToCoordinates(geometry.coordinates))}
    >
      <Camera ref={cameraRef} defaultSettings={convertToCameraStop(camera)} />
      {sources.map(({ id, data, layers }) => (
        <ShapeSource key={id} id={id} shape={data}>
          {layers.map(renderLayer)}
        </ShapeSource>
      ))}
      {markers.map(({ id, coordinates: { lat, lon }, element }) => (
        <MarkerView key={id} coordinate={[lon, lat]} pointerEvents="none">
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
