import type { Well } from '../records/index.ts';
import { getCell } from './cells.ts';
import { forEachInChunks, type ProgressListener } from './chunks.ts';
import { createDuplicateIndex } from './duplicate-index.ts';
import { assertAligned, readMeasurement } from './read-measurement.ts';
import { RowError, type RowErrorReason } from './row-error.ts';
import type { ImportedMeasurement, ImportOptions, Table } from './types.ts';

export type AcceptedRow = {
  rowNumber: number;
  cells: string[];
  measurement: ImportedMeasurement;
  /** Such a row needs the user's confirmation. */
  isBelowBottom: boolean;
};

export type RejectedRow = { rowNumber: number; reason: RowErrorReason; cellText: string };

/** Each data row is in exactly one of these lists and counts. */
export type ImportPlan = {
  acceptedRows: AcceptedRow[];
  rejectedRows: RejectedRow[];
  duplicateCount: number;
  otherWellRowCount: number;
};

type ImportTarget = {
  well: Pick<Well, 'totalDepthM'>;
  measurements: readonly ImportedMeasurement[];
  now: Date;
};

/** Converts every row of table, and stores nothing. */
export async function planImport(
  table: Table,
  options: ImportOptions,
  { well, measurements, now }: ImportTarget,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    acceptedRows: [],
    rejectedRows: [],
    duplicateCount: 0,
    otherWellRowCount: 0,
  };
  const duplicateIndex = await createDuplicateIndex(measurements);

  function addRow(cells: string[], rowNumber: number): void {
    assertAligned(cells, table.expectedCellCount, options.mapping);
    const wellName = getCell(cells, options.mapping.wellColumnIndex);
    if (options.wellName !== undefined && wellName !== options.wellName) {
      if (wellName === '') throw new RowError('missing_well');
      plan.otherWellRowCount++;
      return;
    }
    const measurement = readMeasurement(cells, options, now);
    if (!duplicateIndex.addIfAbsent(measurement)) {
      plan.duplicateCount++;
      return;
    }
    const isBelowBottom = (measurement.valueM ?? 0) > well.totalDepthM;
    plan.acceptedRows.push({ rowNumber, cells, measurement, isBelowBottom });
  }

  function visitRow(rowNumber: number, index: number): void {
    try {
      addRow(table.rows[index] ?? [], rowNumber);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      plan.rejectedRows.push({ rowNumber, reason: error.reason, cellText: error.cellText });
    }
  }

  await forEachInChunks(table.rowNumbers, visitRow, onProgress);
  return plan;
}
