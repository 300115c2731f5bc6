import { kebabCase } from 'es-toolkit';
import {
  createDrawdownPlot,
  describeDrawdownPlot,
  DRAWDOWN_PLOT_HEIGHT,
  PHASE_TIME_NOTE,
  type PlotLayer,
} from '../pumping-test/index.ts';
import type { PumpingTest } from '../records/index.ts';
import type { ReportContext } from './context.ts';
import { CHART_WIDTH, createLegendEntry, renderChartFrame } from './svg-frames.ts';
import type { Block } from './types.ts';

function renderPath(path: string, style: PlotLayer['style']): string {
  const attributes = Object.entries(style).map(([name, value]) => `${kebabCase(name)}="${value}"`);
  return `<path d="${path}" ${attributes.join(' ')}/>`;
}

export function createDrawdownChart(
  test: PumpingTest,
  { colors, formatter }: ReportContext,
): Block {
  const { title, summary } = describeDrawdownPlot(test, formatter);
  const { gridPath, labels, layers } = createDrawdownPlot(test, {
    width: CHART_WIDTH,
    colors,
    formatter,
  });
  const elements = [
    renderPath(gridPath, { fill: 'none', stroke: colors.border }),
    ...labels.map(
      ({ x, y, anchor, text }) => `<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
    ),
    ...layers.map(({ path, style }) => renderPath(path, style)),
  ];
  return {
    type: 'chart',
    title,
    svg: renderChartFrame(elements, DRAWDOWN_PLOT_HEIGHT, colors),
    description: summary,
    legend: layers.map(({ label, legendPath, style }) =>
      createLegendEntry(renderPath(legendPath, style), label),
    ),
    notes: [PHASE_TIME_NOTE],
  };
}
