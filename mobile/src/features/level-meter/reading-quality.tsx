import type { LevelReading } from '@well/domain/acoustics';
import { describeTapeCorrection } from '@well/domain/text';
import Ruler from 'lucide-react-native/icons/ruler';
import { Badge } from '../../ui/badge.tsx';
import { Column } from '../../ui/layout.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

const CONFIDENCE_STYLES = {
  high: { tone: 'ok', label: 'High confidence' },
  medium: { tone: 'watch', label: 'Medium confidence' },
  low: { tone: 'warning', label: 'Low confidence' },
} as const;

export function ReadingQuality({
  reading,
  soundSpeedFactor,
}: {
  reading: LevelReading;
  soundSpeedFactor?: number;
}) {
  const formatter = useFormatter();
  const { tone, label } = CONFIDENCE_STYLES[reading.confidence];
  return (
    <Column gap="xs" align="center">
      <Badge
        tone={tone}
        label={`${label} · spread ${formatter.formatQuantity(reading.spreadM, 'length')}`}
      />
      {soundSpeedFactor !== undefined && (
        <Badge
          tone="info"
          icon={Ruler}
          label={describeTapeCorrection(soundSpeedFactor, formatter)}
        />
      )}
    </Column>
  );
}
