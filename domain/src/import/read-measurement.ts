import {
  hasWaterSurface,
  isLevelKind,
  MAX_NOTE_LENGTH,
  type LevelStatus,
  type MeasurementKind,
} from '../records/index.ts';
import { getCell, listFilledCells } from './cells.ts';
import {
  CONFIDENCE_KEYWORDS,
  KIND_KEYWORDS,
  matchKeyword,
  METHOD_KEYWORDS,
  STATUS_KEYWORDS,
} from './keywords.ts';
import { readDepthM, readFlowM3h } from './read-quantities.ts';
import { readTimestamp } from './read-timestamp.ts';
import { RowError } from './row-error.ts';
import type { ColumnMapping, ImportedMeasurement, ImportOptions } from './types.ts';

/** Detects an unquoted decimal comma in a comma-separated row, which would read "12,5" as 12. */
export function assertAligned(
  row: readonly string[],
  expectedCellCount: number | undefined,
  mapping: ColumnMapping,
): void {
  if (expectedCellCount === undefined || row.length <= expectedCellCount) return;
  const hasSplitNumber = [mapping.valueColumnIndex, mapping.flowColumnIndex].some(
    (index) => index !== undefined && /^-?\d+,\d+$/.test(row.slice(index, index + 2).join()),
  );
  if (hasSplitNumber || listFilledCells(row.slice(expectedCellCount)).length > 0) {
    throw new RowError('misaligned_cells');
  }
}

function readLevelStatus(row: readonly string[], mapping: ColumnMapping): LevelStatus | undefined {
  const valueStatus = matchKeyword(getCell(row, mapping.valueColumnIndex), STATUS_KEYWORDS);
  if (valueStatus === 'dry' || valueStatus === 'flowing') return valueStatus;
  if (mapping.statusColumnIndex === mapping.kindColumnIndex) return undefined;
  const statusCell = getCell(row, mapping.statusColumnIndex);
  const status = matchKeyword(statusCell, STATUS_KEYWORDS);
  // An unknown status may mean that the pump ran, so the row is not read as an ordinary level.
  if (status === undefined) throw new RowError('unknown_status', statusCell);
  return status === 'normal' ? undefined : status;
}

function readValues(
  row: readonly string[],
  kind: MeasurementKind,
  options: ImportOptions,
): Pick<ImportedMeasurement, 'valueM' | 'flowM3h' | 'levelStatus'> {
  const { mapping } = options;
  if (kind === 'yield') {
    const flowM3h = readFlowM3h(row, options);
    const hasLevel =
      mapping.valueColumnIndex !== mapping.flowColumnIndex &&
      getCell(row, mapping.valueColumnIndex) !== '';
    return { flowM3h, valueM: hasLevel ? readDepthM(row, kind, options) : undefined };
  }
  const levelStatus = isLevelKind(kind) ? readLevelStatus(row, mapping) : undefined;
  return {
    levelStatus,
    valueM: hasWaterSurface(levelStatus) ? readDepthM(row, kind, options) : undefined,
  };
}

/** Throws a RowError for the first cell that cannot be read. */
export function readMeasurement(
  row: readonly string[],
  options: ImportOptions,
  now: Date,
): ImportedMeasurement {
  const { mapping } = options;
  const takenAt = readTimestamp(row, options, now);

  const kindCell = getCell(row, mapping.kindColumnIndex);
  const kind =
    mapping.kindColumnIndex === undefined ? options.kind : matchKeyword(kindCell, KIND_KEYWORDS);
  if (kind === undefined) throw new RowError('unknown_kind', kindCell);

  const confidenceCell = getCell(row, mapping.confidenceColumnIndex);
  const confidence = matchKeyword(confidenceCell, CONFIDENCE_KEYWORDS);
  if (confidence === undefined) throw new RowError('unknown_confidence', confidenceCell);

  return {
    kind,
    takenAt,
    ...readValues(row, kind, options),
    method: matchKeyword(getCell(row, mapping.methodColumnIndex), METHOD_KEYWORDS) ?? 'manual',
    confidence,
    turbid: /^(yes|y|true|1|x|cloudy)$/i.test(getCell(row, mapping.turbidColumnIndex)),
    note: getCell(row, mapping.noteColumnIndex).slice(0, MAX_NOTE_LENGTH) || undefined,
  };
}
