import { chunk } from 'es-toolkit';
import { COLLECTION_NAMES } from '../sync/index.ts';
import {
  DEVICE_SETTINGS_PATH,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPagePath,
  getPhotoPath,
  MANIFEST_PATH,
  type ArchiveContent,
  type Manifest,
  type ProgressListener,
} from './archive-format.ts';
import { createZipWriter, type ChunkWriter } from './zip-writer.ts';

/** A page is compressed or validated without yielding, so its size bounds a pause of the UI. */
const PAGE_RECORD_COUNT = 500;

type WriteOptions = { createdAt: Date; writeChunk: ChunkWriter; onProgress?: ProgressListener };

/** missingPhotoCount is the number of photo records that were archived without a file. */
export async function writeArchive(
  { records, reportLogoDataUri, readPhoto }: ArchiveContent,
  { createdAt, writeChunk, onProgress }: WriteOptions,
): Promise<{ missingPhotoCount: number }> {
  const zip = createZipWriter(writeChunk);
  const collections = COLLECTION_NAMES.map((name) => ({
    name,
    pages: chunk(records[name], PAGE_RECORD_COUNT),
  }));
  const stepCount = collections.flatMap(({ pages }) => pages).length + records.photos.length;
  let completedCount = 0;

  for (const { name, pages } of collections) {
    for (const [pageIndex, page] of pages.entries()) {
      await zip.addJson(getPagePath(name, pageIndex), page);
      onProgress?.(++completedCount / stepCount);
    }
  }

  const photoFileIds: string[] = [];
  for (const { id } of records.photos) {
    const bytes = await readPhoto(id);
    if (bytes !== undefined) {
      await zip.addUncompressed(getPhotoPath(id), bytes);
      photoFileIds.push(id);
    }
    onProgress?.(++completedCount / stepCount);
  }

  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: createdAt.toISOString(),
    collections: collections.map(({ name, pages }) => ({ name, pageCount: pages.length })),
    photoFileIds,
  };
  await zip.addJson(DEVICE_SETTINGS_PATH, { reportLogoDataUri });
  await zip.addJson(MANIFEST_PATH, manifest);
  await zip.writeDirectory();
  return { missingPhotoCount: records.photos.length - photoFileIds.length };
}
