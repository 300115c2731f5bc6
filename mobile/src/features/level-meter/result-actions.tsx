import type { LevelReading } from '@well/domain/acoustics';
import type { TapeCheck } from '@well/domain/tape-check';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { Card } from '../../ui/card.tsx';
import { Divider } from '../../ui/layout.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import type { MeterController } from './meter-controller.ts';
import type { FinishedState } from './meter-states.ts';
import { ShareRecordingRow } from './share-recording-row.tsx';
import { TapeCheckSheet } from './tape-check-sheet.tsx';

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
