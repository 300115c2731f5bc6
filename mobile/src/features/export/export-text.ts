import { ARCHIVE_LIMITS, ArchiveError, type ArchiveErrorReason } from '@well/domain/export';
import { COLLECTION_NAMES, type CollectionName } from '@well/domain/sync';
import { formatCount } from '@well/domain/text';
import type { RestoreResult } from '../../database/archive/restore-content.ts';
import type { Tone } from '../../ui/theme/colors.ts';

export type TaskOutcome = { tone: Tone; title: string; message: string };

const RECORD_NOUNS: Record<CollectionName, string> = {
  wells: 'well',
  measurements: 'measurement',
  serviceEvents: 'service record',
  pumpingTests: 'pumping test',
  photos: 'photo',
  settings: 'setting',
};

const LIMIT_TEXT = `An archive can hold up to ${ARCHIVE_LIMITS.packedByteCount / 1e9} GB, of which ${ARCHIVE_LIMITS.jsonByteCount / 1e6} MB can be log entries.`;

const ARCHIVE_ERROR_TEXTS: Record<ArchiveErrorReason, { title: string; advice: string }> = {
  not_an_archive: {
    title: 'This is not a well archive',
    advice: 'Choose a ZIP file that was saved from the Archive tab of this app.',
  },
  damaged: {
    title: 'This archive is damaged',
    advice: 'Copy or download the file again, or save a new archive on the other phone.',
  },
  newer_format: {
    title: 'This archive needs a newer app',
    advice: 'Update the app, then try again.',
  },
  too_large: { title: 'This file is too large', advice: LIMIT_TEXT },
};

export function describeRestoreError(error: unknown): TaskOutcome {
  if (error instanceof ArchiveError) {
    const { title, advice } = ARCHIVE_ERROR_TEXTS[error.reason];
    return { tone: 'warning', title, message: `Nothing was changed. ${advice}` };
  }
  return {
    tone: 'warning',
    title: 'The restore did not finish',
    message:
      'Nothing is lost. Check that the phone has free storage, then choose the same file again to restore the rest.',
  };
}

export function describeRestoreResult(result: RestoreResult): TaskOutcome {
  const { restoredCounts, skippedCount, photoFileCount, isLogoRestored } = result;
  const counts = {
    ...restoredCounts,
    photos: Math.max(restoredCounts.photos ?? 0, photoFileCount),
  };
  const items = COLLECTION_NAMES.flatMap((name) =>
    counts[name] ? [formatCount(counts[name], RECORD_NOUNS[name])] : [],
  );
  if (isLogoRestored) items.push('1 logo');
  if (items.length === 0) {
    return {
      tone: 'info',
      title: 'Nothing new to restore',
      message: 'This phone already has everything in the archive, or a newer version of it.',
    };
  }
  const itemsText = items.map((item) => item.replace(' ', '\u00A0')).join(', ');
  const skippedText =
    skippedCount > 0
      ? ` Kept ${formatCount(skippedCount, 'record')} that this phone already had.`
      : '';
  return { tone: 'ok', title: 'Archive restored', message: `${itemsText}.${skippedText}` };
}

export function describeExportError(error: unknown): TaskOutcome {
  const message =
    error instanceof ArchiveError
      ? `${LIMIT_TEXT} Your records exceed that, but you can still export spreadsheets.`
      : 'Your records are safe. Check that the phone has free storage, then try again.';
  return { tone: 'warning', title: 'Could not export', message };
}

export function describeMissingPhotos(photoCount: number): TaskOutcome {
  return {
    tone: 'watch',
    title: `Exported without ${formatCount(photoCount, 'photo')}`,
    message:
      'Everything else is in the archive. If you have an account, let it finish syncing, then export again.',
  };
}
