import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { TREND_CLASSES } from './trend-classes.ts';

/** A larger legend would cover the map. The cell list scales without a limit. */
const MAX_FONT_SCALE = 1.3;

const { unknown: UNKNOWN_TREND, ...KNOWN_TRENDS } = TREND_CLASSES;

function LegendLabel({ label }: { label: string }) {
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {label}
    </Text>
  );
}

function LegendSymbol({ label, style }: { label: string; style: ViewStyle }) {
  return (
    <Row gap="xs">
      <View style={[styles.symbol, style]} />
      <LegendLabel label={label} />
    </Row>
  );
}

export function MapLegend({ hasWells }: { hasWells: boolean }) {
  const colors = useColors();
  return (
    <Card accessible gap="sm" style={{ paddingVertical: SPACING.md }}>
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Water level trend
      </Text>
      <Row align="flex-start" style={{ gap: 2 }}>
        {Object.values(KNOWN_TRENDS).map(({ label, color }) => (
          <Column key={label} gap="xs" style={styles.step}>
            <View style={[styles.bar, { backgroundColor: colors[color] }]} />
            <LegendLabel label={label} />
          </Column>
        ))}
      </Row>
      <Row wrap style={{ columnGap: SPACING.md }}>
        <LegendSymbol label={UNKNOWN_TREND.label} style={{ borderColor: colors.controlBorder }} />
        <LegendSymbol
          label="Wider area"
          style={{ borderColor: colors.textMuted, borderStyle: 'dashed' }}
        />
        {hasWells && (
          <LegendSymbol
            label="Mine (private)"
            style={{ borderWidth: 0, borderRadius: RADII.pill, backgroundColor: colors.text }}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1, minWidth: '22%' },
  bar: { height: 8, borderRadius: 3 },
  symbol: { width: 12, height: 12, borderRadius: 2, borderWidth: 1.5 },
});
