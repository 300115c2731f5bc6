import type { Well } from '@well/domain/records';
import { formatCount } from '@well/domain/text';
import { partition } from 'es-toolkit';
import { hasLocation } from './geography.ts';

/** Includes wells without a location, because adding one later shares them. */
export function countClientWells(wells: Well[]): number {
  return wells.filter((well) => well.clientLabel && !well.excludeFromMap).length;
}

/** Returns "3 wells shared, 1 left out, 2 without a location." */
export function formatSharingCounts(wells: Well[], predicate: 'shared' | 'will be shared'): string {
  const [excludedWells, includedWells] = partition(wells, (well) => well.excludeFromMap === true);
  const sharedCount = includedWells.filter(hasLocation).length;
  const unlocatedCount = includedWells.length - sharedCount;
  const parts = [`${formatCount(sharedCount, 'well')} ${predicate}`];
  if (excludedWells.length > 0) parts.push(`${excludedWells.length} left out`);
  if (unlocatedCount > 0) parts.push(`${unlocatedCount} without a location`);
  return `${parts.join(', ')}.`;
}
