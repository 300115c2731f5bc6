import { computeLevelRateMPerMin } from '@well/domain/tracking';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { SaveFooter } from '../forms/save-footer.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { TRACKING_DISCARD_TEXTS } from './discard-texts.ts';
import { PROBLEM_TEXTS } from './failure-text.ts';
import { LevelFigure } from './level-figure.tsx';
import type { MeterController } from './meter-controller.ts';
import { LevelKindControl, WaterConditionRows } from './meter-controls.tsx';
import { MeterFrame } from './meter-frame.tsx';
import type { TrackingState } from './meter-states.ts';
import { PhoneOverWell } from './phone-over-well.tsx';
import { ReadingQuality } from './reading-quality.tsx';
import { TrackingPlot } from './tracking-plot.tsx';

/** A slower change cannot be told from the scatter of a minute of readings. */
const MIN_RATE_M_PER_MIN = 0.02;

function isLevelStale({ isRunning, isAwaitingReading = false, problem }: TrackingState): boolean {
  return !isRunning || isAwaitingReading || problem !== undefined;
}

function RateBadge({ state }: { state: TrackingState }) {
  const formatter = useFormatter();
  if (!state.isRunning) return <Badge tone="neutral" icon={Pause} label="Paused" />;
  if (isLevelStale(state)) return <Badge tone="neutral" label="No new reading" />;
  const rateMPerMin = computeLevelRateMPerMin(state.points);
  if (rateMPerMin === undefined) return <Badge tone="neutral" label="Finding the rate" />;
  if (Math.abs(rateMPerMin) < MIN_RATE_M_PER_MIN)
    return <Badge tone="ok" icon={Minus} label="Steady" />;
  const rateText = `${formatter.formatQuantity(Math.abs(rateMPerMin), 'length')}/min`;
  return rateMPerMin > 0 ? (
    <Badge tone="info" icon={TrendingDown} label={`Falling ${rateText}`} />
  ) : (
    <Badge tone="info" icon={TrendingUp} label={`Rising ${rateText}`} />
  );
}

export function TrackingView({ meter, state }: { meter: MeterController; state: TrackingState }) {
  const formatter = useFormatter();
  const { isRunning, points, latest, problem } = state;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const isSaved = latest !== undefined && latest.takenAt === meter.savedTakenAt;

  function endTracking() {
    if (latest && !isSaved) setIsConfirmingEnd(true);
    else meter.showGuidance();
  }

  return (
    <MeterFrame
      meter={meter}
      title="Live tracking"
      footer={
        <>
          {isRunning ? (
            <Button variant="secondary" icon={Pause} label="Pause" onPress={meter.stopRecording} />
          ) : (
            <Row wrap gap="sm">
              <Button
                grow
                variant="secondary"
                icon={Play}
                label="Resume"
                onPress={meter.startTracking}
              />
              <Button grow variant="secondary" label="End tracking" onPress={endTracking} />
            </Row>
          )}
          <SaveFooter
            label={isSaved ? 'Saved' : meter.saveLabel}
            action={meter.saveAction}
            onPress={latest && !isSaved ? () => meter.saveReading(latest) : undefined}
          />
        </>
      }
    >
      <LevelKindControl meter={meter} />
      <LevelFigure levelM={latest?.reading.levelM} isStale={isLevelStale(state)}>
        {latest && (
          <ReadingQuality
            reading={latest.reading}
            soundSpeedFactor={meter.log?.well.soundSpeedFactor}
          />
        )}
      </LevelFigure>
      {problem && (
        <Notice
          tone="watch"
          title={PROBLEM_TEXTS[problem].cause}
          message={PROBLEM_TEXTS[problem].advice}
        />
      )}
      <Card>
        {latest ? (
          <>
            <Row wrap gap="sm" justify="space-between">
              <Text role="heading" variant="subheading">
                Depth to water, {formatter.getSymbol('length')}
              </Text>
              <RateBadge state={state} />
            </Row>
            <TrackingPlot points={points} />
            <Text variant="caption" color="textMuted">
              Last reading at {formatter.formatTime(latest.takenAt)}
            </Text>
          </>
        ) : (
          <Row gap="lg">
            <PhoneOverWell isAnimated={isRunning} />
            <Text>
              Keep the phone over the opening. A new reading appears every few seconds, and the
              screen stays on.
            </Text>
          </Row>
        )}
      </Card>
      <Card isList>
        <WaterConditionRows meter={meter} />
      </Card>
      {isConfirmingEnd && (
        <ConfirmationSheet
          {...TRACKING_DISCARD_TEXTS}
          isDestructive
          confirmLabel="Discard"
          onConfirm={meter.showGuidance}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </MeterFrame>
  );
}
