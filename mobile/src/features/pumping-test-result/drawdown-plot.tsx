import {
  createDrawdownPlot,
  describeDrawdownPlot,
  DRAWDOWN_PLOT_HEIGHT,
  listPhaseReadings,
  PHASE_TIME_NOTE,
  type PlotLayer,
} from '@well/domain/pumping-test';
import type { PumpingTest } from '@well/domain/records';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Plot, PlotLabel } from '../../ui/plot.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useLayoutWidth } from '../../ui/use-layout-width.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';

function Legend({ layers }: { layers: PlotLayer[] }) {
  if (layers.length === 0) {
    return (
      <Text variant="caption" color="textMuted">
        Each reading appears here as it is taken.
      </Text>
    );
  }
  return (
    <Row aria-hidden wrap style={{ columnGap: SPACING.md }}>
      {layers.map(({ label, legendPath, style }) => (
        <Row key={label} gap="xs">
          <Svg width={12} height={12} viewBox="-6 -6 12 12">
            <Path d={legendPath} {...style} />
          </Svg>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function DrawdownPlot({ test }: { test: PumpingTest }) {
  const colors = useColors();
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const { title, summary } = describeDrawdownPlot(test, formatter);
  const hasRecovery = listPhaseReadings(test).some(({ phase }) => phase === 'recovery');
  // A running test renders once a second.
  const { gridPath, labels, layers } = useMemo(
    () => createDrawdownPlot(test, { width, colors, formatter }),
    [test, width, colors, formatter],
  );
  return (
    <Card gap="sm">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Column onLayout={onLayout}>
        <Plot summary={summary} height={DRAWDOWN_PLOT_HEIGHT}>
          {() => (
            <>
              <Path d={gridPath} fill="none" stroke={colors.border} />
              {labels.map((label) => (
                <PlotLabel key={label.text} {...label} />
              ))}
              {layers.map(({ label, path, style }) => (
                <Path key={label} d={path} {...style} />
              ))}
            </>
          )}
        </Plot>
      </Column>
      <Legend layers={layers} />
      {hasRecovery && (
        <Text variant="caption" color="textMuted">
          {PHASE_TIME_NOTE}
        </Text>
      )}
    </Card>
  );
}
