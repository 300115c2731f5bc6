import { Text } from '../../ui/text.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { ReadoutCard } from './readout-card.tsx';
import { useElapsedS } from './use-stopwatch.ts';

export function StopwatchCard({ startTime }: { startTime: Date }) {
  const formatter = useFormatter();
  const value = formatter.formatValue(useElapsedS(startTime), 'seconds');
  return (
    <ReadoutCard
      title="Stopwatch running"
      mainFigure={{ value, unit: formatter.getSymbol('seconds') }}
    >
      <Text color="onPrimary">Stop when the container is full.</Text>
    </ReadoutCard>
  );
}
