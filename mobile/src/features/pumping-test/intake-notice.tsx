import type { IntakeWarning } from '@well/domain/pumping-schedule';
import { Notice } from '../../ui/notice.tsx';
import type { TestSession } from './use-test-session.ts';

type IntakeNoticeProps = { session: TestSession; warning: IntakeWarning };

export function IntakeNotice({ session: { well, elapsedS }, warning }: IntakeNoticeProps) {
  const limitName = well.pumpIntakeM === undefined ? 'the bottom' : 'the pump intake';
  if (warning.type === 'near') {
    return (
      <Notice
        tone="warning"
        title={`Water is near ${limitName}`}
        message="Stop the pump before it runs dry."
      />
    );
  }
  if (warning.type === 'unconfirmed') {
    return (
      <Notice
        tone="warning"
        title={`Water may be near ${limitName}`}
        message="Check with a tape now, or stop the pump."
      />
    );
  }
  const remainingMin = Math.floor((warning.arrivalS - elapsedS) / 60);
  const timeText = remainingMin < 1 ? 'at any moment' : `in about ${remainingMin}\u00A0min`;
  return (
    <Notice
      tone="watch"
      title="The water is falling fast"
      message={`At this rate it reaches ${limitName} ${timeText}. Be ready to stop the pump.`}
    />
  );
}
