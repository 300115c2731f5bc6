import { getValueRange, isInRange, LIMITS, type MeasurementKind } from '../records/index.ts';
import { convertToStorage, FLOW_UNIT_DEFINITIONS, removeFloatError } from '../units/index.ts';
import { getCell, listFilledCells } from './cells.ts';
import { FLOW_UNIT_KEYWORDS, LENGTH_UNIT_KEYWORDS, matchKeyword } from './keywords.ts';
import { parseCellNumber, splitUnitSuffix } from './number-cell.ts';
import { RowError } from './row-error.ts';
import type { ImportOptions, LengthUnit, ValueReference } from './types.ts';

const METRES_PER_UNIT: Record<LengthUnit, number> = {
  m: 1,
  cm: 0.01,
  mm: 0.001,
  ft: 0.3048,
  in: 0.0254,
};

/** Returns the cell's number, and the units that its suffix and the unit column state. */
function readNumber(
  row: readonly string[],
  columnIndex: number | undefined,
  options: ImportOptions,
) {
  const { mapping } = options;
  const cell = getCell(row, columnIndex);
  const { numberText, unitText } = splitUnitSuffix(cell);
  const value = parseCellNumber(numberText, options.decimalSeparator);
  if (Number.isNaN(value)) throw new RowError('invalid_number', cell);
  const hasUnitColumn = columnIndex === (mapping.valueColumnIndex ?? mapping.flowColumnIndex);
  const unitCell = hasUnitColumn ? getCell(row, mapping.unitColumnIndex) : '';
  return { value, statedUnits: listFilledCells([unitText, unitCell]) };
}

function assertUnit(statedUnits: string[], expectedUnit: string, keywords: Record<string, RegExp>) {
  const otherUnit = statedUnits.find((text) => matchKeyword(text, keywords) !== expectedUnit);
  if (otherUnit !== undefined) throw new RowError('unit_mismatch', otherUnit);
}

function convertToCasingDepthM(lengthM: number, reference: ValueReference, isDepthNegated = false) {
  if (reference.type === 'elevation') return reference.casingTopElevationM - lengthM;
  const casingTopHeightM = reference.type === 'ground' ? reference.casingTopHeightM : 0;
  return casingTopHeightM + (isDepthNegated ? -lengthM : lengthM);
}

/** Returns the value column as a depth below the top of the casing. */
export function readDepthM(
  row: readonly string[],
  kind: MeasurementKind,
  options: ImportOptions,
): number {
  const { mapping, lengthUnit, reference } = options;
  const cell = getCell(row, mapping.valueColumnIndex);
  if (cell === '' || !lengthUnit || !reference) throw new RowError('missing_value');
  const { value, statedUnits } = readNumber(row, mapping.valueColumnIndex, options);
  assertUnit(statedUnits, lengthUnit, LENGTH_UNIT_KEYWORDS);
  const lengthM = removeFloatError(value * METRES_PER_UNIT[lengthUnit]);
  const depthM = removeFloatError(
    convertToCasingDepthM(lengthM, reference, options.isDepthNegated),
  );
  if (depthM < 0) throw new RowError('above_casing_top', cell);
  if (!isInRange(depthM, getValueRange(kind))) throw new RowError('out_of_range', cell);
  return depthM;
}

export function readFlowM3h(row: readonly string[], options: ImportOptions): number {
  const { mapping, flowUnit } = options;
  const cell = getCell(row, mapping.flowColumnIndex);
  if (cell === '' || !flowUnit) throw new RowError('missing_flow');
  const { value, statedUnits } = readNumber(row, mapping.flowColumnIndex, options);
  assertUnit(statedUnits, flowUnit, FLOW_UNIT_KEYWORDS);
  const flowM3h = convertToStorage(value, FLOW_UNIT_DEFINITIONS[flowUnit]);
  if (!isInRange(flowM3h, LIMITS.flowM3h)) throw new RowError('out_of_range', cell);
  return flowM3h;
}
