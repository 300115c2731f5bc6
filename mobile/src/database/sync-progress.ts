import type { DocumentStore } from './document-store.ts';
import type { SyncProgress, SyncProgressDocument } from './schemas.ts';

const PROGRESS_ID = 'progress';

export type SyncProgressStore = {
  getProgress: () => SyncProgress;
  /** Must run in a task of the write queue. */
  updateProgress: (changes: SyncProgress) => Promise<void>;
};

export async function loadSyncProgress(
  store: DocumentStore<SyncProgressDocument>,
): Promise<SyncProgressStore> {
  const [initialDocument] = await store.findByIds([PROGRESS_ID]);
  let storedProgress = initialDocument?.progress ?? {};
  return {
    getProgress: () => storedProgress,
    async updateProgress(changes) {
      const [previous] = await store.findByIds([PROGRESS_ID]);
      const progress = { ...storedProgress, ...changes };
      await store.writeDocuments([{ previous, document: { id: PROGRESS_ID, progress } }]);
      storedProgress = progress;
    },
  };
}
