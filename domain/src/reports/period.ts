import { getLocalDate } from '../records/index.ts';

/** Inclusive dates in the form YYYY-MM-DD. An absent date leaves that end unbounded. */
export type ReportPeriod = { startDate?: string; endDate?: string };

type DatedRecord = { takenAt: string } | { occurredAt: string } | { startedAt: string };

export function getTimestamp(record: DatedRecord): string {
  if ('startedAt' in record) return record.startedAt;
  return 'takenAt' in record ? record.takenAt : record.occurredAt;
}

/** Compares the date at the site, which is the date that the report prints. */
export function filterByPeriod<Item extends DatedRecord>(
  records: readonly Item[],
  { startDate, endDate }: ReportPeriod,
): Item[] {
  return records.filter((record) => {
    const date = getLocalDate(getTimestamp(record));
    return date >= (startDate ?? date) && date <= (endDate ?? date);
  });
}
