import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { logError } from '../log-error.ts';
import type { Services } from '../services.ts';
import { MapboxView } from './mapbox-view.tsx';

/** Returns undefined without a token, which the Mapbox SDK requires even for our own tiles. */
export function createMapView(): Services['MapView'] {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
  if (!accessToken) return undefined;
  // On Android, setTelemetryEnabled constructs a native map view, which needs the token.
  setAccessToken(accessToken)
    .then(() => setTelemetryEnabled(false))
    .catch(logError);
  return MapboxView;
}
