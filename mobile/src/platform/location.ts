import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { firstValueFrom, from, timeout } from 'rxjs';
import { createPermission } from './permission.ts';
import type { LocationService } from './services.ts';

/** A GPS receiver without network assistance needs about 30 s for its first fix. */
const FIX_TIMEOUT_MS = 45_000;

export const locationService: LocationService = {
  permission: createPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  async getCurrentFix() {
    if (!(await hasServicesEnabledAsync())) throw new Error('Location services are disabled');
    const position = getCurrentPositionAsync({
      accuracy: Accuracy.Highest,
      // Declining Android's network location dialog would fail a request that GPS can serve.
      mayShowUserSettingsDialog: false,
    });
    const { coords } = await firstValueFrom(from(position).pipe(timeout(FIX_TIMEOUT_MS)));
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? undefined };
  },
};
