import type { Chart } from './types.ts';
import type { Formatter } from '../units/index.ts';
import { scaleLinear } from 'd3-scale';
import { millisecondsInWeek } from 'date-fns/constants';
import { CHART_DEFINITIONS } from './chart-definitions.ts';
import { listTimeTicks } from './time-ticks.ts';

/** Marks get a row outside the value axis, so that they do not read as a value. */
export const MARK_ROW_HEIGHT = 18;
const MARGIN = { top: 8, bottom: 24 };
/** Keeps the first and last point, and their selection ring, inside the plot. */
const HORIZONTAL_INSET = 8;
const DIGIT_WIDTH = 7.5;
const TIME_LABEL_WIDTH = 52;
const VALUE_TICK_SPACING = 50;
/** Leaves room for the label of a threshold at either end of the value axis. */
const VALUE_PADDING_RATIO = 0.1;
/** As a share of the largest value. Keeps the scatter of a steady series from filling the plot. */
const MIN_VALUE_PADDING_RATIO = 0.01;
/** In display units, which have two decimals. */
const MIN_VALUE_PADDING = 0.02;

export type ChartLayout = ReturnType<typeof createChartLayout>;

function getValueDomain({ series, thresholds }: Chart, unitScale: number): number[] {
  const values = [...series.flatMap(({ points }) => points), ...thresholds].map(
    ({ value }) => value * unitScale,
  );
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(
    (max - min) * VALUE_PADDING_RATIO,
    max * MIN_VALUE_PADDING_RATIO,
    MIN_VALUE_PADDING,
  );
  return [Math.max(0, min - padding), max + padding];
}

function countFractionDigits(value: number): number {
  return String(value).split('.')[1]?.length ?? 0;
}

/** Maps times and storage values to dp, with round ticks in display units. Requires a point. */
export function createChartLayout(chart: Chart, width: number, formatter: Formatter) {
  const { height, quantity, isDownward } = CHART_DEFINITIONS[chart.kind];
  const statuses = new Set(chart.statusMarks.map(({ status }) => status));
  const top = chart.events.length > 0 || statuses.has('flowing') ? MARK_ROW_HEIGHT : MARGIN.top;
  const bottom = height - MARGIN.bottom - (statuses.has('dry') ? MARK_ROW_HEIGHT : 0);

  const unitScale = formatter.units[quantity].scale;
  const tickCount = Math.round((bottom - top) / VALUE_TICK_SPACING);
  const valueScale = scaleLinear(
    getValueDomain(chart, unitScale),
    isDownward ? [top, bottom] : [bottom, top],
  ).nice(tickCount);
  const tickValues = valueScale.ticks(tickCount);
  const fractionDigits = Math.max(...tickValues.map(countFractionDigits));
  const valueTicks = tickValues.map((value) => ({
    y: valueScale(value),
    label: formatter.formatDecimal(value, fractionDigits),
  }));

  const left = (Math.max(...valueTicks.map(({ label }) => label.length), 3) + 1) * DIGIT_WIDTH;
  const { endMs } = chart.range;
  const startMs = Math.min(chart.range.startMs, endMs - millisecondsInWeek);
  const getX = scaleLinear([startMs, endMs], [left + HORIZONTAL_INSET, width - HORIZONTAL_INSET]);
  const maxLabelCount = Math.floor(width / TIME_LABEL_WIDTH);
  const timeTicks = listTimeTicks(new Date(startMs), new Date(endMs), maxLabelCount).map(
    ({ date, label }) => ({
      x: getX(date),
      labelX: Math.min(getX(date), width - (label.length * DIGIT_WIDTH) / 2),
      label,
    }),
  );

  const getY = (value: number) => valueScale(value * unitScale);
  return { width, height, top, bottom, left, getX, getY, valueTicks, timeTicks };
}
