import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { once } from 'es-toolkit';
import { createElement, useEffect, useEffectEvent, useState } from 'react';
import { logError } from '../log-error.ts';
import type { Services } from '../services.ts';
import { MapboxView } from './mapbox-view.tsx';
import type { MapViewProps } from './types.ts';

/** Returns undefined without a token, which the Mapbox SDK requires even for our own tiles. */
export function createMapView(): Services['MapView'] {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
  if (!accessToken) return undefined;

  const initializeSdk = once(async () => {
    await setAccessToken(accessToken);
    // On Android, setTelemetryEnabled constructs a native map view, which needs the token.
    setTelemetryEnabled(false);
  });

  // A native map view sends usage events to Mapbox, so none may exist before the map is opened.
  return function DeferredMapView(props: MapViewProps) {
    const [isInitialized, setIsInitialized] = useState(false);
    const handleError = useEffectEvent((error: unknown) => {
      logError(error);
      props.onError();
    });
    useEffect(() => {
      initializeSdk().then(
        () => setIsInitialized(true),
        (error: unknown) => handleError(error),
      );
    }, []);
    return isInitialized ? createElement(MapboxView, props) : null;
  };
}
