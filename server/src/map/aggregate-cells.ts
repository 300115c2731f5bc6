import type { CellSizeM } from '@well/domain/map';
import { computeCellValues } from './cell-values.ts';
import { getGridCell } from './grid.ts';
import type { Contribution } from './read-contributions.ts';
import type { CellRow } from './tables.ts';

function aggregateOnGrid(contributions: Contribution[], cellSizeM: CellSizeM) {
  const wellsByCell = Map.groupBy(contributions, (well) => getGridCell(well, cellSizeM).cellId);
  const cells: CellRow[] = [];
  const unpublishedGroups: Contribution[][] = [];
  for (const wells of wellsByCell.values()) {
    const values = computeCellValues(wells);
    if (values && wells[0]) cells.push({ ...getGridCell(wells[0], cellSizeM), ...values });
    else unpublishedGroups.push(wells);
  }
  return { cells, unpublishedWells: unpublishedGroups.flat() };
}

/** A well counts in at most one cell, so subtracting overlapping cells reveals nothing. */
export function aggregateCells(contributions: Contribution[]): CellRow[] {
  const { cells, unpublishedWells } = aggregateOnGrid(contributions, 500);
  return [...cells, ...aggregateOnGrid(unpublishedWells, 8000).cells];
}
