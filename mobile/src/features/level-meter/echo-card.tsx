import { CHIRP_COUNT, type EchoTrace } from '@well/domain/acoustics';
import { Card } from '../../ui/card.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { EchoPlot, type PlottedEcho } from './echo-plot.tsx';

/** levelM is undefined until the chirp is processed, and null when it gave no valid echo. */
function ChirpLevel({ index, levelM }: { index: number; levelM: number | null | undefined }) {
  const formatter = useFormatter();
  const hasLevel = typeof levelM === 'number';
  const missing =
    levelM === null ? { text: 'None', status: 'no echo' } : { text: '–', status: 'waiting' };
  const status = hasLevel ? formatter.formatQuantity(levelM, 'length') : missing.status;
  return (
    <Column accessible aria-label={`Chirp ${index + 1}: ${status}`} align="center">
      <Text variant="caption" color="textMuted">
        Chirp {index + 1}
      </Text>
      <Text variant="label" color={hasLevel ? 'text' : 'textMuted'}>
        {hasLevel ? formatter.formatValue(levelM, 'length') : missing.text}
      </Text>
    </Column>
  );
}

type EchoCardProps = { trace: EchoTrace; echoes: PlottedEcho[]; chirpLevelsM: (number | null)[] };

export function EchoCard({ trace, echoes, chirpLevelsM }: EchoCardProps) {
  return (
    <Card>
      <EchoPlot trace={trace} echoes={echoes} />
      <Divider />
      <Row wrap gap="xs" justify="space-between">
        {Array.from({ length: CHIRP_COUNT }, (_, index) => (
          <ChirpLevel key={index} index={index} levelM={chirpLevelsM[index]} />
        ))}
      </Row>
    </Card>
  );
}
