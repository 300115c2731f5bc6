import { defaultHashSha256 } from 'rxdb/plugins/utils';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { ImageView } from '../../mobile/src/platform/image-view.tsx';
import { createServerConnection } from '../../mobile/src/platform/server-connection.ts';
import type { DeviceLocale, Services } from '../../mobile/src/platform/services.ts';
import type { DevControls } from '../fakes/dev-controls.ts';
import { createFakeAds } from '../fakes/fake-ads.tsx';
import { createFakeAudio } from '../fakes/fake-audio.ts';
import { createFakeLocation } from '../fakes/fake-location.ts';
import { createFakeNetwork } from '../fakes/fake-network.ts';
import { createFakeNotifications } from '../fakes/fake-notifications.ts';
import { createFakePurchases } from '../fakes/fake-purchases.ts';
import { createFakeIdTokenRequester } from '../fakes/fake-sign-in.ts';
import { injectOfflineFailures } from '../fakes/offline-failures.ts';
import { persistStoreAccount } from '../fakes/persist-store-account.ts';
import { injectWriteFailures } from '../fakes/write-failures.ts';
import { cookieStorage } from './cookie-storage.ts';
import { DateTimeDialog } from './date-time-dialog.tsx';
import { createImageDataUri } from './encode-image.ts';
import { HtmlView } from './html-view.tsx';
import { MapView } from './map-view.tsx';
import { createBrowserPdfPrinter, printOrDownloadFile } from './pdf-printer.ts';
import { createBrowserPhotoFileStore } from './photo-file-store.ts';
import { createBrowserPhotoPicker } from './photo-picker.ts';
import { pickFile } from './pick-file.ts';

function getBrowserLocale(): DeviceLocale {
  const languageTag = navigator.language;
  return {
    regionCode: new Intl.Locale(languageTag).region ?? null,
    decimalSeparator: (0.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
  };
}

export function createBrowserServices(controls: DevControls): Services {
  persistStoreAccount(controls, cookieStorage);
  return {
    storage: injectWriteFailures(getRxStorageDexie(), controls),
    hashFunction: defaultHashSha256,
    getCurrentTime: () => new Date(),
    generateId: () => crypto.randomUUID(),
    locale: getBrowserLocale(),
    audio: createFakeAudio(controls),
    location: createFakeLocation(controls),
    network: createFakeNetwork(controls),
    notifications: createFakeNotifications(controls),
    server: injectOfflineFailures(
      createServerConnection(`http://${location.hostname}:3000`),
      controls,
    ),
    secureStore: {
      getItem: (key) => Promise.resolve(localStorage.getItem(key)),
      setItem: (key, value) => {
        localStorage.setItem(key, value);
        return Promise.resolve();
      },
    },
    requestGoogleIdToken: createFakeIdTokenRequester(controls),
    purchases: createFakePurchases(controls, () => crypto.randomUUID()),
    ads: createFakeAds(controls),
    photoPicker: createBrowserPhotoPicker(controls),
    photoFiles: createBrowserPhotoFileStore(),
    createImageDataUri,
    pdfPrinter: createBrowserPdfPrinter(controls),
    shareFile: printOrDownloadFile,
    saveFile: (file) => printOrDownloadFile(file).then(() => true),
    pickFile,
    openSystemSettings: () => {
      if (
        window.confirm('System settings: allow the microphone, location, camera and notifications?')
      ) {
        controls.setState({
          microphonePermission: 'granted',
          locationPermission: 'granted',
          cameraPermission: 'granted',
          notificationPermission: 'granted',
        });
        // AppState reports this event as the return from the settings app.
        document.dispatchEvent(new Event('visibilitychange'));
      }
      return Promise.resolve();
    },
    // A desktop has no splash screen or vibration motor, and its screen stays on.
    hideSplashScreen: () => undefined,
    playHaptic: () => undefined,
    acquireWakeLock: () => () => undefined,
    logError: (error) => console.warn(error),
    ImageView,
    HtmlView,
    MapView,
    DateTimePicker: DateTimeDialog,
  };
}
