import type { WellListItem } from '../../database/types.ts';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Returns the wells whose name or client contains every word of searchText, ordered by name. */
export function searchWells(items: readonly WellListItem[], searchText: string): WellListItem[] {
  const words = normalizeForSearch(searchText).split(/\s+/);
  return items
    .filter(({ well }) => {
      const text = normalizeForSearch(`${well.name} ${well.clientLabel ?? ''}`);
      return words.every((word) => text.includes(word));
    })
    .sort((first, second) => nameCollator.compare(first.well.name, second.well.name));
}
