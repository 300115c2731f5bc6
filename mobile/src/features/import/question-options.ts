import type { DateOrder, TableInspection } from '@well/domain/import';
import type { FlowUnit } from '@well/domain/records';
import { MEASUREMENT_KIND_LABELS } from '@well/domain/text';
import { FLOW_UNIT_DEFINITIONS, parseNumber, type Formatter } from '@well/domain/units';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

export const MEANING_OPTIONS = [
  {
    value: 'casing_top',
    label: 'Depth from the casing top',
    description: 'Measured down from the rim of the pipe',
  },
  {
    value: 'ground',
    label: 'Depth from the ground',
    description: 'Measured down from the land surface',
  },
  {
    value: 'elevation',
    label: 'Elevation',
    description: 'Height above sea level or another datum',
  },
  {
    value: 'pressure_head',
    label: 'Pressure head',
    description: 'Height of the water above a logger',
  },
] as const;

export const LENGTH_UNIT_OPTIONS = (['m', 'cm', 'mm', 'ft', 'in'] as const).map((value) => ({
  value,
  label: value,
}));

export const FLOW_UNIT_OPTIONS = Object.entries(FLOW_UNIT_DEFINITIONS).map(
  ([value, { symbol }]) => ({ value: value as FlowUnit, label: symbol }),
);

export const SIGN_OPTIONS = [
  { value: true, label: 'Minus means down', description: 'Depths are written as negative numbers' },
  {
    value: false,
    label: 'Minus means up, or no reading',
    description: 'Depths are written as positive numbers',
  },
];

export function listKindOptions(hasFlowColumn: boolean) {
  const options = [
    { value: 'static_level', label: MEASUREMENT_KIND_LABELS.static_level },
    { value: 'dynamic_level', label: MEASUREMENT_KIND_LABELS.dynamic_level },
    { value: 'depth', label: 'Well bottom' },
    { value: 'yield', label: MEASUREMENT_KIND_LABELS.yield },
  ] as const;
  return options.filter(({ value }) => hasFlowColumn || value !== 'yield');
}

export function listSeparatorOptions(ambiguousText: string) {
  const separator = ambiguousText.includes(',') ? ',' : '.';
  const otherSeparator = separator === ',' ? '.' : ',';
  return [
    {
      value: separator,
      label: 'A number with decimals',
      description: `About ${Math.round(parseNumber(ambiguousText, separator))}`,
    },
    {
      value: otherSeparator,
      label: 'A number in the thousands',
      description: `Exactly ${parseNumber(ambiguousText, otherSeparator)}`,
    },
  ] as const;
}

export function listDateOrderOptions({ dateOrderQuestion }: TableInspection, formatter: Formatter) {
  return (dateOrderQuestion?.choices ?? []).map(({ order, date }) => ({
    value: order,
    label: DATE_ORDER_LABELS[order],
    description: date === undefined ? 'Fits other rows only' : formatter.formatDate(date),
  }));
}

export function listTimeZoneOptions({ headerUtcOffset = '+00:00' }: TableInspection) {
  return [
    { value: null, label: 'As on this phone' },
    { value: headerUtcOffset, label: `UTC${headerUtcOffset.replace('+00:00', '')}` },
  ];
}
