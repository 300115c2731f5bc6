import { sum } from 'd3-array';
import {
  CHART_DEFINITIONS,
  createChartData,
  describeLines,
  describeOmissions,
  MIN_POINT_COUNT,
  summarizeChart,
  type Chart,
} from '../../charts/index.ts';
import { parseWallClockTime } from '../../records/index.ts';
import { createChartLegend, renderChartSvg } from '../chart-svg.ts';
import type { ReportContext } from '../context.ts';
import type { Block } from '../types.ts';

/** A reading from a time zone further east can precede the device's start of that date. */
function getStartMs({ period: { startDate }, measurements: [first] }: ReportContext): number {
  if (startDate === undefined) return -Infinity;
  return Math.min(
    parseWallClockTime(startDate).getTime(),
    first ? Date.parse(first.takenAt) : Infinity,
  );
}

function createChartBlock(chart: Chart, context: ReportContext): Block {
  const { title, quantity } = CHART_DEFINITIONS[chart.kind];
  return {
    type: 'chart',
    title: `${title}, ${context.formatter.getSymbol(quantity)}`,
    svg: renderChartSvg(chart, context),
    description: summarizeChart(chart, context.formatter),
    legend: createChartLegend(chart, context),
    notes: [...describeLines(chart), ...describeOmissions(chart)],
  };
}

export function createChartBlocks(context: ReportContext): Block[] {
  const { well, history, evaluatedAt } = context;
  const chartData = createChartData(
    { well, ...history, evaluatedAt },
    { startMs: getStartMs(context), endMs: Infinity },
  );
  if (context.isDeepenedLater) chartData.totalDepth.thresholds = [];
  const charts = Object.values(chartData).filter(
    ({ series }) => sum(series, ({ countInRange }) => countInRange) >= MIN_POINT_COUNT,
  );
  if (charts.length === 0) {
    return [{ type: 'note', text: 'This period has too few measurements for a chart.' }];
  }
  return charts.map((chart) => createChartBlock(chart, context));
}
