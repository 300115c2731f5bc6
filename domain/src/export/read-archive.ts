import { sum } from 'd3-array';
import { array, object, string, type Schema } from 'yup';
import { COLLECTION_NAMES, RECORD_SCHEMAS, type CollectionName } from '../sync/index.ts';
import { ArchiveError } from './archive-error.ts';
import {
  createEmptyRecords,
  DEVICE_SETTINGS_PATH,
  getPagePath,
  getPhotoPath,
  RESTORABLE_SETTINGS,
  type ArchiveContent,
  type ArchivedRecord,
  type ArchivedRecords,
  type ProgressListener,
} from './archive-format.ts';
import { archivedSettingsSchema } from './archived-settings-schema.ts';
import { readJsonEntry } from './read-json-entry.ts';
import { readManifest } from './read-manifest.ts';
import type { RandomAccessFile } from './zip-directory.ts';
import { openZipReader } from './zip-reader.ts';

const pageSchema = array().required().strict();
const restorableSettingSchema = object({ id: string().required().oneOf(RESTORABLE_SETTINGS) });

function parsePage(name: CollectionName, json: unknown): ArchivedRecord[] {
  const recordSchema: Schema<ArchivedRecord> = RECORD_SCHEMAS[name];
  const items: unknown[] = pageSchema.validateSync(json);
  return items
    .filter((item) => name !== 'settings' || restorableSettingSchema.isValidSync(item))
    .map((item) => recordSchema.validateSync(item));
}

function assertConsistentRecords(records: ArchivedRecords): void {
  const wellIds = new Set(records.wells.map(({ id }) => id));
  for (const name of COLLECTION_NAMES) {
    const ids = new Set<string>();
    for (const { id, wellId, deleted } of records[name]) {
      if (ids.has(id)) throw new ArchiveError('damaged', `id ${id} occurs twice in ${name}`);
      if (deleted) throw new ArchiveError('damaged', `deleted must be false for id ${id}`);
      if (wellId !== undefined && !wellIds.has(wellId)) {
        throw new ArchiveError('damaged', `wellId ${wellId} refers to no archived well`);
      }
      ids.add(id);
    }
  }
}

/** Validates every record and the checksum of every photo, or throws an ArchiveError. */
export async function readArchive(
  file: RandomAccessFile,
  onProgress?: ProgressListener,
): Promise<ArchiveContent> {
  const zip = await openZipReader(file);
  const { collections, photoFileIds } = await readManifest(zip);
  const { reportLogoDataUri } = await readJsonEntry(zip, DEVICE_SETTINGS_PATH, (json) =>
    archivedSettingsSchema.validateSync(json),
  );
  const stepCount = sum(collections, ({ pageCount }) => pageCount) + photoFileIds.length;
  let completedCount = 0;

  const records = createEmptyRecords();
  for (const name of COLLECTION_NAMES) {
    // An archive lacks the record types that were added after its export.
    const pageCount = collections.find((collection) => collection.name === name)?.pageCount ?? 0;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const path = getPagePath(name, pageIndex);
      const page = await readJsonEntry(zip, path, (json) => parsePage(name, json));
      for (const record of page) records[name].push(record);
      onProgress?.(++completedCount / stepCount);
    }
  }
  assertConsistentRecords(records);

  for (const photoId of photoFileIds) {
    await zip.readEntry(getPhotoPath(photoId));
    onProgress?.(++completedCount / stepCount);
  }

  const verifiedIds = new Set(photoFileIds);
  return {
    records,
    reportLogoDataUri,
    readPhoto: async (id) => (verifiedIds.has(id) ? zip.readEntry(getPhotoPath(id)) : undefined),
  };
}
