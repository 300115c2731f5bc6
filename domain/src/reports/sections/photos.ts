import type { Photo } from '../../records/index.ts';
import type { ReportContext } from '../context.ts';
import { filterByPeriod, type ReportPeriod } from '../period.ts';
import type { Block } from '../types.ts';

/** With REPORT_PHOTO_SIDE_PX, this limits the decoded bitmaps in the web view to 39 MB. */
const MAX_PHOTO_COUNT = 12;
export const REPORT_PHOTO_SIDE_PX = 900;

/** Returns the latest photos of the period. photos must be ordered oldest first. */
export function selectReportPhotos(photos: readonly Photo[], period: ReportPeriod): Photo[] {
  return filterByPeriod(photos, period).slice(-MAX_PHOTO_COUNT);
}

export function createPhotoBlocks({
  photos,
  period,
  photoDataUris,
  formatter,
}: ReportContext): Block[] {
  if (photos.length === 0) return [];
  const shownPhotos = selectReportPhotos(photos, period).map(({ id, takenAt, caption }) => ({
    dataUri: photoDataUris.get(id),
    date: formatter.formatDate(takenAt),
    caption,
  }));
  const blocks: Block[] = [{ type: 'photos', photos: shownPhotos }];
  if (shownPhotos.length < photos.length) {
    const text = `The latest ${shownPhotos.length} of ${photos.length} photos in this period. The others are left out to keep the file small.`;
    blocks.unshift({ type: 'note', text });
  }
  return blocks;
}
