import { Linking, Platform } from 'react-native';
import { createSqliteStorage } from '../database/sqlite/storage.ts';
import { adService } from './ads/ad-service.ts';
import { createAudioService } from './audio/audio-service.ts';
import { AndroidPickerDialog } from './date-time-picker/android-picker-dialog.tsx';
import { IosPickerSheet } from './date-time-picker/ios-picker-sheet.tsx';
import { pickFile } from './files/pick-file.ts';
import { saveFile } from './files/save-file.ts';
import { shareFile } from './files/share-file.ts';
import { generateId } from './generate-id.ts';
import { createGoogleIdTokenRequester } from './google-sign-in.ts';
import { playHaptic } from './haptics.ts';
import { computeSha256 } from './hash.ts';
import { HtmlView } from './html-view.tsx';
import { ImageView } from './image-view.tsx';
import { getDeviceLocale } from './locale.ts';
import { locationService } from './location.ts';
import { logError } from './log-error.ts';
import { createMapView } from './map/create-map-view.ts';
import { createNetworkService } from './network.ts';
import { createNotificationService } from './notifications.ts';
import { pdfPrinter } from './pdf-printer.ts';
import { createImageDataUri } from './photos/encode-image.ts';
import { photoFileStore } from './photos/photo-file-store.ts';
import { photoPicker } from './photos/photo-picker.ts';
import { createPurchaseService } from './purchases/purchase-service.ts';
import { secureStore } from './secure-store.ts';
import { createServerConnection } from './server-connection.ts';
import type { Services } from './services.ts';
import { retainSplashScreen } from './splash-screen.ts';
import { openExpoSqliteDriver } from './sqlite-driver.ts';
import { acquireWakeLock } from './wake-lock.ts';

export function createDeviceServices(): Services {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  return {
    storage: createSqliteStorage(openExpoSqliteDriver),
    hashFunction: computeSha256,
    getCurrentTime: () => new Date(),
    generateId,
    locale: getDeviceLocale(),
    audio: createAudioService(),
    location: locationService,
    network: createNetworkService(),
    notifications: createNotificationService(),
    server: serverUrl ? createServerConnection(serverUrl) : undefined,
    secureStore,
    requestGoogleIdToken: createGoogleIdTokenRequester(),
    purchases: createPurchaseService(Platform.OS === 'ios' ? 'ios' : 'android'),
    ads: adService,
    photoPicker,
    photoFiles: photoFileStore,
    createImageDataUri,
    pdfPrinter,
    shareFile,
    saveFile,
    pickFile,
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: retainSplashScreen(),
    playHaptic,
    acquireWakeLock,
    logError,
    ImageView,
    HtmlView,
    MapView: createMapView(),
    DateTimePicker: Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog,
  };
}
