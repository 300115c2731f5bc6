import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import type { TapeForm } from './use-tape-form.tsx';
import type { TestSession } from './use-test-session.ts';

type SessionFooterProps = {
  session: TestSession;
  tapeForm: TapeForm;
  /** Makes stopping the pump the main action. */
  shouldStop: boolean;
  onEnterStopTime: () => void;
  onFinish: () => void;
};

type Action = { label: string; onPress: (() => void) | undefined };

/** The first action is the main one. */
function listActions({
  session,
  tapeForm,
  shouldStop,
  onEnterStopTime,
  onFinish,
}: SessionFooterProps): [Action, ...Action[]] {
  const canRequestReading = !session.isRecording && !session.isAtLimit;
  const readingAction = session.isTapeDue
    ? { label: 'Save reading', onPress: tapeForm.submitForm }
    : {
        label: 'Take a reading now',
        onPress: canRequestReading ? session.requestReading : undefined,
      };
  if (!session.isPumping) return [readingAction, { label: 'Finish the test', onPress: onFinish }];

  if (session.isStopRequested) {
    const recoveryAction = {
      label: 'Pump is off: start recovery',
      onPress: () => session.startRecovery(session.getElapsedS()),
    };
    return [
      session.isReadyToStop ? recoveryAction : readingAction,
      { label: 'Keep pumping', onPress: session.cancelRequests },
      { label: 'Already off', onPress: onEnterStopTime },
    ];
  }
  const stopAction = { label: 'Stop pumping', onPress: session.requestStop };
  return shouldStop && !session.isTapeDue
    ? [stopAction, readingAction]
    : [readingAction, stopAction];
}

export function SessionFooter(props: SessionFooterProps) {
  const { writer } = props.session;
  const [mainAction, ...otherActions] = listActions(props);
  return (
    <>
      {writer.hasFailed && (
        <Notice
          tone="warning"
          title="Could not save"
          message="The app keeps trying, so do not close this test. Check that the phone has free storage."
        />
      )}
      <Row wrap gap="sm">
        {otherActions.map((action) => (
          <Button key={action.label} grow variant="secondary" {...action} />
        ))}
      </Row>
      <Button {...mainAction} isBusy={writer.isFinishing} />
    </>
  );
}
