import type { Well } from '@well/domain/records';
import { filter, map, merge, mergeScan, startWith, type Observable } from 'rxjs';
import type { Stores } from './collections.ts';
import type { RecordDocument } from './schemas.ts';
import type { SummaryCache } from './summary-cache.ts';
import type { WellListItem } from './types.ts';

const MAX_CONCURRENT_LOADS = 1;

function observeChangedWellIds(stores: Stores): Observable<string[]> {
  const refreshedSummaries = stores.summaries
    .observeChanges()
    .pipe(map((documents) => documents.filter(({ evaluationDate }) => evaluationDate !== null)));
  return merge(stores.wells.observeChanges(), refreshedSummaries).pipe(
    map((documents) => documents.map(({ wellId }) => wellId)),
    filter((wellIds) => wellIds.length > 0),
  );
}

/**
 * Emits cached summaries, stale ones included. After the first emission it reloads only the wells
 * that changed, and the other items keep their identity.
 */
export function observeCachedWellList(
  stores: Stores,
  { computeSummary }: SummaryCache,
): Observable<WellListItem[]> {
  async function loadItems(wells: RecordDocument<Well>[]): Promise<WellListItem[]> {
    const documents = await stores.summaries.findByIds(wells.map(({ id }) => id));
    const summariesByWellId = new Map(documents.map(({ wellId, summary }) => [wellId, summary]));
    return Promise.all(
      wells.map(async ({ id, record }) => ({
        well: record,
        summary: summariesByWellId.get(id) ?? (await computeSummary(record)),
      })),
    );
  }

  async function loadAllItems(): Promise<WellListItem[]> {
    return loadItems(await stores.wells.findByFields({ isDeleted: false }));
  }

  async function reloadItems(items: WellListItem[], wellIds: string[]): Promise<WellListItem[]> {
    const wells = await stores.wells.findByIds(wellIds);
    const changedItems = await loadItems(wells.filter(({ isDeleted }) => !isDeleted));
    const changedIds = new Set(wellIds);
    return [...items.filter(({ well }) => !changedIds.has(well.id)), ...changedItems];
  }

  return observeChangedWellIds(stores).pipe(
    startWith(null),
    mergeScan<string[] | null, WellListItem[]>(
      (items, wellIds) => (wellIds === null ? loadAllItems() : reloadItems(items, wellIds)),
      [],
      MAX_CONCURRENT_LOADS,
    ),
  );
}
