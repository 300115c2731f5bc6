import type { LevelReading } from '@well/domain/acoustics';
import type { TapeCheck } from '@well/domain/tape-check';
import { describeTapeCorrection } from '@well/domain/text';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Column, Divider } from '../../ui/layout.tsx';
import { LinkRow, ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { MeterController } from './meter-controller.ts';
import type { FinishedState } from './meter-states.ts';
import { ShareRecordingRow } from './share-recording-row.tsx';
import { TapeCheckSheet } from './tape-check-sheet.tsx';

const CONFIDENCE_STYLES = {
  high: { tone: 'ok', label: 'High confidence' },
  medium: { tone: 'watch', label: 'Medium confidence' },
  low: { tone: 'warning', label: 'Low confidence' },
} as const;

/** A smaller change is below the resolution of the meter. */
const MIN_LEVEL_CHANGE_M = 0.01;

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

type LevelChangeRowProps = { levelM: number; previous: { takenAt: string; valueM: number } };

export function LevelChangeRow({ levelM, previous }: LevelChangeRowProps) {
  const formatter = useFormatter();
  const dateText = formatter.formatRecentDate(previous.takenAt, useServices().getCurrentTime());
  const changeM = Math.abs(levelM - previous.valueM);
  const changeText = `${formatter.formatQuantity(changeM, 'length')} ${levelM > previous.valueM ? 'lower' : 'higher'}`;
  return (
    <>
      <ListRow title="Since last reading" description={dateText}>
        <Text variant="label">{changeM < MIN_LEVEL_CHANGE_M ? 'No change' : changeText}</Text>
      </ListRow>
      <Divider />
    </>
  );
}

type ResultActionsProps = {
  meter: MeterController;
  state: FinishedState;
  reading?: LevelReading;
  onTapeCompared?: (check: TapeCheck) => void;
};

export function ResultActions({ meter, state, reading, onTapeCompared }: ResultActionsProps) {
  const [isTapeCheckOpen, setIsTapeCheckOpen] = useState(false);
  const well = meter.log?.well;
  return (
    <Card isList>
      {well && reading && (
        <>
          <LinkRow
            icon={Ruler}
            title="Check against a tape"
            description="One tape reading tunes the meter to this well"
            onPress={() => setIsTapeCheckOpen(true)}
          />
          <Divider />
          {isTapeCheckOpen && (
            <TapeCheckSheet
              well={well}
              acousticLevelM={reading.levelM}
              settings={state.recording.settings}
              onCompared={onTapeCompared}
              onCorrected={meter.applySoundSpeedFactor}
              onDismiss={() => setIsTapeCheckOpen(false)}
            />
          )}
        </>
      )}
      <ShareRecordingRow state={state} />
    </Card>
  );
}
