import { defaultHashSha256 } from 'rxdb/plugins/utils';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { DeviceLocale, Services } from '../../mobile/src/platform/services.ts';
import type { DevControls } from '../fakes/dev-controls.ts';
import { createFakeAudio } from '../fakes/fake-audio.ts';
import { createFakeLocation } from '../fakes/fake-location.ts';
import { createFakeNetwork } from '../fakes/fake-network.ts';
import { injectWriteFailures } from '../fakes/write-failures.ts';
import { DateTimeDialog } from './date-time-dialog.tsx';
import { downloadFile } from './download-file.ts';

function getBrowserLocale(): DeviceLocale {
  const languageTag = navigator.language;
  return {
    regionCode: new Intl.Locale(languageTag).region ?? null,
    decimalSeparator: (0.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
  };
}

export function createBrowserServices(controls: DevControls): Services {
  return {
    storage: injectWriteFailures(getRxStorageDexie(), controls),
    hashFunction: defaultHashSha256,
    getCurrentTime: () => new Date(),
    generateId: () => crypto.randomUUID(),
    locale: getBrowserLocale(),
    audio: createFakeAudio(controls),
    location: createFakeLocation(controls),
    network: createFakeNetwork(controls),
    shareFile: downloadFile,
    openSystemSettings: () => {
      if (window.confirm('System settings: allow the microphone and location?')) {
        controls.setState({ microphonePermission: 'granted', locationPermission: 'granted' });
        // AppState reports this event as the return from the settings app.
        document.dispatchEvent(new Event('visibilitychange'));
      }
      return Promise.resolve();
    },
    // A desktop has no vibration motor, and its screen stays on during a measurement.
    playHaptic: () => undefined,
    acquireWakeLock: () => () => undefined,
    logError: (error) => console.warn(error),
    DateTimePicker: DateTimeDialog,
  };
}
