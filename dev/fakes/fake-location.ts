import type { GpsFix, LocationService } from '../../mobile/src/platform/services.ts';
import type { DevControls } from './dev-controls.ts';
import { createFakePermission } from './fake-permission.ts';

const GPS_FIX: GpsFix = { lat: 52.20534, lon: 0.12181, accuracyM: 6 };

function waitForChange(controls: DevControls): Promise<void> {
  return new Promise((resolve) => {
    const removeListener = controls.addChangeListener(() => {
      removeListener();
      resolve();
    });
  });
}

export function createFakeLocation(controls: DevControls): LocationService {
  return {
    permission: createFakePermission(controls, 'location'),
    getCurrentFix: async () => {
      while (controls.getState().gpsResult === 'pending') await waitForChange(controls);
      const { gpsResult, locationPermission } = controls.getState();
      if (locationPermission !== 'granted') {
        throw new Error(`locationPermission must be granted, received ${locationPermission}`);
      }
      if (gpsResult === 'failure') throw new Error('getCurrentFix rejected: gpsResult is failure');
      return GPS_FIX;
    },
  };
}
