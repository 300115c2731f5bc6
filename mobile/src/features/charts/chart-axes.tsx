import type { ChartLayout } from '@well/domain/charts';
import { Fragment } from 'react';
import { Line } from 'react-native-svg';
import { PlotLabel } from '../../ui/plot.tsx';
import { useColors } from '../../ui/theme/use-colors.ts';

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const colors = useColors();
  const { left, bottom, width, height, valueTicks, timeTicks } = layout;
  return (
    <>
      {valueTicks.map(({ y, label }) => (
        <Fragment key={label}>
          <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
          <PlotLabel x={0} y={y + 4} anchor="start" text={label} />
        </Fragment>
      ))}
      {timeTicks.map(({ x, labelX, label }) => (
        <Fragment key={x}>
          <Line x1={x} x2={x} y1={bottom} y2={bottom + 4} stroke={colors.border} />
          <PlotLabel x={labelX} y={height - 4} text={label} />
        </Fragment>
      ))}
    </>
  );
}
