import {
  CHART_DEFINITIONS,
  describeThreshold,
  listMarkNotes,
  THRESHOLD_DASHES,
  type Chart,
} from '@well/domain/charts';
import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { MarkSymbol } from './chart-marks.tsx';

/** children is an SVG symbol centred on the origin. */
function KeyEntry({ text, children }: { text: string; children: ReactNode }) {
  return (
    <Row gap="sm" align="flex-start" style={{ maxWidth: '100%' }}>
      <Column aria-hidden>
        <Svg width={12} height={18} viewBox="-6 -9 12 18">
          {children}
        </Svg>
      </Column>
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

export function ThresholdKey({ chart }: { chart: Chart }) {
  const colors = useColors();
  const formatter = useFormatter();
  const { quantity } = CHART_DEFINITIONS[chart.kind];
  if (chart.thresholds.length === 0) return null;
  return (
    <Row wrap style={{ columnGap: SPACING.lg }}>
      {chart.thresholds.map((threshold) => (
        <KeyEntry key={threshold.severity} text={describeThreshold(threshold, quantity, formatter)}>
          <Line
            x1={-6}
            x2={6}
            y1={0}
            y2={0}
            stroke={colors[threshold.severity]}
            strokeWidth={2}
            strokeDasharray={THRESHOLD_DASHES[threshold.severity]}
          />
        </KeyEntry>
      ))}
    </Row>
  );
}

/** Without a plot it still lists dry and flowing readings, which explain the missing points. */
export function MarkKey({ chart, hasPlot }: { chart: Chart; hasPlot: boolean }) {
  return listMarkNotes(chart, useFormatter())
    .filter(({ markKind }) => hasPlot || markKind !== 'service')
    .map(({ markKind, text }) => (
      <KeyEntry key={markKind} text={text}>
        <MarkSymbol kind={markKind} x={0} y={0} />
      </KeyEntry>
    ));
}
