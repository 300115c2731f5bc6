import { findLatestGap } from '@well/domain/pumping-schedule';
import { useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { formatTestTimestamp } from './time-text.ts';
import type { TestSession } from './use-test-session.ts';

type GapNoticeProps = { session: TestSession; onEnterStopTime: () => void };

export function GapNotice({
  session: { test, elapsedS, isPumping },
  onEnterStopTime,
}: GapNoticeProps) {
  const formatter = useFormatter();
  const [dismissedStartS, setDismissedStartS] = useState<number>();
  const gap = findLatestGap(test, elapsedS);
  if (!gap || gap.startS === dismissedStartS) return null;

  const durationMin = Math.max(1, Math.round((gap.endS - gap.startS) / 60));
  const startText = formatter.formatTime(formatTestTimestamp(test, gap.startS));
  return (
    <Notice
      tone="watch"
      title={`No readings for ${durationMin} min after ${startText}`}
      message={`The clock kept running and the test goes on.${isPumping ? ' Did the pump run all that time?' : ''}`}
    >
      <Row wrap gap="lg" justify="flex-end">
        {isPumping && <Button variant="text" label="No, it stopped" onPress={onEnterStopTime} />}
        <Button
          variant="text"
          label={isPumping ? 'Yes, it ran' : 'Got it'}
          onPress={() => setDismissedStartS(gap.startS)}
        />
      </Row>
    </Notice>
  );
}
