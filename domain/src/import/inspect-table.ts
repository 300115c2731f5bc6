import type { FlowUnit, MeasurementKind } from '../records/index.ts';
import { getCell, listFilledCells } from './cells.ts';
import { inspectDates, type DateOrderQuestion } from './inspect-dates.ts';
import { inspectNumbers, type NumberInspection } from './inspect-numbers.ts';
import {
  FLOW_UNIT_KEYWORDS,
  KIND_KEYWORDS,
  LENGTH_UNIT_KEYWORDS,
  matchKeyword,
} from './keywords.ts';
import { findHeaderUtcOffset } from './time-cell.ts';
import type { ColumnMapping, LengthUnit, Table } from './types.ts';

const PRESSURE_HEADER = /pressure|\bhead\b|kpa|psi|mbar|h2o|water column/i;
const LOGGER_PREAMBLE = /logger|serial.?n|transducer|offset:/i;

/** What the mapped columns state, and what they leave for the user to answer. */
export type TableInspection = NumberInspection & {
  wellNames: string[];
  dateOrderQuestion: DateOrderQuestion | undefined;
  headerKind: MeasurementKind | undefined;
  headerLengthUnit: LengthUnit | undefined;
  headerFlowUnit: FlowUnit | undefined;
  headerUtcOffset: string | undefined;
  isPressureSuspected: boolean;
};

export async function inspectTable(
  { headers, preamble, rows }: Table,
  mapping: ColumnMapping,
  now: Date,
): Promise<TableInspection> {
  function listCells(columnIndex: number | undefined): string[] {
    return columnIndex === undefined
      ? []
      : listFilledCells(rows.map((row) => getCell(row, columnIndex)));
  }

  const valueHeader = getCell(headers, mapping.valueColumnIndex);
  const headerKind = matchKeyword(valueHeader, KIND_KEYWORDS);
  const isLoggerFile = preamble.some((line) => LOGGER_PREAMBLE.test(line));
  return {
    ...(await inspectNumbers(
      listCells(mapping.valueColumnIndex).concat(listCells(mapping.flowColumnIndex)),
    )),
    wellNames: [...new Set(listCells(mapping.wellColumnIndex))],
    dateOrderQuestion: await inspectDates(listCells(mapping.dateColumnIndex), now.getFullYear()),
    // A column named "Depth" more often holds the depth to water than the depth of the well.
    headerKind: headerKind === 'depth' ? undefined : headerKind,
    headerLengthUnit: matchKeyword(valueHeader, LENGTH_UNIT_KEYWORDS),
    headerFlowUnit: matchKeyword(getCell(headers, mapping.flowColumnIndex), FLOW_UNIT_KEYWORDS),
    headerUtcOffset:
      findHeaderUtcOffset(getCell(headers, mapping.timeColumnIndex)) ??
      findHeaderUtcOffset(getCell(headers, mapping.dateColumnIndex)),
    isPressureSuspected:
      PRESSURE_HEADER.test(valueHeader) || (isLoggerFile && !/depth to/i.test(valueHeader)),
  };
}
