import { formatLocalDate, type Well } from '@well/domain/records';
import { computeWellSummary, type WellSummary } from '@well/domain/summary';
import type { Services } from '../platform/services.ts';
import type { Stores } from './collections.ts';
import { findRecordsByWell } from './record-queries.ts';

export type SummaryCache = {
  /** Reads the well's records and bypasses the cache. */
  computeSummary: (well: Well) => Promise<WellSummary>;
  /** Returns the wells whose summary is missing, invalidated or from another local date. */
  findStaleWellIds: () => Promise<string[]>;
  /** Must run in a task of the write queue. */
  invalidateSummaries: (wellIds: string[]) => Promise<void>;
  /** Must run in a task of the write queue. */
  refreshSummaries: (wellIds: string[]) => Promise<void>;
  /** Runs a write to the records of wellIds. Must run in a task of the write queue. */
  writeAndRefresh: (wellIds: string[], writeRecords: () => Promise<void>) => Promise<void>;
};

export function createSummaryCache(
  stores: Stores,
  { getCurrentTime, logError }: Pick<Services, 'getCurrentTime' | 'logError'>,
): SummaryCache {
  function getCurrentDate(): string {
    return formatLocalDate(getCurrentTime());
  }

  async function computeSummary(well: Well): Promise<WellSummary> {
    return computeWellSummary({
      well,
      measurements: await findRecordsByWell(stores.measurements, well.id),
      serviceEvents: await findRecordsByWell(stores.serviceEvents, well.id),
      evaluatedAt: getCurrentTime().toISOString(),
    });
  }

  async function findStaleWellIds(): Promise<string[]> {
    const wells = await stores.wells.findByFields({ isDeleted: false });
    const summaries = await stores.summaries.findByFields({ evaluationDate: getCurrentDate() });
    const currentWellIds = new Set(summaries.map(({ wellId }) => wellId));
    return wells.map(({ id }) => id).filter((id) => !currentWellIds.has(id));
  }

  async function invalidateSummaries(wellIds: string[]): Promise<void> {
    const documents = await stores.summaries.findByIds(wellIds);
    await stores.summaries.writeDocuments(
      documents
        .filter(({ evaluationDate }) => evaluationDate !== null)
        .map((previous) => ({ previous, document: { ...previous, evaluationDate: null } })),
    );
  }

  async function refreshSummaries(wellIds: string[]): Promise<void> {
    const evaluationDate = getCurrentDate();
    const documents = await stores.summaries.findByIds(wellIds);
    const previousByWellId = new Map(documents.map((document) => [document.wellId, document]));
    const writes = [];
    for (const { wellId, record } of await stores.wells.findByIds(wellIds)) {
      const document = { wellId, evaluationDate, summary: await computeSummary(record) };
      writes.push({ previous: previousByWellId.get(wellId), document });
    }
    await stores.summaries.writeDocuments(writes);
  }

  async function writeAndRefresh(wellIds: string[], writeRecords: () => Promise<void>) {
    const uniqueWellIds = [...new Set(wellIds)];
    // RxDB has no transaction across collections. Invalidating first means that a crash after
    // writeRecords leaves a summary that findStaleWellIds reports.
    await invalidateSummaries(uniqueWellIds);
    await writeRecords();
    // The records are on disk. A rejection here would make the user save a duplicate.
    await refreshSummaries(uniqueWellIds).catch(logError);
  }

  return {
    computeSummary,
    findStaleWellIds,
    invalidateSummaries,
    refreshSummaries,
    writeAndRefresh,
  };
}
