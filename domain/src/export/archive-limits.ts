import { sum } from 'd3-array';
import { ArchiveError } from './archive-error.ts';

/** The total size and the entry count keep an archive within ZIP's 32-bit format. */
export const ARCHIVE_LIMITS = {
  packedByteCount: 4_000_000_000,
  unpackedByteCount: 4_000_000_000,
  entryCount: 60_000,
  /** One entry at a time is in memory. */
  entryByteCount: 32_000_000,
  /** All records are in memory together. */
  jsonByteCount: 128_000_000,
};

export type EntrySize = { name: string; byteCount: number };

export function assertWithinLimit(limitName: keyof typeof ARCHIVE_LIMITS, value: number): void {
  const limit = ARCHIVE_LIMITS[limitName];
  if (value > limit) {
    throw new ArchiveError('too_large', `${limitName} must be at most ${limit}, received ${value}`);
  }
}

/** The writer and the reader both call it, so no written archive is too large to restore. */
export function assertEntriesWithinLimits(entries: EntrySize[]): void {
  const jsonEntries = entries.filter(({ name }) => name.endsWith('.json'));
  assertWithinLimit('entryCount', entries.length);
  assertWithinLimit(
    'unpackedByteCount',
    sum(entries, ({ byteCount }) => byteCount),
  );
  assertWithinLimit(
    'jsonByteCount',
    sum(jsonEntries, ({ byteCount }) => byteCount),
  );
  for (const { byteCount } of entries) assertWithinLimit('entryByteCount', byteCount);
}
