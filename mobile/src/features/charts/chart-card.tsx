import { describeLines, describeOmissions, MIN_POINT_COUNT, type Chart } from '@well/domain/charts';
import { sumBy } from 'es-toolkit';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { ChartHeader } from './chart-header.tsx';
import { MarkKey, ThresholdKey } from './chart-key.tsx';
import { EmptyChart } from './empty-chart.tsx';
import { TimeChart } from './time-chart.tsx';

type ChartCardProps = { chart: Chart; wellId: string; onShowAll: () => void };

export function ChartCard({ chart, wellId, onShowAll }: ChartCardProps) {
  const hasPlot = sumBy(chart.series, ({ countInRange }) => countInRange) >= MIN_POINT_COUNT;
  const footnotes = [...(hasPlot ? describeLines(chart) : []), ...describeOmissions(chart)];
  return (
    <Card gap={hasPlot ? 'sm' : 'md'}>
      <ChartHeader chart={chart} hasPlot={hasPlot} />
      {hasPlot ? (
        <TimeChart chart={chart} />
      ) : (
        <EmptyChart chart={chart} wellId={wellId} onShowAll={onShowAll} />
      )}
      {hasPlot && <ThresholdKey chart={chart} />}
      <MarkKey chart={chart} hasPlot={hasPlot} />
      {footnotes.map((text) => (
        <Text key={text} variant="caption" color="textMuted">
          {text}
        </Text>
      ))}
    </Card>
  );
}
