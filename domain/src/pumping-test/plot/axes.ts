import { range } from 'd3-array';
import { scaleLinear, scaleLog } from 'd3-scale';
import type { Formatter } from '../../units/index.ts';
import type { PhaseReading } from '../stored-test.ts';

export const DRAWDOWN_PLOT_HEIGHT = 200;
const MARGIN = { top: 10, right: 8, bottom: 28, left: 36 };
/** Keeps the first marker clear of the drawdown labels. */
const LEFT_INSET = 8;
const DRAWDOWN_TICK_COUNT = 4;
const TIME_LABEL_WIDTH = 52;
/** In display units. Keeps the scatter of a steady level from filling the plot. */
const MIN_DRAWDOWN_SPAN = 0.5;
/** The time axis always includes these two ticks. */
const MIN_TIME_DOMAIN_MIN = [1, 10];

type AxisLabel = { x: number; y: number; text: string; anchor: 'middle' | 'end' };

export type PlotAxes = ReturnType<typeof createPlotAxes>;

/** Each reading needs a positive phaseElapsedS. The time axis extends to at least durationS. */
export function createPlotAxes(
  readings: PhaseReading[],
  durationS: number,
  width: number,
  formatter: Formatter,
) {
  const bottom = DRAWDOWN_PLOT_HEIGHT - MARGIN.bottom;
  const unitScale = formatter.units.length.scale;
  const drawdowns = readings.map(({ drawdownM }) => drawdownM * unitScale);
  const [, maxDrawdown = MIN_DRAWDOWN_SPAN] = scaleLinear()
    .domain([0, Math.max(MIN_DRAWDOWN_SPAN, ...drawdowns)])
    .nice(DRAWDOWN_TICK_COUNT)
    .domain();
  const drawdownScale = scaleLinear([Math.min(0, ...drawdowns), maxDrawdown], [MARGIN.top, bottom]);
  const drawdownTicks = drawdownScale.ticks(DRAWDOWN_TICK_COUNT);
  const fractionDigits = drawdownTicks.every(Number.isInteger) ? 0 : 1;

  const timesMin = [
    ...MIN_TIME_DOMAIN_MIN,
    ...readings.map(({ phaseElapsedS }) => phaseElapsedS / 60),
  ];
  const startMin = Math.min(...timesMin);
  const endMin = Math.max(...timesMin, durationS / 60);
  const timeScale = scaleLog([startMin, endMin], [MARGIN.left + LEFT_INSET, width - MARGIN.right]);
  const exponentStep = Math.ceil(TIME_LABEL_WIDTH / (timeScale(10) - timeScale(1)));
  const timeTicksMin = range(
    Math.ceil(Math.log10(startMin)),
    Math.floor(Math.log10(endMin)) + 1,
    exponentStep,
  ).map((exponent) => 10 ** exponent);

  const labels = [
    ...drawdownTicks.map((tick): AxisLabel => ({
      x: MARGIN.left - 8,
      y: drawdownScale(tick) + 4,
      text: formatter.formatDecimal(tick, fractionDigits),
      anchor: 'end',
    })),
    ...timeTicksMin.map((tick): AxisLabel => ({
      x: Math.min(timeScale(tick), width - TIME_LABEL_WIDTH / 2),
      y: DRAWDOWN_PLOT_HEIGHT - 6,
      text: formatter.formatShortQuantity(tick, 'minutes', 5),
      anchor: 'middle',
    })),
  ];
  const gridLines = [
    ...drawdownTicks.map((tick) => `M${MARGIN.left} ${drawdownScale(tick)}H${width}`),
    ...timeTicksMin.map((tick) => `M${timeScale(tick)} ${MARGIN.top}V${bottom + 5}`),
  ];
  return {
    labels,
    gridPath: gridLines.join(''),
    getX: (phaseElapsedS: number) => timeScale(phaseElapsedS / 60),
    getY: (drawdownM: number) => drawdownScale(drawdownM * unitScale),
  };
}
