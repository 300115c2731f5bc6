import type { Bounds } from '@well/domain/map';
import { useState } from 'react';
import type { Coordinates, MapCamera } from '../../platform/map/types.ts';
import { convertToRegion, type Region } from './request-bounds.ts';

/** A 500 m cell is about 30 dp wide at this zoom and 50° latitude. */
const LOCAL_ZOOM = 11.5;
/** Covers a phone's screen at LOCAL_ZOOM, until the map view reports its bounds. */
const LOCAL_SPAN_DEG = 0.15;
const WORLD_CENTER = { lat: 0, lon: 0 };

export type Viewport = {
  region: Region;
  /** The camera that the app last requested. */
  targetCamera: MapCamera;
  /** The camera after the user's gestures. */
  currentCamera: MapCamera;
};

function createViewport(center?: Coordinates): Viewport {
  const camera = center ? { center, zoom: LOCAL_ZOOM } : { center: WORLD_CENTER, zoom: 0 };
  const region = center
    ? { center, latSpanDeg: LOCAL_SPAN_DEG, lonSpanDeg: LOCAL_SPAN_DEG }
    : { center: WORLD_CENTER, latSpanDeg: 180, lonSpanDeg: 360 };
  return { region, targetCamera: camera, currentCamera: camera };
}

/** Shows the whole world until initialCenter is first defined, which may follow a sync. */
export function useViewport(initialCenter?: Coordinates) {
  const [viewport, setViewport] = useState(() => createViewport(initialCenter));
  const [hasInitialCenter, setHasInitialCenter] = useState(initialCenter !== undefined);
  if (initialCenter && !hasInitialCenter) {
    setHasInitialCenter(true);
    setViewport(createViewport(initialCenter));
  }
  return {
    viewport,
    centerViewport: (center: Coordinates) => setViewport(createViewport(center)),
    updateViewport: (bounds: Bounds, currentCamera: MapCamera) =>
      setViewport((previous) => ({ ...previous, region: convertToRegion(bounds), currentCamera })),
  };
}
