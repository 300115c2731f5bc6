import type { PageSize, PrintEngine } from '@well/domain/reports';
import type { ComponentType } from 'react';
import type { HashFunction, RxStorage } from 'rxdb';
import type { AdService } from './ads/types.ts';
import type { PickedFile, SharedFile } from './files/types.ts';
import type { MapViewProps } from './map/types.ts';
import type { ImageEncoding, PhotoFileStore } from './photos/types.ts';
import type { PurchaseService } from './purchases/types.ts';

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type Permission = {
  getState: () => Promise<PermissionState>;
  requestAccess: () => Promise<PermissionState>;
};

export type RecordingListener = {
  /** Receives consecutive mono buffers in [-1, 1], which the listener may retain. */
  onSamples: (samples: Float32Array) => void;
  /** Called at most once, when a call or another app takes the microphone. */
  onInterruption: () => void;
};

/** An open microphone. Samples are discarded until the first playProbe call. */
export type AudioSession = {
  sampleRateHz: number;
  /**
   * Starts playback and resolves without waiting for its end. The listener replaces the previous
   * one, and its first sample precedes the sound by less than 0.5 s.
   */
  playProbe: (probe: Float32Array, listener: RecordingListener) => Promise<void>;
  /** Stops playback and releases the microphone. It is idempotent, and no callback follows it. */
  close: () => void;
};

export type AudioService = {
  permission: Permission;
  openSession: () => Promise<AudioSession>;
};

export type GpsFix = { lat: number; lon: number; accuracyM?: number };

export type LocationService = {
  permission: Permission;
  /** Rejects when location services are off or no fix arrives before the timeout. */
  getCurrentFix: () => Promise<GpsFix>;
};

export type NetworkService = {
  isOnline: () => boolean;
  /** Returns the function that removes the listener. */
  addListener: (onChange: () => void) => () => void;
};

export type LocalNotification = {
  title: string;
  body: string;
  deliveryTime: Date;
  /** Absent when the notification is about several wells. */
  wellId?: string;
};

export type NotificationService = {
  permission: Permission;
  /** Replaces every pending notification, in call order. Without the permission it only cancels. */
  replaceSchedule: (notifications: LocalNotification[]) => Promise<void>;
  /** Also reports, once, the press that launched the app. Returns the function that removes it. */
  addPressListener: (onPress: (wellId: string | undefined) => void) => () => void;
};

export type ServerConnection = {
  url: string;
  sendRequest: (url: string, init: RequestInit) => Promise<Response>;
};

export type SecureStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

export type PhotoSource = 'camera' | 'library';

/** uri names a temporary file. takenAt is absent when the image has no valid EXIF date. */
export type PickedImage = { uri: string; takenAt?: string };

export type PhotoPicker = {
  /** The system's library picker needs no permission. */
  cameraPermission: Permission;
  /** Resolves to an empty array when the user cancels. wellId is stored for recoverSelection. */
  pickImages: (source: PhotoSource, wellId: string) => Promise<PickedImage[]>;
  /** Picks a library image that belongs to no well. Resolves to undefined when the user cancels. */
  pickSingleImage: () => Promise<PickedImage | undefined>;
  /** Returns, once, the result of a pickImages call during which Android destroyed the activity. */
  recoverSelection: () => Promise<{ wellId: string; images: PickedImage[] } | undefined>;
};

export type ImageViewProps = {
  uri: string;
  contentFit: 'cover' | 'contain';
  onLoad?: (size: { width: number; height: number }) => void;
  onError: () => void;
};

export type HtmlViewProps = { html: string; label: string; onError: () => void };

export type PdfPrinter = {
  engine: PrintEngine;
  printHtml: (html: string, pageSize: PageSize) => Promise<Uint8Array>;
};

export type DeviceLocale = {
  regionCode: string | null;
  decimalSeparator: '.' | ',';
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
};

/** Everything that touches the device. An entry point builds it and passes it to createApp. */
export type Services = {
  storage: RxStorage<unknown, unknown>;
  hashFunction: HashFunction;
  getCurrentTime: () => Date;
  generateId: () => string;
  locale: DeviceLocale;
  audio: AudioService;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  /** Absent in a build without a server address, which works for a guest only. */
  server?: ServerConnection;
  secureStore: SecureStore;
  /** Resolves to undefined when the user cancels. Absent in a build without Google client ids. */
  requestGoogleIdToken?: () => Promise<string | undefined>;
  purchases: PurchaseService;
  ads: AdService;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFileStore;
  /** Returns a downscaled copy of the image without its metadata. */
  createImageDataUri: (sourceUri: string, encoding: ImageEncoding) => Promise<string>;
  pdfPrinter: PdfPrinter;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Asks for a directory. Resolves to false when the user cancels. */
  saveFile: (file: SharedFile) => Promise<boolean>;
  /** Resolves to undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  openSystemSettings: () => Promise<void>;
  /** The splash screen stays until the first call. */
  hideSplashScreen: () => void;
  playHaptic: (kind: 'selection' | 'success' | 'error') => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  /** Records an error that the user has been shown in other words, or that needs no message. */
  logError: (error: unknown) => void;
  /** Fills its parent with an image, decoded at the displayed size for contentFit `cover`. */
  ImageView: ComponentType<ImageViewProps>;
  /** Fills its parent with a zoomable document. It runs no script and follows no link. */
  HtmlView: ComponentType<HtmlViewProps>;
  /** Fills its parent with a map. Absent in a build without a Mapbox access token. */
  MapView?: ComponentType<MapViewProps>;
  /** The system picker. It is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
