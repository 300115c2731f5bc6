import type { MapCell } from '@well/domain/map';
import type { GridCell } from './grid.ts';

export type CellValues = Omit<MapCell, keyof GridCell | 'bounds' | 'updatedAt'>;
export type CellRow = GridCell & CellValues;

export type MapTables = {
  mapCells: CellRow & { generation: number };
  /** Holds at most one row, which names the only generation of mapCells that is served. */
  mapPublication: { generation: number; publishedAt: string };
};
