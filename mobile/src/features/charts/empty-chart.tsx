import { CHART_DEFINITIONS, MIN_POINT_COUNT, type Chart } from '@well/domain/charts';
import { sumBy } from 'es-toolkit';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { Button } from '../../ui/button.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { MissingInputLink } from '../diagnostics/missing-input-link.tsx';

type EmptyChartProps = { chart: Chart; wellId: string; onShowAll: () => void };

export function EmptyChart({ chart, wellId, onShowAll }: EmptyChartProps) {
  const { emptyHint, input } = CHART_DEFINITIONS[chart.kind];
  const totalCount = sumBy(chart.series, (series) => series.totalCount);
  const isHiddenByRange = totalCount >= MIN_POINT_COUNT;
  return (
    <>
      <Row gap="md" align="flex-start">
        <IconTile icon={ChartLine} tone="neutral" />
        <Column fill accessible>
          <Text variant="label">Need more measurements</Text>
          <Text variant="caption" color="textMuted">
            {isHiddenByRange
              ? `This period has fewer than two. The whole log has ${totalCount}.`
              : emptyHint}
          </Text>
        </Column>
      </Row>
      {isHiddenByRange ? (
        <Button variant="secondary" label="Show all dates" onPress={onShowAll} />
      ) : (
        <MissingInputLink wellId={wellId} input={input} />
      )}
    </>
  );
}
