import { listRecoveredRatios } from '@well/domain/pumping-schedule';
import { COMPLETE_RECOVERY_RATIO } from '@well/domain/pumping-test';
import type { PumpingTest, Well } from '@well/domain/records';
import { useState } from 'react';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollBody } from '../../ui/screen.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { DrawdownPlot } from '../pumping-test-result/drawdown-plot.tsx';
import { ReadingList } from '../pumping-test-result/reading-list.tsx';
import { AcousticNotice } from './acoustic-notice.tsx';
import { FlowRow } from './flow-row.tsx';
import { FlowSheet } from './flow-sheet.tsx';
import { GapNotice } from './gap-notice.tsx';
import { IntakeNotice } from './intake-notice.tsx';
import { LevelTiles } from './level-tiles.tsx';
import { MethodCard } from './method-card.tsx';
import { PhaseSteps } from './phase-steps.tsx';
import { SessionFooter } from './session-footer.tsx';
import { StatusPanel } from './status-panel.tsx';
import { StopTimeSheet } from './stop-time-sheet.tsx';
import { TestHelpButton } from './test-help-button.tsx';
import { useExitGuard } from './use-exit-guard.tsx';
import { useHapticAlert } from './use-haptic-alert.ts';
import { useTapeForm } from './use-tape-form.tsx';
import { useTestSession } from './use-test-session.ts';

export function RunningTestScreen({ well, storedTest }: { well: Well; storedTest: PumpingTest }) {
  const formatter = useFormatter();
  const session = useTestSession(storedTest, well);
  const { test, elapsedS, isPumping, intakeWarning, writer } = session;
  const tapeForm = useTapeForm(session);
  const [sheet, setSheet] = useState<'flow' | 'stopTime' | 'finish'>();
  const exitSheet = useExitGuard({
    isPumping,
    hasUnsavedChanges: writer.hasPendingChanges || (session.isTapeDue && tapeForm.isDirty),
  });

  const isDurationReached = isPumping && elapsedS >= test.plannedDurationS;
  const needsAttention =
    intakeWarning !== undefined || isDurationReached || session.problem !== undefined;
  useHapticAlert(session.isTapeDue);
  // A vibration would be recorded. The alert therefore repeats after each recording.
  useHapticAlert(needsAttention && !session.isRecording && !session.isTapeDue);

  const phaseFraction = isPumping
    ? elapsedS / test.plannedDurationS
    : (listRecoveredRatios(test).at(-1) ?? 0) / COMPLETE_RECOVERY_RATIO;
  const subtitle = `${well.name} · ${formatter.formatQuantity(test.flowM3h, 'flow')}`;
  const flowRow = <FlowRow test={test} onPress={() => setSheet('flow')} />;
  const openStopTimeSheet = () => setSheet('stopTime');
  const closeSheet = () => setSheet(undefined);

  function confirmFinish() {
    closeSheet();
    writer.requestFinish();
  }

  return (
    <Screen
      header={
        <>
          <StackHeader isTask title="Pumping test" subtitle={subtitle}>
            <TestHelpButton />
          </StackHeader>
          <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
            <PhaseSteps phase={isPumping ? 'Pumping' : 'Recovery'} fraction={phaseFraction} />
            {intakeWarning && <IntakeNotice session={session} warning={intakeWarning} />}
          </Column>
        </>
      }
      footer={
        <SessionFooter
          session={session}
          tapeForm={tapeForm}
          shouldStop={isDurationReached || intakeWarning?.type === 'near'}
          onEnterStopTime={openStopTimeSheet}
          onFinish={() => setSheet('finish')}
        />
      }
    >
      <ScrollBody>
        <StatusPanel session={session} tapeForm={tapeForm} />
        <GapNotice session={session} onEnterStopTime={openStopTimeSheet} />
        {isDurationReached && !session.isStopRequested && (
          <Notice
            tone="ok"
            title="The planned time is up"
            message="Tap Stop pumping before you switch the pump off."
          />
        )}
        <AcousticNotice session={session} />
        {test.isFlowEstimated && flowRow}
        <DrawdownPlot test={test} />
        <LevelTiles session={session} />
        {!test.isFlowEstimated && flowRow}
        <MethodCard session={session} />
        <ReadingList test={test} />
      </ScrollBody>
      {sheet === 'flow' && <FlowSheet test={test} onDismiss={closeSheet} />}
      {sheet === 'stopTime' && <StopTimeSheet session={session} onDismiss={closeSheet} />}
      {sheet === 'finish' && (
        <ConfirmationSheet
          title="Finish the test now?"
          message="It ends on its own once two readings show that the water is 90 % back. If you finish earlier, the result may lack the recovery time."
          confirmLabel="Finish now"
          cancelLabel="Keep measuring"
          onConfirm={confirmFinish}
          onCancel={closeSheet}
        />
      )}
      {tapeForm.promptSheet}
      {exitSheet}
    </Screen>
  );
}
