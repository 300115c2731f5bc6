import type { CollectionName } from '@well/domain/sync';
import type { Observable } from 'rxjs';

/** A record that the server refused for good. It stays on the phone until it is edited or deleted. */
export type RejectedRecord = {
  collection: CollectionName;
  id: string;
  wellId?: string;
  message: string;
};

/** A well that another device deleted while this one held unsynced records for it. */
export type OrphanedWell = { wellId: string; name: string; recordCount: number };

export type SyncStatus = {
  /** `failed` waits for the next attempt of the backoff, or for a new sign-in after a 401. */
  activity: 'idle' | 'syncing' | 'offline' | 'failed';
  /** The records with changes that the server has not acknowledged, and photos not yet uploaded. */
  pendingIds: ReadonlySet<string>;
  /** The photos whose latest upload failed. The next sync retries them. */
  failedUploads: ReadonlyMap<string, 'quota_exceeded' | 'other'>;
  rejectedRecords: RejectedRecord[];
  orphanedWells: OrphanedWell[];
  /** The end of the latest complete sync. It survives a restart. */
  lastSyncedAt?: string;
};

export type SyncEngine = {
  /** Emits the current status on subscription, once it is known, and then every change. */
  observeStatus: () => Observable<SyncStatus>;
  /** Starts an attempt at once and resolves when it ends. A failure shows in the status. */
  syncNow: () => Promise<void>;
  /** `keep` restores the well with its records; `discard` accepts the deletion. */
  resolveOrphanedWell: (wellId: string, choice: 'keep' | 'discard') => Promise<void>;
  /** Resolves, without waiting for the network, once the engine no longer uses the database. */
  close: () => Promise<void>;
};
