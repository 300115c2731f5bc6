import type { Kysely } from 'kysely';
import { createRecordTable } from './0003-create-records.ts';

export async function createPumpingTests(database: Kysely<unknown>): Promise<void> {
  await createRecordTable(database, 'pumpingTests', { belongsToWell: true });
}
