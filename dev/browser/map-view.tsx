import 'maplibre-gl/dist/maplibre-gl.css';
import {
  AttributionControl,
  Layer,
  Map,
  Marker,
  Source,
  type MapEvent,
  type MapRef,
} from '@vis.gl/react-maplibre';
import { kebabCase } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { MapLayer, MapViewProps } from '../../mobile/src/platform/map/types.ts';

/** copy-map-worker.ts puts this file into public/, since Metro cannot bundle a module worker. */
const WORKER_URL = '/maplibre/maplibre-gl-worker.mjs';

function renderLayer({ id, type, paint }: MapLayer) {
  const entries = Object.entries(paint).map(([key, value]) => [kebabCase(key), value] as const);
  return <Layer key={id} id={id} type={type} paint={Object.fromEntries(entries)} />;
}

/** captureScreen waits for data-idle, because workers draw the map after React has rendered. */
function updateIdleAttribute({ type, target: map }: MapEvent) {
  map.getContainer().toggleAttribute('data-idle', type === 'idle');
}

/** Draws the phone's style and layers with MapLibre: the web build of @rnmapbox/maps cannot. */
export function MapView(props: MapViewProps) {
  const { styleUrl, sources, markers, camera, bottomInset, onIdle, onPress, onError } = props;
  // MapLibre loads asynchronously, so camera can change before the map exists.
  const [mapHandle, setMapHandle] = useState<MapRef | null>(null);
  const [hasStyle, setHasStyle] = useState(false);

  useEffect(() => {
    mapHandle?.easeTo(camera);
  }, [mapHandle, camera]);

  function reportViewport({ target: map }: MapEvent) {
    const [southWest, northEast] = map.getBounds().toArray();
    const { lat, lng } = map.getCenter();
    onIdle([...southWest, ...northEast], { center: { lat, lon: lng }, zoom: map.getZoom() });
  }

  return (
    <Map
      id="map-view"
      ref={setMapHandle}
      workerUrl={WORKER_URL}
      style={{ position: 'absolute' }}
      mapStyle={styleUrl}
      initialViewState={{
        latitude: camera.center.lat,
        longitude: camera.center.lon,
        zoom: camera.zoom,
      }}
      attributionControl={false}
      dragRotate={false}
      onStyleData={() => setHasStyle(true)}
      onRender={updateIdleAttribute}
      onIdle={updateIdleAttribute}
      onLoad={reportViewport}
      onMoveEnd={reportViewport}
      onClick={({ lngLat }) => onPress({ lat: lngLat.lat, lon: lngLat.lng })}
      onError={({ error }) => {
        console.warn(error);
        onError();
      }}
    >
      <AttributionControl
        compact={false}
        position="bottom-left"
        style={{ marginBottom: bottomInset, colorScheme: 'light', color: 'CanvasText' }}
      />
      {/* Sources that mount while the style loads add their layers in an undefined order. */}
      {hasStyle &&
        sources.map(({ id, data, layers }) => (
          <Source key={id} id={id} type="geojson" data={data}>
            {layers.map(renderLayer)}
          </Source>
        ))}
      {markers.map(({ id, coordinates: { lat, lon }, element }) => (
        <Marker key={id} latitude={lat} longitude={lon} style={{ pointerEvents: 'none' }}>
          {element}
        </Marker>
      ))}
    </Map>
  );
}
