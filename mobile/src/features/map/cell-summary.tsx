import type { MapCell } from '@well/domain/map';
import type { ReactNode } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { TEXT_VARIANTS } from '../../ui/theme/typography.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { formatCellSize, formatTrend, WARNING_SHARE_TEXTS } from './cell-text.ts';
import { classifyTrend } from './trend-classes.ts';

const MIN_WARNING_COLUMN_WIDTH = 88;

type StatisticProps = { label: string; style?: ViewStyle; children: ReactNode };

function Statistic({ label, style, children }: StatisticProps) {
  return (
    <Column style={[{ flexGrow: 1, maxWidth: '100%' }, style]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row style={{ minHeight: TEXT_VARIANTS.heading.lineHeight }}>{children}</Row>
    </Column>
  );
}

function RoundedLength({ lengthM }: { lengthM: number | null }) {
  const formatter = useFormatter();
  if (lengthM === null) return <Text color="textMuted">Too few readings</Text>;
  return (
    <Figure
      value={formatter.formatValue(lengthM, 'length', 0)}
      unit={formatter.getSymbol('length')}
    />
  );
}

export function CellSummary({ cell, note }: { cell: MapCell; note?: string }) {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { tone, icon } = classifyTrend(cell.trendMPerYear);
  return (
    <Column accessible gap="md">
      <Row wrap gap="xs" justify="space-between">
        <Column style={{ maxWidth: '100%' }}>
          <Text variant="subheading">{`${cell.count} wells in this area`}</Text>
          <Text variant="caption" color="textMuted">
            {formatCellSize(cell, formatter)}
          </Text>
        </Column>
        <Badge tone={tone} icon={icon} label={formatTrend(cell.trendMPerYear, formatter)} />
      </Row>
      <Row wrap gap="sm" align="flex-start">
        <Statistic label="Median level">
          <RoundedLength lengthM={cell.medianStaticM} />
        </Statistic>
        <Statistic label="Median depth">
          <RoundedLength lengthM={cell.medianDepthM} />
        </Statistic>
        <Statistic
          label="With warnings"
          style={{ flexGrow: 3, flexBasis: MIN_WARNING_COLUMN_WIDTH * fontScale }}
        >
          <Text variant="label">{WARNING_SHARE_TEXTS[cell.warningShare]}</Text>
        </Statistic>
      </Row>
      {note !== undefined && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </Column>
  );
}
