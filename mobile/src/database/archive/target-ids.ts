import type { ArchivedRecord } from '@well/domain/export';
import { groupBy } from 'es-toolkit';
import type { RecordDocument } from '../schemas.ts';

/** The leading hex digits that a successor id changes. The suffix keeps 106 random bits. */
const COUNTER_LENGTH = 4;

function getSuffix(id: string): string {
  return id.slice(COUNTER_LENGTH);
}

/** Unlike a hash, it leaves a successor recognizable after its predecessors have been purged. */
function getSuccessorId(id: string): string {
  const counter = (parseInt(id.slice(0, COUNTER_LENGTH), 16) + 1) % 16 ** COUNTER_LENGTH;
  return counter.toString(16).padStart(COUNTER_LENGTH, '0') + getSuffix(id);
}

/**
 * Maps the id of each record to the id under which to store it: that of its visible local copy,
 * or else the first unused one among its own id and the successors. wellId must be the local one.
 */
export function resolveTargetIds(
  records: ArchivedRecord[],
  localDocuments: RecordDocument[],
  canKeepIds: boolean,
): Map<string, string> {
  const localIds = new Set(localDocuments.map(({ id }) => id));
  const documentsBySuffix = groupBy(localDocuments, ({ id }) => getSuffix(id));
  // records may hold both a record and its successor, which must not share a target.
  const reservedIds = new Set(records.map(({ id }) => id));

  function resolveTargetId(record: ArchivedRecord): string {
    const isAvailable = (id: string) => (id === record.id ? canKeepIds : !reservedIds.has(id));
    const copies = (documentsBySuffix[getSuffix(record.id)] ?? [])
      .filter(({ id, isDeleted }) => !isDeleted && isAvailable(id))
      .filter(({ wellId }) => record.wellId === undefined || wellId === record.wellId);
    const copy = copies.find(({ id }) => id === record.id) ?? copies[0];
    if (copy !== undefined) return copy.id;

    let targetId = record.id;
    while (localIds.has(targetId) || !isAvailable(targetId)) targetId = getSuccessorId(targetId);
    return targetId;
  }

  const targetIds = new Map<string, string>();
  for (const record of records) {
    const targetId = resolveTargetId(record);
    reservedIds.add(targetId);
    targetIds.set(record.id, targetId);
  }
  return targetIds;
}
