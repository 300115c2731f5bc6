import type { SuccessfulEstimate } from '@well/domain/acoustics';
import { findPreviousReading } from '@well/domain/geometry';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { FadeIn } from '../../ui/fade-in.tsx';
import { Row } from '../../ui/layout.tsx';
import { SaveFooter } from '../forms/save-footer.tsx';
import { CandidatePicker } from './candidate-picker.tsx';
import { nameCandidateEchoes, orderCandidates } from './candidates.ts';
import { EchoCard } from './echo-card.tsx';
import { LevelChangeRow } from './level-change-row.tsx';
import { LevelFigure } from './level-figure.tsx';
import { LowConfidenceNotice } from './low-confidence-notice.tsx';
import type { MeterController } from './meter-controller.ts';
import { LevelKindControl, ManualEntryButton, WaterConditionRows } from './meter-controls.tsx';
import { MeterFrame } from './meter-frame.tsx';
import type { FinishedState } from './meter-states.ts';
import { ReadingQuality } from './reading-quality.tsx';
import { ResultActions } from './result-actions.tsx';

type ResultViewProps = {
  meter: MeterController;
  state: FinishedState;
  estimate: SuccessfulEstimate;
};

export function ResultView({ meter, state, estimate }: ResultViewProps) {
  const { takenAt } = state;
  const kind = useWatch({ control: meter.control, name: 'kind' });
  const [candidateIndex, setCandidateIndex] = useState(-1);
  const [contradictedLevelM, setContradictedLevelM] = useState<number>();
  const previous = findPreviousReading({ kind, takenAt }, meter.log?.measurements ?? []);
  const candidates = orderCandidates(estimate.candidates, previous?.valueM);
  const isAmbiguous = candidates.length > 0;
  const selected = isAmbiguous ? estimate.candidates[candidateIndex] : estimate;
  const isContradicted = selected !== undefined && selected.levelM === contradictedLevelM;
  const reading = isContradicted ? { ...selected, confidence: 'low' as const } : selected;
  const canSave = reading !== undefined && !(meter.isEmbedded && reading.confidence === 'low');
  const quality = reading && (
    <ReadingQuality
      reading={reading}
      soundSpeedFactor={state.recording.settings.soundSpeedFactor}
    />
  );

  return (
    <MeterFrame
      meter={meter}
      footer={
        <>
          <Row wrap gap="sm">
            <Button
              grow
              variant="secondary"
              icon={RotateCcw}
              label="Repeat"
              onPress={meter.startMeasurement}
            />
            <ManualEntryButton meter={meter} />
          </Row>
          <SaveFooter
            label={meter.saveLabel}
            action={meter.saveAction}
            onPress={canSave ? () => meter.saveReading({ reading, takenAt }) : undefined}
          />
        </>
      }
    >
      {!meter.isEmbedded && <LevelKindControl meter={meter} />}
      {isAmbiguous ? (
        <>
          <CandidatePicker
            candidates={candidates}
            selected={selected}
            onSelect={(candidate) => setCandidateIndex(estimate.candidates.indexOf(candidate))}
          />
          {quality}
        </>
      ) : (
        <FadeIn>
          <LevelFigure levelM={estimate.levelM}>{quality}</LevelFigure>
        </FadeIn>
      )}
      {reading?.confidence === 'low' && (
        <LowConfidenceNotice isContradicted={isContradicted} canSave={canSave} />
      )}
      <EchoCard
        trace={estimate.trace}
        echoes={nameCandidateEchoes(estimate, candidates)}
        chirpLevelsM={reading?.chirpLevelsM ?? []}
      />
      {!meter.isEmbedded && (
        <Card isList>
          {previous && reading && <LevelChangeRow levelM={reading.levelM} previous={previous} />}
          <WaterConditionRows meter={meter} />
        </Card>
      )}
      <ResultActions
        meter={meter}
        state={state}
        reading={reading}
        onTapeCompared={({ outcome }) =>
          setContradictedLevelM(outcome === 'wrong_echo' ? selected?.levelM : undefined)
        }
      />
    </MeterFrame>
  );
}
