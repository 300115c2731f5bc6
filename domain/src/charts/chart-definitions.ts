import type { ChartKind, SeriesKind } from './types.ts';
import type { MissingInput } from '../diagnostics/index.ts';
import type { Quantity } from '../units/index.ts';

export const MIN_POINT_COUNT = 2;

type ChartDefinition = {
  title: string;
  quantity: Quantity;
  isDownward: boolean;
  height: number;
  /** The measurement that adds a point. */
  input: MissingInput;
  emptyHint: string;
};

export const CHART_DEFINITIONS: Record<ChartKind, ChartDefinition> = {
  levels: {
    title: 'Depth to water',
    quantity: 'length',
    isDownward: true,
    height: 230,
    input: 'static_level',
    emptyHint: 'The chart starts with two level readings.',
  },
  specificYield: {
    title: 'Specific yield',
    quantity: 'specificYield',
    isDownward: false,
    height: 160,
    input: 'yield',
    emptyHint:
      'The chart starts with two yield tests. Each needs a dynamic level, and a static level from the week before it.',
  },
  totalDepth: {
    title: 'Total depth',
    quantity: 'length',
    isDownward: true,
    height: 160,
    input: 'depth',
    emptyHint: 'The chart starts with two measurements to the bottom of the well.',
  },
};

export const SERIES_STYLES = {
  static_level: { label: 'Static', color: 'water' },
  dynamic_level: { label: 'Dynamic', color: 'dynamicSeries' },
  specific_yield: { label: 'Specific yield', color: 'yieldSeries' },
  depth: { label: 'Depth', color: 'silt' },
} as const satisfies Record<SeriesKind, { label: string; color: string }>;

/** Marks have a time but no value. Each path is centred on the origin. */
export const MARK_STYLES = {
  dry: { label: 'Dry', color: 'warning', path: 'M-5 -4H5L0 5Z' },
  flowing: { label: 'Flowing', color: 'primary', path: 'M-5 4H5L0 -5Z' },
  service: { label: 'Service', color: 'textMuted', path: 'M0 -5L5 0L0 5L-5 0Z' },
} as const;

export type MarkKind = keyof typeof MARK_STYLES;

export const THRESHOLD_LABELS = { watch: 'Watch', warning: 'Warning' };
/** The patterns differ, so that the key identifies a line without its colour. */
export const THRESHOLD_DASHES = { watch: '2 3', warning: '9 4' };
