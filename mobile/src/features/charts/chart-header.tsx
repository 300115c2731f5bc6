import { CHART_DEFINITIONS, SERIES_STYLES, type Chart } from '@well/domain/charts';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { QuantityFigure } from '../preferences/quantity-figure.tsx';

function Legend({ chart }: { chart: Chart }) {
  const colors = useColors();
  const entries = chart.series
    .filter(({ points }) => points.length > 0)
    .map(({ kind }) => SERIES_STYLES[kind]);
  return (
    <Row wrap gap="sm">
      {entries.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <Column style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** The title, with a legend for several series or the latest value of a single one. */
export function ChartHeader({ chart, hasPlot }: { chart: Chart; hasPlot: boolean }) {
  const formatter = useFormatter();
  const { title, quantity } = CHART_DEFINITIONS[chart.kind];
  const hasLegend = hasPlot && chart.series.length > 1;
  const latestPoint = chart.series.length === 1 ? chart.series[0]?.points.at(-1) : undefined;
  return (
    <Row wrap justify="space-between" style={{ columnGap: SPACING.sm }}>
      <Text role="heading" variant="subheading">
        {hasLegend ? `${title}, ${formatter.getSymbol(quantity)}` : title}
      </Text>
      {hasLegend && <Legend chart={chart} />}
      {latestPoint && (
        <QuantityFigure variant="subheading" value={latestPoint.value} quantity={quantity} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: RADII.pill } });
