import type { MapCell, WellValues } from '@well/domain/map';
import { meanBy, median } from 'es-toolkit/math';
import type { Contribution } from './read-contributions.ts';
import type { CellValues } from './tables.ts';

const MIN_OWNER_COUNT = 3;
const DEPTH_STEP_M = 5;

/** Returns the median of the owners' medians, or null if too few owners have the field. */
function computeOwnerMedian(
  wellsByOwner: Contribution[][],
  field: Exclude<keyof WellValues, 'hasWarning'>,
): number | null {
  const ownerMedians = wellsByOwner
    .map((wells) => wells.map(({ values }) => values[field]).filter((value) => value !== undefined))
    .filter((values) => values.length > 0)
    .map(median);
  return ownerMedians.length >= MIN_OWNER_COUNT ? median(ownerMedians) : null;
}

/** Each owner has the same weight. A share of 0 or 1 would disclose the state of every well. */
function computeWarningShare(wellsByOwner: Contribution[][]): MapCell['warningShare'] {
  const share = meanBy(wellsByOwner, (wells) =>
    meanBy(wells, ({ values }) => Number(values.hasWarning)),
  );
  const quarterCount = Math.round(share * 4);
  if (quarterCount <= 1) return 0.25;
  return quarterCount === 2 ? 0.5 : 0.75;
}

/** Returns the rounded values of one cell, or undefined if its wells have too few owners. */
export function computeCellValues(wells: Contribution[]): CellValues | undefined {
  const wellsByOwner = [...Map.groupBy(wells, ({ ownerKey }) => ownerKey).values()];
  // Every well has a depth, so this is also the threshold of the cell.
  const depthM = computeOwnerMedian(wellsByOwner, 'depthM');
  if (depthM === null) return undefined;

  const staticM = computeOwnerMedian(wellsByOwner, 'staticM');
  const trendMPerYear = computeOwnerMedian(wellsByOwner, 'trendMPerYear');
  return {
    count: wells.length,
    medianStaticM: staticM === null ? null : Math.round(staticM),
    medianDepthM: Math.max(1, Math.round(depthM / DEPTH_STEP_M)) * DEPTH_STEP_M,
    trendMPerYear: trendMPerYear === null ? null : Math.round(trendMPerYear * 10) / 10,
    warningShare: computeWarningShare(wellsByOwner),
  };
}
