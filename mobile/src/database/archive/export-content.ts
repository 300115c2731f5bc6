import {
  createEmptyRecords,
  type ArchiveContent,
  type ArchivedRecords,
  type PhotoReader,
} from '@well/domain/export';
import type { CollectionName } from '@well/domain/sync';
import { firstValueFrom } from 'rxjs';
import type { PhotoDirectory } from '../../platform/photos/types.ts';
import type { Services } from '../../platform/services.ts';
import {
  getRecordStore,
  WELL_RECORD_COLLECTIONS,
  type RecordStore,
  type Stores,
} from '../collections.ts';
import type { Database } from '../types.ts';

/** The records of each collection, with the record type of its store. */
export type ExportRecords = {
  [Name in CollectionName]: Stores[Name] extends RecordStore<infer StoredRecord>
    ? StoredRecord[]
    : never;
};

async function findRecords(stores: Stores): Promise<ArchivedRecords> {
  const records = createEmptyRecords();
  // An orphaned well holds records that exist nowhere else.
  records.wells = (await stores.wells.findByFields({}))
    .filter(({ isDeleted, orphanState }) => !isDeleted || orphanState !== undefined)
    .map(({ record }) => ({ ...record, deleted: false }));
  const wellIds = new Set(records.wells.map(({ id }) => id));
  for (const name of WELL_RECORD_COLLECTIONS) {
    const documents = await getRecordStore(stores, name).findByFields({ isDeleted: false });
    records[name] = documents
      .filter(({ wellId }) => wellIds.has(wellId))
      .map(({ record }) => record);
  }
  records.settings = (await stores.settings.findByFields({})).map(({ record }) => record);
  return records;
}

/** Omits deleted records. It reads in the write queue, so the collections are consistent. */
export async function readExportRecords({ replica }: Database): Promise<ExportRecords> {
  return (await replica.writeQueue.runTask(() => findRecords(replica.stores))) as ExportRecords;
}

export function createPhotoReader(directory: PhotoDirectory): PhotoReader {
  return async (id) =>
    (await directory.findUri(id)) === undefined ? undefined : directory.readBytes(id);
}

/** An unreadable photo file counts as missing, so that it cannot prevent every backup. */
export async function readExportContent(
  database: Database,
  logError: Services['logError'],
): Promise<ArchiveContent> {
  const readPhoto = createPhotoReader(database.replica.photoFiles);
  const { reportLogoDataUri } = await firstValueFrom(database.deviceSettings.observe());
  return {
    records: await readExportRecords(database),
    reportLogoDataUri,
    readPhoto: (id) =>
      readPhoto(id).catch((error: unknown) => {
        logError(error);
        return undefined;
      }),
  };
}
