import type { DateOrder, ImportOptions, LengthUnit, ValueReference } from '@well/domain/import';
import type { FlowUnit, MeasurementKind, Well } from '@well/domain/records';
import type { DecimalSeparator } from '@well/domain/units';
import type { NumberValue } from '../forms/form-values.ts';
import type { MappedTable } from './columns-step.tsx';

export type Answers = {
  wellName?: string;
  kind?: MeasurementKind;
  meaning?: ValueReference['type'] | 'pressure_head';
  casingTopHeightM: NumberValue;
  casingTopElevationM: NumberValue;
  lengthUnit?: LengthUnit;
  flowUnit?: FlowUnit;
  isDepthNegated?: boolean;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** null is the device's time zone. */
  utcOffset: string | null;
};

/** Fills in only what the file or the well states. The meaning is always the user's answer. */
export function getDefaultAnswers({ mapping, inspection }: MappedTable, well: Well): Answers {
  return {
    kind: mapping.valueColumnIndex === undefined ? 'yield' : inspection.headerKind,
    casingTopHeightM: well.casingTopHeightM ?? null,
    casingTopElevationM: null,
    lengthUnit: inspection.headerLengthUnit,
    flowUnit: inspection.headerFlowUnit,
    dateOrder: inspection.dateOrderQuestion?.provenOrder,
    decimalSeparator: inspection.provenSeparator,
    utcOffset: inspection.headerUtcOffset ?? null,
  };
}

/** Returns the questions that apply, in screen order. */
export function listQuestions(
  { mapping, inspection }: MappedTable,
  { kind, meaning }: Partial<Answers>,
) {
  const hasKindColumn = mapping.kindColumnIndex !== undefined;
  const hasValue = mapping.valueColumnIndex !== undefined;
  const hasFlow = mapping.flowColumnIndex !== undefined && (hasKindColumn || kind === 'yield');
  const isDepth = meaning === 'casing_top' || meaning === 'ground';
  const questions = [
    inspection.wellNames.length > 1 && 'wellName',
    hasValue && 'meaning',
    hasValue && 'lengthUnit',
    isDepth && inspection.negativeText !== undefined && 'isDepthNegated',
    !hasKindColumn && 'kind',
    hasFlow && 'flowUnit',
    inspection.ambiguousText !== undefined && 'decimalSeparator',
    inspection.dateOrderQuestion !== undefined && 'dateOrder',
  ] as const;
  return questions.filter((question) => question !== false);
}

export type Question = ReturnType<typeof listQuestions>[number];

function getReference({
  meaning,
  casingTopHeightM,
  casingTopElevationM,
}: Answers): ValueReference | undefined {
  if (meaning === 'ground' && casingTopHeightM !== null) return { type: meaning, casingTopHeightM };
  if (meaning === 'elevation' && casingTopElevationM !== null)
    return { type: meaning, casingTopElevationM };
  return meaning === 'casing_top' ? { type: meaning } : undefined;
}

export function getImportOptions({ mapping }: MappedTable, answers: Answers): ImportOptions {
  const { meaning, casingTopHeightM, casingTopElevationM, utcOffset, ...choices } = answers;
  return {
    ...choices,
    mapping,
    reference: getReference(answers),
    utcOffset: utcOffset ?? undefined,
  };
}
