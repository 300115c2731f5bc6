import type { Photo } from '@well/domain/records';
import type { Formatter } from '@well/domain/units';

/** Returns the screen reader label of a photo. */
export function describePhoto({ caption, takenAt }: Photo, formatter: Formatter): string {
  const label = `Photo from ${formatter.formatDate(takenAt)}`;
  return caption === undefined ? label : `${label}: ${caption}`;
}
