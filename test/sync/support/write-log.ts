import type { RecordMetadata } from '@well/domain/records';

type LoggedWrite = {
  record: RecordMetadata;
  deviceIndex: number;
  /** `unknown` once the device's clock has changed between the write and its next complete sync. */
  timeState: 'unsynced' | 'known' | 'unknown';
};

/** The oracle: every user write in its true order, without any use of updatedAt. */
export function createWriteLog() {
  const writes: LoggedWrite[] = [];
  const replacedWriteIds = new Set<string>();

  return {
    addWrite(deviceIndex: number, record: RecordMetadata, previous?: RecordMetadata) {
      writes.push({ record, deviceIndex, timeState: 'unsynced' });
      if (previous) replacedWriteIds.add(previous.writeId);
    },
    settleWrites(deviceIndex: number, timeState: 'known' | 'unknown') {
      for (const write of writes) {
        if (write.deviceIndex === deviceIndex && write.timeState === 'unsynced') {
          write.timeState = timeState;
        }
      }
    },
    listRecords: () => writes.map(({ record }) => record),
    hasDeletion: (id: string) => writes.some(({ record }) => record.id === id && record.deleted),
    /** The last write must win. Only one of unknown time may, too, unless a user has replaced it. */
    listAllowedWriteIds(id: string): string[] {
      const recordWrites = writes.filter(({ record }) => record.id === id);
      const lastKnownWrite = recordWrites.findLast(({ timeState }) => timeState !== 'unknown');
      return recordWrites
        .filter((write) => write === lastKnownWrite || write.timeState === 'unknown')
        .map(({ record }) => record.writeId)
        .filter((writeId) => !replacedWriteIds.has(writeId));
    },
  };
}
