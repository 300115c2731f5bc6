import {
  THRESHOLD_DASHES,
  THRESHOLD_LABELS,
  type Chart,
  type ChartLayout,
} from '@well/domain/charts';
import { Fragment } from 'react';
import { Line, Rect } from 'react-native-svg';
import { PlotLabel } from '../../ui/plot.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';
import { findLabelX, LABEL_SIZE } from './label-position.ts';

/** A label that would cover a series is omitted, since the key below the plot repeats it. */
export function ThresholdLines({ chart, layout }: { chart: Chart; layout: ChartLayout }) {
  const colors = useColors();
  const maxY = Math.max(...chart.thresholds.map(({ value }) => layout.getY(value)));
  return chart.thresholds.map(({ severity, value }) => {
    const y = layout.getY(value);
    // The labels of two lines face away from each other, so they never overlap.
    const labelY = y === maxY ? y + 1 : y - LABEL_SIZE.height - 1;
    const labelX = findLabelX(labelY, chart.series, layout);
    return (
      <Fragment key={severity}>
        <Line
          x1={layout.left}
          x2={layout.width}
          y1={y}
          y2={y}
          stroke={colors[severity]}
          strokeDasharray={THRESHOLD_DASHES[severity]}
        />
        {labelX !== undefined && (
          <>
            <Rect x={labelX} y={labelY} {...LABEL_SIZE} fill={colors.surface} />
            <PlotLabel
              x={labelX + 2}
              y={labelY + 12}
              anchor="start"
              text={THRESHOLD_LABELS[severity]}
              color={severity}
            />
          </>
        )}
      </Fragment>
    );
  });
}
