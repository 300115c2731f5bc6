import type { RecordMetadata, Settings } from '../records/index.ts';

/** In push order: a well precedes the records that refer to it. */
export const COLLECTION_NAMES = [
  'wells',
  'measurements',
  'serviceEvents',
  'pumpingTests',
  'photos',
  'settings',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export const MAX_PUSH_RECORD_COUNT = 500;
export const PULL_PAGE_SIZE = 1000;
/** The server rejects a record whose updatedAt is further ahead of its own clock. */
export const MAX_CLOCK_LEAD_MS = 5 * 60_000;

/** Each setting is its own record, so a stale device cannot revert a field that it did not change. */
export type SettingRecord = RecordMetadata & {
  id: keyof Settings;
  value?: Settings[keyof Settings];
};

/** The body of POST /sync/push. */
export type PushRequest = { collection: CollectionName; records: RecordMetadata[] };

export type PushResult =
  /** Also the result for a repeated write, so that a lost response is safe to retry. */
  | { status: 'accepted' }
  /** The server keeps its own version, which is newer. */
  | { status: 'conflict'; record: RecordMetadata }
  /** The id, or the id of its well, was deleted and erased. It can never be written again. */
  | { status: 'purged' }
  /** Only `invalid` is final. The others succeed after a new updatedAt, or once the well exists. */
  | {
      status: 'rejected';
      reason: 'invalid' | 'future_timestamp' | 'unknown_well';
      message: string;
    };

type SyncResponse = {
  /** Changes when a backup is restored. A client must then push and pull everything again. */
  epoch: string;
  serverTime: string;
};

/** results has one entry per pushed record, in the same order. */
export type PushResponse = SyncResponse & { results: PushResult[] };

/** The response of GET /sync/pull?collection=&since=. A client starts with since=0. */
export type PullResponse = SyncResponse & {
  records: RecordMetadata[];
  /** The records whose content was erased after `since`. */
  purgedIds: string[];
  /** The server's change timestamp of the last entry, which the client echoes as `since`. */
  nextSince: number;
  hasMore: boolean;
};
