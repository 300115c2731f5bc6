import type { Echo, EchoTrace } from '@well/domain/acoustics';
import { scaleLinear } from 'd3-scale';
import { Line, Polygon, Polyline } from 'react-native-svg';
import { Plot, PlotLabel } from '../../ui/plot.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { ECHO_LABEL_SIZE, arrangeLabels, type EchoLabel } from './echo-labels.ts';

const HEIGHT = 164;
const PEAK_Y = 30;
const BASELINE_Y = 140;
/** The width that an axis label needs to the right of its tick. */
const TICK_LABEL_MARGIN = 20;
const ECHO_NAMES = { water: 'Water', fitting: 'Fitting', repeat: 'Repeat' };

function EchoLabelView({ label: { kind, text, x, y } }: { label: EchoLabel }) {
  const colors = useColors();
  if (kind !== 'water') return <PlotLabel x={x} y={y + 8} text={text} />;
  const { width, height } = ECHO_LABEL_SIZE;
  const halfLength = (width - height) / 2;
  return (
    <>
      <Line
        x1={x - halfLength}
        x2={x + halfLength}
        y1={y}
        y2={y}
        stroke={colors.primary}
        strokeWidth={height}
        strokeLinecap="round"
      />
      <PlotLabel isStrong x={x} y={y + 4} text={text} color="onPrimary" />
    </>
  );
}

/** An echo's name replaces the name of its kind. */
export type PlottedEcho = Echo & { name?: string };

export function EchoPlot({ trace, echoes }: { trace: EchoTrace; echoes: PlottedEcho[] }) {
  const colors = useColors();
  const formatter = useFormatter();
  const unitScale = formatter.units.length.scale;
  const maxDepthM = trace.depthStepM * (trace.amplitudes.length - 1);
  const tickDepthsM = scaleLinear([0, maxDepthM * unitScale], [0, 1])
    .ticks(4)
    .map((tick) => tick / unitScale);
  const namedEchoes = echoes.map((echo) => ({ name: ECHO_NAMES[echo.kind], ...echo }));
  const descriptions = namedEchoes.map(
    ({ name, depthM }) => `${name} at ${formatter.formatQuantity(depthM, 'length', 1)}.`,
  );

  return (
    <Plot height={HEIGHT} summary={['Echo strength by depth.', ...descriptions].join(' ')}>
      {(width) => {
        const getX = scaleLinear([0, maxDepthM], [0, width]);
        const getY = scaleLinear([0, 1], [BASELINE_Y, PEAK_Y]);
        const points = trace.amplitudes
          .map((amplitude, index) => `${getX(index * trace.depthStepM)},${getY(amplitude)}`)
          .join(' ');
        const labels = namedEchoes.map(({ kind, name, depthM, amplitude }) => ({
          kind,
          text: name,
          x: getX(depthM),
          y: getY(amplitude) - 17,
        }));
        return (
          <>
            <Polygon
              points={`0,${BASELINE_Y} ${points} ${width},${BASELINE_Y}`}
              fill={colors.water}
              fillOpacity={0.2}
            />
            <Polyline
              points={points}
              fill="none"
              stroke={colors.water}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            {tickDepthsM
              .filter((depthM) => getX(depthM) < width - TICK_LABEL_MARGIN)
              .map((depthM) => (
                <PlotLabel
                  key={depthM}
                  x={getX(depthM)}
                  y={HEIGHT - 4}
                  anchor={depthM === 0 ? 'start' : 'middle'}
                  text={formatter.formatShortQuantity(depthM, 'length')}
                />
              ))}
            {arrangeLabels(labels, width).map((label) => (
              <EchoLabelView key={`${label.x},${label.y}`} label={label} />
            ))}
          </>
        );
      }}
    </Plot>
  );
}
