import type { PumpingTest } from '../../records/index.ts';
import { formatCount } from '../../text/index.ts';
import type { Formatter } from '../../units/index.ts';
import { analyzeStoredTest, listPhaseReadings, type PhaseReading } from '../stored-test.ts';
import { formatReading, PHASE_LABELS } from '../text/readings.ts';
import type { Fit } from '../types.ts';
import { createPlotAxes, type PlotAxes } from './axes.ts';

/** Relative paths around a point. The shapes differ, so the series are distinct in greyscale. */
const MARKER_PATHS = {
  pumping: 'm-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z',
  recovery: 'm0 -4.5l4.5 4.5l-4.5 4.5l-4.5 -4.5z',
  excluded: 'm-3.5 -3.5l7 7m0 -7l-7 7',
};

type PlotColors = Record<'water' | 'dynamicSeries' | 'text' | 'textMuted', string>;
type PlotOptions = { width: number; colors: PlotColors; formatter: Formatter };

/** legendPath is centred on the origin. */
export type PlotLayer = {
  label: string;
  path: string;
  legendPath: string;
  style: { fill: string; stroke?: string; strokeWidth?: number; strokeDasharray?: string };
};

/** Returns log t for Cooper-Jacob, and log(t / t') for Theis recovery. */
function getFitLogTime({ phase, elapsedS, phaseElapsedS }: PhaseReading): number {
  return Math.log10(phase === 'pumping' ? elapsedS : elapsedS / phaseElapsedS);
}

/** Has a vertex at each fitted reading, because the recovery fit is curved on this time axis. */
function createFitPath(fit: Fit, readings: PhaseReading[], { getX, getY }: PlotAxes): string {
  if (fit.transmissivityM2PerDay === null) return '';
  const fittedReadings = readings.filter(
    ({ elapsedS }) => elapsedS >= fit.start.elapsedS && elapsedS <= fit.end.elapsedS,
  );
  const [firstReading] = fittedReadings;
  if (!firstReading) return '';
  const vertices = fittedReadings.map((reading) => {
    const logCycleCount = getFitLogTime(reading) - getFitLogTime(firstReading);
    const drawdownM = fit.start.drawdownM + fit.drawdownPerLogCycleM * logCycleCount;
    return `${getX(reading.phaseElapsedS)} ${getY(drawdownM)}`;
  });
  return `M${vertices.join('L')}`;
}

/** Plots drawdown downward against the log of the time in each phase. Omits empty layers. */
export function createDrawdownPlot(test: PumpingTest, { width, colors, formatter }: PlotOptions) {
  const readings = listPhaseReadings(test).filter(({ phaseElapsedS }) => phaseElapsedS > 0);
  const axes = createPlotAxes(
    readings,
    test.pumpingDurationS ?? test.plannedDurationS,
    width,
    formatter,
  );
  const { cooperJacob, theisRecovery } = analyzeStoredTest(test);

  function createMarkers(kind: keyof typeof MARKER_PATHS) {
    const markers = readings
      .filter(({ isExcluded, phase }) => (isExcluded ? 'excluded' : phase) === kind)
      .map(
        ({ phaseElapsedS, drawdownM }) =>
          `M${axes.getX(phaseElapsedS)} ${axes.getY(drawdownM)}${MARKER_PATHS[kind]}`,
      );
    return { path: markers.join(''), legendPath: `M0 0${MARKER_PATHS[kind]}` };
  }

  const layers: PlotLayer[] = [
    { label: PHASE_LABELS.pumping, ...createMarkers('pumping'), style: { fill: colors.water } },
    {
      label: PHASE_LABELS.recovery,
      ...createMarkers('recovery'),
      style: { fill: colors.dynamicSeries },
    },
    {
      label: 'Excluded',
      ...createMarkers('excluded'),
      style: { fill: 'none', stroke: colors.textMuted, strokeWidth: 1.6 },
    },
    {
      label: 'Fit',
      path: [cooperJacob, theisRecovery].map((fit) => createFitPath(fit, readings, axes)).join(''),
      legendPath: 'M-8 0H8',
      style: { fill: 'none', stroke: colors.text, strokeWidth: 1.3, strokeDasharray: '4 2' },
    },
  ];
  return {
    labels: axes.labels,
    gridPath: axes.gridPath,
    layers: layers.filter(({ path }) => path !== ''),
  };
}

/** summary replaces the plot for screen readers and in a text report. */
export function describeDrawdownPlot(test: PumpingTest, formatter: Formatter) {
  const title = `Drawdown, ${formatter.getSymbol('length')}`;
  const readings = listPhaseReadings(test).filter(({ isExcluded }) => !isExcluded);
  const lastReading = readings.at(-1);
  if (!lastReading) return { title, summary: 'Drawdown against time: no readings.' };
  const { drawdown, time, phase } = formatReading(lastReading, formatter);
  const countText = formatCount(readings.length, 'reading');
  return {
    title,
    summary: `Drawdown against time: ${countText}, ending with ${drawdown} after ${time} of ${phase.toLowerCase()}.`,
  };
}
