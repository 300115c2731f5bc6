import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Divider } from '../../ui/layout.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PROBLEM_TEXTS, type MeterProblem } from './failure-text.ts';
import type { MeterController } from './meter-controller.ts';
import { ManualEntryButton } from './meter-controls.tsx';
import { MeterFrame } from './meter-frame.tsx';
import type { FinishedState } from './meter-states.ts';
import { ShareRecordingRow } from './share-recording-row.tsx';

type FailureViewProps = { meter: MeterController; problem: MeterProblem; state?: FinishedState };

export function FailureView({ meter, problem, state }: FailureViewProps) {
  const { cause, advice } = PROBLEM_TEXTS[problem];
  return (
    <MeterFrame
      meter={meter}
      footer={
        <>
          <ManualEntryButton meter={meter} />
          <Button icon={RotateCcw} label="Repeat" onPress={meter.startMeasurement} />
        </>
      }
    >
      <MessageState
        icon={TriangleAlert}
        tone="warning"
        title="Measurement failed"
        message="Nothing was saved."
      />
      <Notice tone="info" title={cause} message={advice} />
      <Card isList>
        <LinkRow
          icon={CircleQuestionMark}
          title="Check the set-up"
          description="How to hold the phone, and the meter’s settings"
          onPress={meter.showGuidance}
        />
        {state && (
          <>
            <Divider />
            <ShareRecordingRow state={state} />
          </>
        )}
      </Card>
    </MeterFrame>
  );
}
