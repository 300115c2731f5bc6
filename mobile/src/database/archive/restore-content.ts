import type { ArchiveContent, ProgressListener } from '@well/domain/export';
import type { CollectionName } from '@well/domain/sync';
import { countBy } from 'es-toolkit';
import { firstValueFrom } from 'rxjs';
import type { Database } from '../types.ts';
import { applyRestore } from './apply-restore.ts';
import { planRestore } from './restore-plan.ts';

export type RecordCounts = Partial<Record<CollectionName, number>>;

export type RestoreResult = {
  /** The records that were inserted or updated. */
  restoredCounts: RecordCounts;
  /** The records, other than settings, whose local version is the same or newer. */
  skippedCount: number;
  photoFileCount: number;
  isLogoRestored: boolean;
};

/** The logo has no version, so one that is already on the device wins. */
async function restoreLogo(
  { deviceSettings }: Database,
  reportLogoDataUri?: string,
): Promise<boolean> {
  const stored = await firstValueFrom(deviceSettings.observe());
  if (reportLogoDataUri === undefined || stored.reportLogoDataUri !== undefined) return false;
  await deviceSettings.update({ reportLogoDataUri });
  return true;
}

/** Merges the result of readArchive into database. It deletes nothing and is safe to repeat. */
export async function restoreContent(
  database: Database,
  { records, reportLogoDataUri, readPhoto }: ArchiveContent,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  const { replica } = database;
  const { steps, photoFileCount } = await replica.writeQueue.runTask(async () => {
    const plan = await planRestore(replica, records, { canKeepIds: true });
    return { steps: plan, ...(await applyRestore(replica, plan, readPhoto, onProgress)) };
  });
  const writeSteps = steps.filter(({ action }) => action !== 'skip');
  const skippedSteps = steps.filter(
    ({ action, collectionName }) => action === 'skip' && collectionName !== 'settings',
  );
  return {
    restoredCounts: countBy(writeSteps, ({ collectionName }) => collectionName),
    skippedCount: skippedSteps.length,
    photoFileCount,
    isLogoRestored: await restoreLogo(database, reportLogoDataUri),
  };
}
