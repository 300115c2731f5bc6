import { createEmptyRecords } from '@well/domain/export';
import { buildWell, generateSequentialId } from '../../support/factories.ts';

/** Returns the archived records of one well with photoCount photos. */
export function buildPhotoRecords(photoCount: number) {
  const well = buildWell();
  const { id: wellId, updatedAt, writeId } = well;
  const photos = Array.from({ length: photoCount }, () => ({
    id: generateSequentialId(),
    wellId,
    updatedAt,
    writeId,
    deleted: false,
    takenAt: updatedAt,
  }));
  return { ...createEmptyRecords(), wells: [well], photos };
}
