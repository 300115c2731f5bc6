import { compareBySeverity } from '@well/domain/diagnostics';
import type { WellOrder } from '@well/domain/summary';
import { deburr } from 'es-toolkit/string';
import type { WellListItem } from '../../database/types.ts';

type Comparator = (first: WellListItem, second: WellListItem) => number;

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** A well without measurements counts as measured before any other. */
function getLastMeasuredMs({ summary: { lastMeasuredAt } }: WellListItem): number {
  return lastMeasuredAt === undefined ? Number.MIN_SAFE_INTEGER : Date.parse(lastMeasuredAt);
}

const COMPARATORS: Record<WellOrder, Comparator> = {
  severity: (first, second) =>
    compareBySeverity(first.summary.mostSevereDiagnosis, second.summary.mostSevereDiagnosis),
  lastMeasured: (first, second) => getLastMeasuredMs(second) - getLastMeasuredMs(first),
  name: (first, second) => nameCollator.compare(first.well.name, second.well.name),
};

/** Removes case and accents. NFD covers non-Latin scripts; deburr also maps letters such as ø. */
function normalizeForSearch(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase().replaceAll('’', "'");
}

/** Returns the wells whose name or client contains every word of searchText. Names break ties. */
export function searchWells(
  items: readonly WellListItem[],
  searchText: string,
  order: WellOrder = 'name',
): WellListItem[] {
  const words = normalizeForSearch(searchText).split(/\s+/).filter(Boolean);
  return items
    .filter(({ well }) =>
      words.every((word) =>
        normalizeForSearch(`${well.name} ${well.clientLabel ?? ''}`).includes(word),
      ),
    )
    .sort((first, second) => COMPARATORS[order](first, second) || COMPARATORS.name(first, second));
}
