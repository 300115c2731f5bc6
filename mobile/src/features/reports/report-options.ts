import { formatLocalDate } from '@well/domain/records';
import { DEFAULT_SECTION_IDS, type ReportPeriod, type SectionId } from '@well/domain/reports';
import { subMonths } from 'date-fns';

/** A number is a count of months up to today. */
export type PeriodPreset = number | 'all' | 'custom';

export type ReportOptions = {
  format: 'pdf' | 'text';
  periodPreset: PeriodPreset;
  period: ReportPeriod;
  sectionIds: SectionId[];
};

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  format: 'pdf',
  periodPreset: 'all',
  period: {},
  sectionIds: DEFAULT_SECTION_IDS,
};

export function getPresetPeriod(
  preset: PeriodPreset,
  currentPeriod: ReportPeriod,
  now: Date,
): ReportPeriod {
  if (preset === 'custom') return currentPeriod;
  return preset === 'all' ? {} : { startDate: formatLocalDate(subMonths(now, preset)) };
}

export function isPeriodReversed({ startDate, endDate }: ReportPeriod): boolean {
  return startDate !== undefined && endDate !== undefined && startDate > endDate;
}

export function findOptionsError({ period, sectionIds }: ReportOptions): string | undefined {
  if (isPeriodReversed(period)) return 'The period ends before it starts. Change one of its dates.';
  return sectionIds.length === 0 ? 'Turn on at least one section.' : undefined;
}
