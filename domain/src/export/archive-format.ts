import type { RecordMetadata, Settings } from '../records/index.ts';
import { COLLECTION_NAMES, type CollectionName } from '../sync/index.ts';

export const FORMAT_NAME = 'well-water-diagnostics-archive';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const DEVICE_SETTINGS_PATH = 'device-settings.json';

/** An allowlist: a file must never give consent or switch on a privacy setting. */
export const RESTORABLE_SETTINGS: (keyof Settings)[] = [
  'unitSystem',
  'defaultFlowUnit',
  'reportFirmName',
  'reportContactLine',
];

export type Manifest = {
  format: string;
  version: number;
  createdAt: string;
  collections: { name: string; pageCount: number }[];
  /** Omits the photos whose file was not on the exporting device. */
  photoFileIds: string[];
};

export type ArchivedRecord = RecordMetadata & { wellId?: string };
export type ArchivedRecords = Record<CollectionName, ArchivedRecord[]>;

/** Resolves to undefined for a photo without a file. */
export type PhotoReader = (photoId: string) => Promise<Uint8Array<ArrayBuffer> | undefined>;

export type ArchiveContent = {
  records: ArchivedRecords;
  reportLogoDataUri?: string;
  readPhoto: PhotoReader;
};

/** fraction runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function createEmptyRecords(): ArchivedRecords {
  const entries = COLLECTION_NAMES.map((name): [string, ArchivedRecord[]] => [name, []]);
  return Object.fromEntries(entries) as ArchivedRecords;
}

export function getPagePath(collectionName: string, pageIndex: number): string {
  return `records/${collectionName}-${pageIndex}.json`;
}

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
