import { MARK_STYLES, type MarkKind } from '@well/domain/charts';
import { Fragment } from 'react';
import { Line, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme/use-colors.ts';
import type { ChartTarget, Position } from './chart-targets.ts';

export function MarkSymbol({ kind, x, y }: Position & { kind: MarkKind }) {
  const { path, color } = MARK_STYLES[kind];
  return <Path d={path} transform={`translate(${x} ${y})`} fill={useColors()[color]} />;
}

/** Draws the service events and the dry and flowing readings among targets. */
export function ChartMarks({ targets, bottom }: { targets: ChartTarget[]; bottom: number }) {
  const colors = useColors();
  return targets.map(
    ({ x, y, markKind }, index) =>
      markKind && (
        <Fragment key={index}>
          {markKind === 'service' && (
            <Line
              x1={x}
              x2={x}
              y1={y}
              y2={bottom}
              stroke={colors.controlBorder}
              strokeDasharray="2 3"
            />
          )}
          <MarkSymbol kind={markKind} x={x} y={y} />
        </Fragment>
      ),
  );
}
