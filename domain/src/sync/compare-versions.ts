import type { RecordMetadata } from '../records/index.ts';

type Version = Pick<RecordMetadata, 'updatedAt' | 'writeId'>;

/** Returns a positive number if first wins: by the greater updatedAt, then the greater writeId. */
export function compareVersions(first: Version, second: Version): number {
  const differenceMs = Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
  if (differenceMs !== 0 || first.writeId === second.writeId) return differenceMs;
  return first.writeId > second.writeId ? 1 : -1;
}
