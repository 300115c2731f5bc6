import type { Chart, ChartSeries, ChartThreshold } from './types.ts';
import { parseWallClockTime } from '../records/index.ts';
import type { Formatter, Quantity } from '../units/index.ts';
import { format } from 'date-fns';
import { formatCount, SERVICE_EVENT_LABELS } from '../text/index.ts';
import {
  CHART_DEFINITIONS,
  MARK_STYLES,
  SERIES_STYLES,
  THRESHOLD_LABELS,
  type MarkKind,
} from './chart-definitions.ts';

const MAX_LISTED_EVENT_COUNT = 3;

export function describeThreshold(
  { severity, value, baselineRatio, seasonAt }: ChartThreshold,
  quantity: Quantity,
  formatter: Formatter,
): string {
  const label = THRESHOLD_LABELS[severity];
  const valueText = formatter.formatQuantity(value, quantity);
  if (baselineRatio !== undefined) {
    return `${Math.round(baselineRatio * 100)} % of baseline: ${valueText}`;
  }
  if (seasonAt === undefined) return `${label}: ${valueText}`;
  return `${label} in ${format(parseWallClockTime(seasonAt), 'MMMM')}: ${valueText}`;
}

function summarizeSeries(
  { kind, points, countInRange }: ChartSeries,
  quantity: Quantity,
  formatter: Formatter,
): string[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return [];
  const { label } = SERIES_STYLES[kind];
  const formatValue = (value: number) => formatter.formatQuantity(value, quantity);
  const firstText = `${formatValue(first.value)} on ${formatter.formatDate(first.takenAt)}`;
  if (first === last) return [`${label}: ${firstText}.`];
  const lastText = `${formatValue(last.value)} on ${formatter.formatDate(last.takenAt)}`;
  const values = points.map(({ value }) => value);
  return [
    `${label}: ${countInRange} readings, from ${firstText} to ${lastText}.`,
    `Minimum ${formatValue(Math.min(...values))}, maximum ${formatValue(Math.max(...values))}.`,
  ];
}

/** The text that a screen reader announces in place of the plot. */
export function summarizeChart(chart: Chart, formatter: Formatter): string {
  const { title, quantity } = CHART_DEFINITIONS[chart.kind];
  return [
    `${title} chart.`,
    ...chart.series.flatMap((series) => summarizeSeries(series, quantity, formatter)),
  ].join(' ');
}

/** Returns one legend entry for each kind of mark in the chart. */
export function listMarkNotes({ events, statusMarks }: Chart, { formatDate }: Formatter) {
  const notes: { markKind: MarkKind; text: string }[] = [];
  if (events.length > 0) {
    const texts = events
      .slice(-MAX_LISTED_EVENT_COUNT)
      .map(({ kind, occurredAt }) => `${SERVICE_EVENT_LABELS[kind]}, ${formatDate(occurredAt)}`);
    const earlierCount = events.length - texts.length;
    if (earlierCount > 0) texts.unshift(formatCount(earlierCount, 'earlier event'));
    notes.push({ markKind: 'service', text: texts.join(' · ') });
  }
  for (const markKind of ['flowing', 'dry'] as const) {
    const marks = statusMarks.filter(({ status }) => status === markKind);
    const latest = marks.at(-1);
    if (!latest) continue;
    const countText = marks.length > 1 ? ` ${marks.length} times, last` : '';
    const text = `${MARK_STYLES[markKind].label}${countText} on ${formatDate(latest.takenAt)}`;
    notes.push({ markKind, text });
  }
  return notes;
}

export function describeOmissions({
  omittedCounts: { lowConfidence, recovering },
}: Chart): string[] {
  const texts = [];
  if (lowConfidence > 0) texts.push(formatCount(lowConfidence, 'low-confidence reading'));
  if (recovering > 0) texts.push(`${formatCount(recovering, 'reading')} taken while recovering`);
  return texts.length > 0 ? [`Not drawn, but in the log: ${texts.join(' and ')}.`] : [];
}

export function describeLines({ thresholds, series }: Chart): string[] {
  const texts = [];
  if (thresholds.some(({ seasonAt }) => seasonAt !== undefined)) {
    texts.push('The dashed lines apply only to the season of the latest reading.');
  }
  if (series.some(({ points, countInRange }) => points.length < countInRange)) {
    texts.push('With this many readings, the line follows their highs and lows.');
  }
  return texts;
}
