import { readExportRecords } from '../../../mobile/src/database/archive/export-content.ts';
import type { Database } from '../../../mobile/src/database/types.ts';

/** The result of countRecords after one insertFullWell. */
export const FULL_WELL_COUNTS = {
  wells: 1,
  measurements: 1,
  serviceEvents: 1,
  photos: 1,
  photoFiles: 1,
};

export async function countRecords(database: Database) {
  const { wells, measurements, serviceEvents, photos } = await readExportRecords(database);
  const fileIds = await database.replica.photoFiles.listPhotoIds();
  return {
    wells: wells.length,
    measurements: measurements.length,
    serviceEvents: serviceEvents.length,
    photos: photos.length,
    photoFiles: photos.filter(({ id }) => fileIds.includes(id)).length,
  };
}
