import type { RecordMetadata } from '@well/domain/records';
import { PULL_PAGE_SIZE, type CollectionName, type PullResponse } from '@well/domain/sync';
import type { Database } from '../database/open-database.ts';

type PullPage = Omit<PullResponse, 'epoch' | 'serverTime'>;

/** Returns the first page of the owner's changes whose change timestamp is greater than since. */
export async function pullRecords(
  database: Database,
  ownerId: string,
  collection: CollectionName,
  since: number,
): Promise<PullPage> {
  const rows = await database
    .selectFrom(collection)
    .select(['id', 'changeTimestamp', 'content'])
    .where('ownerId', '=', ownerId)
    .where('changeTimestamp', '>', since)
    .orderBy('changeTimestamp')
    .limit(PULL_PAGE_SIZE + 1)
    .execute();

  const hasMore = rows.length > PULL_PAGE_SIZE;
  const page: PullPage = { records: [], purgedIds: [], nextSince: since, hasMore };
  for (const { id, changeTimestamp, content } of rows.slice(0, PULL_PAGE_SIZE)) {
    if (content === null) page.purgedIds.push(id);
    else page.records.push(JSON.parse(content) as RecordMetadata);
    page.nextSince = changeTimestamp;
  }
  return page;
}
