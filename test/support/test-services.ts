import { randomUUID } from 'node:crypto';
import { createDevControls, type DevState } from '../../dev/fakes/dev-controls.ts';
import { createFakeAds } from '../../dev/fakes/fake-ads.tsx';
import { createFakeAudio, type FakeAudioOptions } from '../../dev/fakes/fake-audio.ts';
import { createFakeLocation } from '../../dev/fakes/fake-location.ts';
import { createFakeNetwork } from '../../dev/fakes/fake-network.ts';
import { createFakeNotifications } from '../../dev/fakes/fake-notifications.ts';
import { createFakePermission } from '../../dev/fakes/fake-permission.ts';
import { createFakePurchases } from '../../dev/fakes/fake-purchases.ts';
import { createFakeIdTokenRequester } from '../../dev/fakes/fake-sign-in.ts';
import { injectOfflineFailures } from '../../dev/fakes/offline-failures.ts';
import { injectWriteFailures } from '../../dev/fakes/write-failures.ts';
import type { DatabaseServices } from '../../mobile/src/database/open-database.ts';
import { ImageView } from '../../mobile/src/platform/image-view.tsx';
import type { SharedFile } from '../../mobile/src/platform/files/types.ts';
import type {
  DeviceLocale,
  PhotoPicker,
  ServerConnection,
  Services,
} from '../../mobile/src/platform/services.ts';
import { createMemorySecureStore } from './memory-secure-store.ts';
import { TestDateTimePicker } from './test-date-time-picker.tsx';
import { TestHtmlView } from './test-html-view.tsx';

const DEFAULT_LOCALE: DeviceLocale = {
  regionCode: 'GB',
  decimalSeparator: '.',
};

export type TestServiceOptions = {
  /** The initial state of the stand-ins. */
  controls?: Partial<DevState>;
  /** By default the audio runs at ten times the speed of the fake timers. */
  audio?: FakeAudioOptions;
  locale?: DeviceLocale;
  /** Without it, the app runs as a build without a server address. */
  server?: ServerConnection;
  /** By default each source returns one image, and there is no selection to recover. */
  photoPicker?: Partial<PhotoPicker>;
};

type SideEffects = {
  sharedFiles: SharedFile[];
  savedFiles: SharedFile[];
  haptics: string[];
  adSdkCalls: string[];
  settingsOpenCount: number;
  activeWakeLockCount: number;
  isSplashScreenVisible: boolean;
};

export function createTestServices(
  databaseServices: DatabaseServices,
  options: TestServiceOptions,
) {
  const controls = createDevControls(options.controls);
  const audio = createFakeAudio(controls, { bufferIntervalMs: 10, ...options.audio });
  const notifications = createFakeNotifications(controls);
  const sideEffects: SideEffects = {
    sharedFiles: [],
    savedFiles: [],
    haptics: [],
    adSdkCalls: [],
    settingsOpenCount: 0,
    activeWakeLockCount: 0,
    isSplashScreenVisible: true,
  };

  const services: Services = {
    ...databaseServices,
    storage: injectWriteFailures(databaseServices.storage, controls),
    locale: options.locale ?? DEFAULT_LOCALE,
    audio,
    location: createFakeLocation(controls),
    network: createFakeNetwork(controls),
    notifications,
    server: options.server && injectOfflineFailures(options.server, controls),
    secureStore: createMemorySecureStore(),
    requestGoogleIdToken: createFakeIdTokenRequester(controls),
    purchases: createFakePurchases(controls, randomUUID),
    ads: createFakeAds(controls, (name) => sideEffects.adSdkCalls.push(name)),
    photoPicker: {
      cameraPermission: createFakePermission(controls, 'camera'),
      pickImages: async (source) => [{ uri: `file:///cache/${source}.jpg` }],
      pickSingleImage: async () => ({ uri: 'file:///cache/logo.png' }),
      recoverSelection: async () => undefined,
      ...options.photoPicker,
    },
    createImageDataUri: async (uri, { mimeType }) => `data:${mimeType};base64,${btoa(uri)}`,
    // Returns the HTML itself. chromium-printer.ts prints a real PDF.
    pdfPrinter: { engine: 'chromium', printHtml: async (html) => Buffer.from(html) },
    async shareFile(file) {
      sideEffects.sharedFiles.push(file);
    },
    async saveFile(file) {
      sideEffects.savedFiles.push(file);
      return true;
    },
    pickFile: async () => undefined,
    async openSystemSettings() {
      sideEffects.settingsOpenCount += 1;
    },
    hideSplashScreen() {
      sideEffects.isSplashScreenVisible = false;
    },
    playHaptic(kind) {
      sideEffects.haptics.push(kind);
    },
    acquireWakeLock() {
      sideEffects.activeWakeLockCount += 1;
      return () => {
        sideEffects.activeWakeLockCount -= 1;
      };
    },
    ImageView,
    HtmlView: TestHtmlView,
    DateTimePicker: TestDateTimePicker,
  };
  return { services, controls, audio, notifications, sideEffects };
}
