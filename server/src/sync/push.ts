import type { CollectionName, PushResult } from '@well/domain/sync';
import { sql, type Transaction } from 'kysely';
import type { DatabaseSchema } from '../database/schema.ts';
import type { Services } from '../services.ts';
import { getNextChangeTimestamp } from './change-timestamps.ts';
import { evaluateWrite, type StoredState } from './evaluate-write.ts';
import { validateRecords, type SyncRecord } from './validate-records.ts';

type PushContext = {
  transaction: Transaction<DatabaseSchema>;
  collection: CollectionName;
  ownerId: string;
  currentTimeMs: number;
};

async function readStoredState(
  { transaction, collection, ownerId }: PushContext,
  records: SyncRecord[],
): Promise<StoredState> {
  const recordIds = records.map(({ id }) => id);
  const wellIds = new Set(records.flatMap(({ wellId }) => wellId ?? []));
  const recordRows = await transaction
    .selectFrom(collection)
    .select(['id', 'content'])
    .where('ownerId', '=', ownerId)
    .where('id', 'in', recordIds)
    .execute();
  const wellRows = await transaction
    .selectFrom('wells')
    .select((builder) => ['id', builder('content', 'is', null).as('isPurged')])
    .where('ownerId', '=', ownerId)
    .where('id', 'in', [...wellIds])
    .execute();
  return {
    records: new Map(
      recordRows.map(({ id, content }) => [
        id,
        content === null ? 'purged' : (JSON.parse(content) as SyncRecord),
      ]),
    ),
    wells: new Map(wellRows.map(({ id, isPurged }) => [id, isPurged ? 'purged' : 'stored'])),
  };
}

async function writeRecords(
  { transaction, collection, ownerId, currentTimeMs }: PushContext,
  records: SyncRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const firstTimestamp = await getNextChangeTimestamp(
    transaction,
    collection,
    ownerId,
    currentTimeMs,
  );
  // One JSON parameter avoids compiling six parameters per record. `key` is the array index.
  const rows = sql`
    SELECT ${ownerId}, value ->> 'id', value ->> 'wellId', ${firstTimestamp} + key,
      iif(value ->> 'deleted', ${currentTimeMs}, NULL), value
    FROM json_each(${JSON.stringify(records)})
    WHERE true -- Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  `;
  await transaction
    .insertInto(collection)
    .columns(['ownerId', 'id', 'wellId', 'changeTimestamp', 'deletedAtMs', 'content'])
    .expression(rows)
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'id']).doUpdateSet((builder) => ({
        changeTimestamp: builder.ref('excluded.changeTimestamp'),
        deletedAtMs: builder.ref('excluded.deletedAtMs'),
        content: builder.ref('excluded.content'),
      })),
    )
    .execute();
}

/** Applies values in order, in one transaction. Resolves after the commit, with a result for each. */
export function pushRecords(
  { database, getCurrentTime }: Services,
  ownerId: string,
  collection: CollectionName,
  values: unknown[],
): Promise<PushResult[]> {
  const validations = validateRecords(collection, values);
  const validRecords = validations.flatMap((entry) => ('record' in entry ? entry.record : []));

  return database.transaction().execute(async (transaction) => {
    const context = { transaction, collection, ownerId, currentTimeMs: getCurrentTime().getTime() };
    const state = await readStoredState(context, validRecords);
    const changedRecords = new Map<string, SyncRecord>();
    const results = validations.map((validation): PushResult => {
      if ('errorMessage' in validation) {
        return { status: 'rejected', reason: 'invalid', message: validation.errorMessage };
      }
      const { record } = validation;
      const outcome = evaluateWrite(record, state, context.currentTimeMs);
      if (outcome !== 'write') return outcome;
      // A later value with the same id is compared with this version.
      state.records.set(record.id, record);
      changedRecords.set(record.id, record);
      return { status: 'accepted' };
    });
    await writeRecords(context, [...changedRecords.values()]);
    return results;
  });
}
