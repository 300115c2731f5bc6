import type { RecordMetadata } from '@well/domain/records';
import type { Services } from '../platform/services.ts';
import type { RecordDocument, WriteTiming } from './schemas.ts';
import type { SyncProgressStore } from './sync-progress.ts';

export type RecordClock = {
  /** Returns the version of a local write that replaces previous. */
  stampWrite: (previous?: RecordDocument) => {
    version: Pick<RecordMetadata, 'updatedAt' | 'writeId'>;
    writeTiming: WriteTiming;
  };
};

export function createRecordClock(
  syncProgress: SyncProgressStore,
  { getCurrentTime, generateId }: Pick<Services, 'getCurrentTime' | 'generateId'>,
): RecordClock {
  return {
    stampWrite(previous) {
      const { clock } = syncProgress.getProgress();
      const deviceTimeMs = getCurrentTime().getTime();
      const estimatedTimeMs = deviceTimeMs + (clock?.offsetMs ?? 0);
      const previousTimeMs = previous === undefined ? 0 : Date.parse(previous.record.updatedAt);
      // The updatedAt of an unacknowledged write may be in the future, so it is no lower bound.
      const previousMinTimeMs = previous?.writeTiming?.minTimeMs ?? previousTimeMs;
      return {
        version: {
          // updatedAt must increase even when the device clock has been set back.
          updatedAt: new Date(Math.max(estimatedTimeMs, previousTimeMs + 1)).toISOString(),
          writeId: generateId(),
        },
        writeTiming: {
          deviceTimeMs,
          minTimeMs: Math.max(previousMinTimeMs, clock?.serverTimeMs ?? 0) + 1,
          isClockUnverified: clock === undefined || estimatedTimeMs < clock.serverTimeMs,
        },
      };
    },
  };
}
