import { createChartLayout, summarizeChart, type Chart } from '@well/domain/charts';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { Column } from '../../ui/layout.tsx';
import { useLayoutWidth } from '../../ui/use-layout-width.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { ChartAxes } from './chart-axes.tsx';
import { ChartMarks } from './chart-marks.tsx';
import { ChartSelection } from './chart-selection.tsx';
import { findNearestTarget, listTargets, type ChartTarget } from './chart-targets.ts';
import { SelectionGestures } from './selection-gestures.tsx';
import { SeriesLines } from './series-lines.tsx';
import { ThresholdLines } from './threshold-lines.tsx';

const INITIAL_WIDTH = 320;

/** Stacks the layers of a plot, which share one layout. */
export function TimeChart({ chart }: { chart: Chart }) {
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutWidth(INITIAL_WIDTH);
  const [selection, setSelection] = useState<ChartTarget>();
  const layout = useMemo(
    () => createChartLayout(chart, width, formatter),
    [chart, width, formatter],
  );
  const targets = useMemo(() => listTargets(chart, layout, formatter), [chart, layout, formatter]);
  const { height } = layout;

  return (
    <SelectionGestures
      testID={chart.kind}
      onSelect={(position) => setSelection(findNearestTarget(targets, position))}
    >
      <Column
        accessible
        role="img"
        aria-label={summarizeChart(chart, formatter)}
        onLayout={onLayout}
      >
        <Column style={{ height, overflow: 'hidden', pointerEvents: 'none' }}>
          <Svg width={width} height={height}>
            <ChartAxes layout={layout} />
            <ThresholdLines chart={chart} layout={layout} />
            <ChartMarks targets={targets} bottom={layout.bottom} />
          </Svg>
          <Column style={StyleSheet.absoluteFill}>
            <SeriesLines series={chart.series} layout={layout} />
          </Column>
          {selection && targets.includes(selection) && (
            <ChartSelection target={selection} layout={layout} />
          )}
        </Column>
      </Column>
    </SelectionGestures>
  );
}
