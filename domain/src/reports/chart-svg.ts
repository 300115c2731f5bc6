import {
  CHART_DEFINITIONS,
  createChartLayout,
  describeThreshold,
  listMarkNotes,
  MARK_ROW_HEIGHT,
  MARK_STYLES,
  SERIES_STYLES,
  THRESHOLD_DASHES,
  type Chart,
  type ChartLayout,
  type ChartSeries,
  type ChartThreshold,
  type MarkKind,
  type SeriesKind,
} from '../charts/index.ts';
import type { Formatter } from '../units/index.ts';
import { CHART_WIDTH, createLegendEntry, renderChartFrame } from './svg-frames.ts';
import type { ReportColors } from './types.ts';

const MAX_MARKER_COUNT = 40;

type ChartStyle = { colors: ReportColors; formatter: Formatter };

/** The dynamic level shares a chart with the static level, and must differ in greyscale. */
function renderMarker(kind: SeriesKind, x: number, y: number, colors: ReportColors): string {
  const color = colors[SERIES_STYLES[kind].color];
  return kind === 'dynamic_level'
    ? `<rect x="${x - 2.5}" y="${y - 2.5}" width="5" height="5" fill="${colors.surface}" stroke="${color}" stroke-width="1.3"/>`
    : `<circle cx="${x}" cy="${y}" r="2.6" fill="${color}"/>`;
}

function renderLine(kind: SeriesKind, path: string, colors: ReportColors): string {
  return `<path d="${path}" fill="none" stroke="${colors[SERIES_STYLES[kind].color]}" stroke-width="1.6" stroke-linejoin="round"/>`;
}

function renderThreshold({ severity }: ChartThreshold, path: string, colors: ReportColors): string {
  return `<path d="${path}" fill="none" stroke="${colors[severity]}" stroke-width="1.2" stroke-dasharray="${THRESHOLD_DASHES[severity]}"/>`;
}

function renderMark(kind: MarkKind, x: number, y: number, colors: ReportColors): string {
  const { path, color } = MARK_STYLES[kind];
  return `<path d="${path}" transform="translate(${x} ${y})" fill="${colors[color]}"/>`;
}

function renderSeries(
  { kind, points }: ChartSeries,
  { getX, getY }: ChartLayout,
  colors: ReportColors,
): string[] {
  const commands = points.map(
    ({ timeMs, value, isAfterGap }, index) =>
      `${index === 0 || isAfterGap ? 'M' : 'L'}${getX(timeMs).toFixed(1)} ${getY(value).toFixed(1)}`,
  );
  const markerStep = Math.ceil(points.length / MAX_MARKER_COUNT);
  const markers = points
    .filter(({ isAfterGap }, index) => isAfterGap || index % markerStep === 0)
    .map(({ timeMs, value }) => renderMarker(kind, getX(timeMs), getY(value), colors));
  return [renderLine(kind, commands.join(''), colors), ...markers];
}

function renderAxes(layout: ChartLayout, colors: ReportColors): string[] {
  const { left, top, bottom, width, height } = layout;
  return [
    ...layout.valueTicks.flatMap(({ y, label }) => [
      `<path d="M${left} ${y}H${width}" stroke="${colors.border}"/>`,
      `<text x="${left - 6}" y="${y + 4}" text-anchor="end">${label}</text>`,
    ]),
    ...layout.timeTicks.flatMap(({ x, labelX, label }) => [
      `<path d="M${x} ${top}V${bottom + 4}" stroke="${colors.border}" stroke-width="0.6"/>`,
      `<text x="${labelX}" y="${height - 7}" text-anchor="middle">${label}</text>`,
    ]),
  ];
}

export function renderChartSvg(chart: Chart, { colors, formatter }: ChartStyle): string {
  const layout = createChartLayout(chart, CHART_WIDTH, formatter);
  const { left, bottom, width, height, getX, getY } = layout;
  const upperMarkY = MARK_ROW_HEIGHT / 2;
  const elements = [
    ...renderAxes(layout, colors),
    ...chart.thresholds.map((threshold) =>
      renderThreshold(threshold, `M${left} ${getY(threshold.value)}H${width}`, colors),
    ),
    ...chart.series.flatMap((series) => renderSeries(series, layout, colors)),
    ...chart.events.map(({ timeMs }) => renderMark('service', getX(timeMs), upperMarkY, colors)),
    ...chart.statusMarks.map(({ status, timeMs }) =>
      renderMark(status, getX(timeMs), status === 'dry' ? bottom + upperMarkY : upperMarkY, colors),
    ),
  ];
  return renderChartFrame(elements, height, colors);
}

export function createChartLegend(chart: Chart, { colors, formatter }: ChartStyle) {
  const { quantity } = CHART_DEFINITIONS[chart.kind];
  const linePath = 'M-12 0H12';
  return [
    ...chart.series
      .filter(({ points }) => points.length > 0)
      .map(({ kind }) =>
        createLegendEntry(
          renderLine(kind, linePath, colors) + renderMarker(kind, 0, 0, colors),
          SERIES_STYLES[kind].label,
        ),
      ),
    ...chart.thresholds.map((threshold) =>
      createLegendEntry(
        renderThreshold(threshold, linePath, colors),
        describeThreshold(threshold, quantity, formatter),
      ),
    ),
    ...listMarkNotes(chart, formatter).map(({ markKind, text }) =>
      createLegendEntry(renderMark(markKind, 0, 0, colors), text),
    ),
  ];
}
